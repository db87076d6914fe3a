import { formatDate, formatSpan } from "@/domain/dates/format";
import {
    type DateRange,
    isWithin,
    type LocalDate,
    monthOf,
    yearOf,
} from "@/domain/dates/localDate";
import { countOf, listOf } from "@/domain/text/wording";

/** How much a search found, from the first day with a match to the last. */
export type Found = DateRange & {
    days: number;
    checkIns: number;
    entries: number;
};

const nameOfMonth = (date: LocalDate, today: LocalDate) =>
    formatDate(date, isWithin(date, yearOf(today)) ? "month" : "monthYear");

/** "7 days in March", "12 days in 2026" or "40 days from Oct 2024 to Jan 2027". */
export function describeDaysFound(
    { days, from, to }: Found,
    today: LocalDate
): string {
    const count = countOf(days, "day");
    if (isWithin(to, monthOf(from)))
        return `${count} in ${nameOfMonth(from, today)}`;
    if (isWithin(to, yearOf(from)))
        return `${count} in ${formatDate(from, "year")}`;
    const [first, last] = [from, to].map(date =>
        formatDate(date, "monthYearShort")
    );
    return `${count} from ${first} to ${last}`;
}

/** "9 check-ins and 2 entries", without a kind of which there are none. */
export function describeRecordsFound({ checkIns, entries }: Found): string {
    return listOf([
        ...(checkIns > 0 ? [countOf(checkIns, "check-in")] : []),
        ...(entries > 0 ? [countOf(entries, "entry", "entries")] : []),
    ]);
}

/** A whole month or year by its name, and any other dates by their ends. */
export function describeDates(dates: DateRange, today: LocalDate): string {
    const isExactly = ({ from, to }: DateRange) =>
        from === dates.from && to === dates.to;
    if (isExactly(monthOf(dates.from))) return nameOfMonth(dates.from, today);
    if (isExactly(yearOf(dates.from))) return formatDate(dates.from, "year");
    return formatSpan(dates);
}
