import {
    addMonths,
    type DateRange,
    eachDay,
    type LocalDate,
    weekOf,
    yearIn,
} from "./localDate";

const FIRST_YEAR = 1900;
const LAST_YEAR = 2099;

/** Whether a diary could hold this day or instant. */
export function isInPossibleYear(date: string): boolean {
    const year = Number(date.slice(0, 4));
    return year >= FIRST_YEAR && year <= LAST_YEAR;
}

/** Null for a day that does not exist, such as 30 February. */
export function calendarDate(
    year: number,
    month: number,
    day: number
): LocalDate | null {
    if (year < FIRST_YEAR || year > LAST_YEAR) return null;
    const date = new Date(Date.UTC(year, month - 1, day));
    return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
        ? date.toISOString().slice(0, 10)
        : null;
}

/** From the earliest to the latest. Null when there are none. */
export function spanOf(dates: Iterable<LocalDate>): DateRange | null {
    let span: DateRange | null = null;
    for (const date of dates) {
        span ??= { from: date, to: date };
        if (date < span.from) span.from = date;
        if (date > span.to) span.to = date;
    }
    return span;
}

/** The whole weeks that cover a range, each as its seven days. */
export function calendarWeeks(
    { from, to }: DateRange,
    firstWeekday: number
): LocalDate[][] {
    const days = eachDay({
        from: weekOf(from, firstWeekday).from,
        to: weekOf(to, firstWeekday).to,
    });
    return Array.from({ length: days.length / 7 }, (_, week) =>
        days.slice(week * 7, week * 7 + 7)
    );
}

/** A day in each of the twelve months that end with that of `last`, oldest first. */
export function twelveMonthsTo(last: LocalDate): LocalDate[] {
    return Array.from({ length: 12 }, (_, place) =>
        addMonths(last, place - 11)
    );
}

/** The first day of each month in the date's year. */
export function monthsOfYear(date: LocalDate): LocalDate[] {
    return twelveMonthsTo(`${yearIn(date)}-12-01`);
}
