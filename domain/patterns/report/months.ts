import { twelveMonthsTo } from "@/domain/dates/calendar";
import { formatDate } from "@/domain/dates/format";
import { addMonths, type LocalDate, monthOf } from "@/domain/dates/localDate";
import { groupBy } from "@/domain/lists/groupBy";
import { sumOf } from "@/domain/lists/sumOf";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import { countOf } from "@/domain/text/wording";
import { pairedDays } from "./evidence";
import { wordingOf } from "./numberWording";
import type { Pattern } from "./patternReport";
import type { Subject } from "./subject";

const MONTHS_AT_ONCE = 12;

/** A tag's days in a month, or a number's average. Null if nothing is known of that month. */
export type MonthFigure = { month: LocalDate; value: number | null };

/**
 * Twelve months at a time, the latest twelve first, back to its first use. They
 * end now, or at its last use if that was over a year ago. Empty if it is unused.
 */
export function yearsOfUse(
    pattern: Pattern,
    table: DailyTable,
    today: LocalDate
): MonthFigure[][] {
    const isTag = pattern.subject.kind === "tag";
    const paired = pairedDays(pattern, 0, table);
    const used = isTag ? paired.filter(({ value }) => value === 1) : paired;
    if (used.length === 0) return [];

    const byMonth = groupBy(paired, ({ date }) => date.slice(0, 7));
    const figureOf = (month: LocalDate): MonthFigure => {
        const days = byMonth.get(month.slice(0, 7));
        if (!days) return { month, value: null };
        const total = sumOf(days, day => day.value);
        return { month, value: isTag ? total : total / days.length };
    };

    const first = monthOf(used[0]!.date).from;
    const last = monthOf(used.at(-1)!.date).from;
    const now = monthOf(today).from;
    const isCurrent = last <= now && last > addMonths(now, -MONTHS_AT_ONCE);
    const years: MonthFigure[][] = [];
    for (
        let end = isCurrent ? now : last;
        end >= first;
        end = addMonths(end, -MONTHS_AT_ONCE)
    )
        years.push(twelveMonthsTo(end).map(figureOf));
    return years;
}

/** The month to name: the latest finished one with a figure, or else the one under way. */
export function monthToName(months: readonly MonthFigure[], today: LocalDate) {
    const known = months.filter(({ value }) => value !== null);
    const finished = known.filter(
        ({ month, value }) => month < monthOf(today).from && value !== 0
    );
    return finished.at(-1) ?? known.at(-1);
}

/** "7 days in December" or "6 h 50 min in December", with the year once that is a year ago. */
export function describeMonth(
    subject: Subject,
    { month, value }: MonthFigure,
    today: LocalDate
): string {
    const isRecent = month > addMonths(monthOf(today).from, -MONTHS_AT_ONCE);
    const name = formatDate(month, isRecent ? "month" : "monthYearShort");
    if (value === null) return `Nothing in ${name}`;
    if (subject.kind === "tag") return `${countOf(value, "day")} in ${name}`;
    const average =
        Math.abs(value) < 1 ? value.toPrecision(2) : value.toFixed(1);
    return `${wordingOf(subject).format(Number(average))} in ${name}`;
}
