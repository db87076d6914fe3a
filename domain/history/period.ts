import { formatDate, formatWeek } from "@/domain/dates/format";
import {
    addDays,
    addMonths,
    type DateRange,
    type LocalDate,
    monthOf,
    weekOf,
    yearOf,
} from "@/domain/dates/localDate";

export type Period = "week" | "month" | "year";

export function rangeOf(
    period: Period,
    date: LocalDate,
    firstWeekday: number
): DateRange {
    if (period === "week") return weekOf(date, firstWeekday);
    return period === "month" ? monthOf(date) : yearOf(date);
}

/** The same day `steps` periods on, but no later than `latest`. */
export function stepBy(
    period: Period,
    date: LocalDate,
    steps: number,
    latest: LocalDate
): LocalDate {
    const moved =
        period === "week"
            ? addDays(date, 7 * steps)
            : addMonths(date, period === "year" ? 12 * steps : steps);
    return moved > latest ? latest : moved;
}

export function periodTitle(
    period: Period,
    range: DateRange,
    today: LocalDate
): string {
    if (period === "week") return formatWeek(range, today);
    return formatDate(
        range.from,
        period === "month" ? "monthYearShort" : "year"
    );
}
