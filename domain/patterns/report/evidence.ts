import type { LocalDate } from "@/domain/dates/localDate";
import { HEALTH_WORDING } from "@/domain/health/healthWording";
import { formatMood } from "@/domain/mood/formatMood";
import { type MoodMix, moodMixOf } from "@/domain/mood/moodMix";
import { type DailyTable, valuesOf } from "@/domain/patterns/dailyTable";
import { mean } from "@/domain/statistics/mean";
import { dayBefore, isKnown } from "@/domain/statistics/series";
import { countOf } from "@/domain/text/wording";
import type { Pattern } from "./patternReport";

/** A day's mood, and the tag (1 or 0) or reading that it was paired with. */
export type PairedDay = { date: LocalDate; mood: number; value: number };

export type DayGroup = { label: string; average: number | null; mix: MoodMix };

/** The days behind a pattern. */
export type Evidence = {
    /** Oldest first: the days with the tag, or every day with a reading. */
    days: PairedDay[];
    /** With and without a tag, or the upper and lower half of the readings. */
    groups: DayGroup[];
};

export function evidenceFor(pattern: Pattern, table: DailyTable): Evidence {
    const { subject, lead } = pattern;
    const paired = pairedDays(pattern, table);

    if (subject.kind === "tag") {
        const days = paired.filter(({ value }) => value === 1);
        const others = paired.filter(({ value }) => value === 0);
        const groups = lead.lag
            ? [groupOf(days, "day", "after it"), groupOf(others, "other day")]
            : [groupOf(days, "day", "with"), groupOf(others, "day", "without")];
        return { days, groups };
    }

    const { span, format } = HEALTH_WORDING[subject.id];
    const readings = paired.map(({ value }) => value).sort((a, b) => a - b);
    const middle = readings[Math.floor(readings.length / 2)];
    if (middle === undefined) return { days: [], groups: [] };
    const upper = paired.filter(({ value }) => value >= middle);
    const lower = paired.filter(({ value }) => value < middle);
    return {
        days: paired,
        groups: [
            groupOf(upper, span, `of ${format(middle)} or more`),
            groupOf(lower, span, "under that"),
        ],
    };
}

export function describeGroup({ label, average }: DayGroup): string {
    return average === null
        ? `${label}.`
        : `${label}, average ${formatMood(average)}.`;
}

export function daysTitle({ subject, lead }: Pattern): string {
    if (subject.kind === "health") return subject.name;
    return `Days ${lead.lag ? "after" : "with"} ${subject.phrase}`;
}

export function describeReading(
    { subject, lead }: Pattern,
    { value }: PairedDay
): string | undefined {
    if (subject.kind === "tag") return undefined;
    return (
        HEALTH_WORDING[subject.id].format(value) +
        (lead.lag ? " the day before" : "")
    );
}

function pairedDays(
    { factor, lead }: Pattern,
    { dates, days, mood }: DailyTable
): PairedDay[] {
    const sameDay = valuesOf(factor, 0, dates.length);
    const values = lead.lag ? dayBefore(sameDay, days) : sameDay;
    return values
        .map((value, row) => ({ date: dates[row]!, mood: mood[row]!, value }))
        .filter(({ value }) => isKnown(value));
}

function groupOf(days: PairedDay[], noun: string, which = ""): DayGroup {
    const moods = days.map(({ mood }) => mood);
    return {
        label: `${countOf(days.length, noun)} ${which}`.trimEnd(),
        average: mean(moods),
        mix: moodMixOf(moods),
    };
}
