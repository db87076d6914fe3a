import {
    addDays,
    type DateRange,
    isWithin,
    lastDays,
    type LocalDate,
} from "@/domain/dates/localDate";
import type { HealthDaily } from "@/domain/entities/healthDaily";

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

export type ReadProgress = {
    /** The days read so far. */
    covered: DateRange;
    /** The first day that the health store shares. */
    sharedFrom: LocalDate;
    /** What the health store gave for the days that will be read again. */
    lastRead?: HealthDaily[];
};

type Situation = ReadProgress & {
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

/**
 * The link's progress after one more read. Days after today, which a clock set
 * ahead may have covered, are forgotten. New days that gave nothing are not yet
 * covered, so they are filled in if access comes back.
 */
export function progressAfter(
    { covered, sharedFrom, lastRead = [] }: ReadProgress,
    range: DateRange,
    read: readonly HealthDaily[],
    today: LocalDate
): ReadProgress {
    const reached = read.length > 0 ? later(covered.to, range.to) : covered.to;
    const to = earlier(reached, today);
    const unsettled = lastDays(UNSETTLED_DAYS, to);
    return {
        covered: { from: earlier(covered.from, range.from), to },
        sharedFrom,
        lastRead: lastRead
            .filter(day => !isWithin(day.localDate, range))
            .concat(read)
            .filter(day => isWithin(day.localDate, unsettled)),
    };
}
