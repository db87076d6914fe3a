import {
    addDays,
    type DateRange,
    lastDays,
    type LocalDate,
} from "../dates/localDate";

export const DAYS_PER_READ = 30;
/** Watches sync late, so this many of the last days read are read again. */
const UNSETTLED_DAYS = 7;

const later = (a: LocalDate, b: LocalDate) => (a > b ? a : b);
const earlier = (a: LocalDate, b: LocalDate) => (a < b ? a : b);

/** Oldest first. */
function inPieces({ from, to }: DateRange): DateRange[] {
    const pieces: DateRange[] = [];
    for (let day = from; day <= to; day = addDays(day, DAYS_PER_READ)) {
        const last = earlier(addDays(day, DAYS_PER_READ - 1), to);
        pieces.push({ from: day, to: last });
    }
    return pieces;
}

type Situation = {
    /** The days read so far. */
    covered: DateRange;
    /** The first day that the health store shares. */
    sharedFrom: LocalDate;
    firstCheckIn: LocalDate | null;
    today: LocalDate;
};

/**
 * The reads that bring the link up to date: onwards to today, then back
 * towards the first check-in, which an import can move. Each one joins on to
 * what is covered, so an interrupted sync can carry on where it stopped.
 */
export function planReads({
    covered,
    sharedFrom,
    firstCheckIn,
    today,
}: Situation): DateRange[] {
    const unsettled = lastDays(UNSETTLED_DAYS, earlier(covered.to, today));
    const past = {
        from: later(sharedFrom, firstCheckIn ?? covered.from),
        to: addDays(covered.from, -1),
    };
    return [
        ...inPieces({ from: unsettled.from, to: today }),
        ...inPieces(past).reverse(),
    ];
}

/** What is covered after one more read. A clock that was ahead leaves no trace. */
export function coveredAfter(
    covered: DateRange,
    read: DateRange,
    today: LocalDate
): DateRange {
    return {
        from: earlier(covered.from, read.from),
        to: earlier(later(covered.to, read.to), today),
    };
}
