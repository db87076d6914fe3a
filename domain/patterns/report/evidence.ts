import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { type DailyTable, valuesOf } from "@/domain/patterns/dailyTable";
import type { Lag } from "@/domain/patterns/finding";
import { dayBefore, isKnown } from "@/domain/statistics/series";
import { wordingOf } from "./numberWording";
import { isInUse, type Pattern } from "./patternReport";

/** A day's mood, and the tag (1 or 0) or number that it was paired with. */
export type PairedDay = {
    date: LocalDate;
    /** The date as a day number. */
    day: number;
    mood: number;
    value: number;
};

/** Every day that a finding was measured on, oldest first. */
export function pairedDays(
    { factor }: Pattern,
    lag: Lag,
    { dates, days, mood }: DailyTable
): PairedDay[] {
    const sameDay = valuesOf(factor, dates.length);
    return (lag ? dayBefore(sameDay, days) : sameDay)
        .map((value, row) => ({
            date: dates[row]!,
            day: days[row]!,
            mood: mood[row]!,
            value,
        }))
        .filter(({ value }) => isKnown(value));
}

/** The days with a tag, or every day with a number, oldest first. */
export function daysBehind(pattern: Pattern, table: DailyTable): PairedDay[] {
    const paired = pairedDays(pattern, pattern.lead.lag, table);
    return pattern.subject.kind === "tag"
        ? paired.filter(({ value }) => value === 1)
        : paired;
}

/** Says which days a page's figures come from, since it may be opened from one week's. */
export function describeScope(
    pattern: Pattern,
    table: DailyTable
): string | null {
    const first = pairedDays(pattern, 0, table)[0];
    return first && isInUse(pattern)
        ? keepDatesWhole(
              `From your whole journal since ${formatDate(first.date, "medium")}`
          )
        : null;
}

export function daysTitle({ subject, lead }: Pattern): string {
    if (subject.kind !== "tag") return subject.name;
    return `Days ${lead.lag ? "after" : "with"} ${subject.phrase}`;
}

export function describeReading(
    { subject, lead }: Pattern,
    { value }: PairedDay
): string | undefined {
    if (subject.kind === "tag") return undefined;
    return (
        wordingOf(subject).format(value) + (lead.lag ? " the day before" : "")
    );
}
