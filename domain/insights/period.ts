import {
    addDays,
    type DateRange,
    eachDay,
    isWithin,
    lastDays,
    type LocalDate,
    weekdayOf,
    weekOf,
} from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { type MoodMix, moodMixOf } from "@/domain/mood/moodMix";
import { toDailyTable } from "@/domain/patterns/dailyTable";
import type { ScoredCheckIn } from "@/domain/patterns/patternInput";
import { mean } from "@/domain/statistics/mean";

export const PERIOD_LENGTHS = [7, 30, 90] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** The one chart that is free. */
export const BASIC_PERIOD: PeriodLength = 7;

const TAGS_AT_EACH_END = 5;

/** `average` is null for a day without a check-in. */
export type DayAverage = { date: LocalDate; average: number | null };

export type TagAverage = { tag: ActivityTag; average: number; days: number };

/** In every average a day counts once, however many check-ins it has. */
export type PeriodSummary = {
    length: PeriodLength;
    /** Every day of the period, oldest first. */
    days: DayAverage[];
    loggedDays: number;
    average: number | null;
    /** Null unless this period and the one before both have a check-in. */
    change: { amount: number; earlierDays: number } | null;
    /** Counts check-ins, not days. */
    mix: MoodMix;
    /** Monday to Sunday. Each `date` only names its weekday. */
    weekdays: (DayAverage & { days: number })[];
    /** The tags that were used, brightest first, with the one-offs last. */
    tags: TagAverage[];
};

export type RecentRecords = { checkIns: ScoredCheckIn[]; tags: ActivityTag[] };

/** Enough for the period and the one before it. */
export function recentRange(length: PeriodLength, today: LocalDate): DateRange {
    return lastDays(2 * length, today);
}

/**
 * The period that Insights opens on. It is 30 days, or 7 if all the check-ins are
 * that recent, or 90 if that is what it takes to show any.
 */
export function openingLength(
    checkIns: readonly ScoredCheckIn[],
    today: LocalDate
): PeriodLength {
    const countIn = (days: number) =>
        during(lastDays(days, today), checkIns).length;
    if (countIn(7) === checkIns.length) return 7;
    return countIn(30) === 0 && countIn(90) > 0 ? 90 : 30;
}

export function summarisePeriod(
    { checkIns, tags }: RecentRecords,
    length: PeriodLength,
    today: LocalDate
): PeriodSummary {
    const range = lastDays(length, today);
    const entries = during(range, checkIns);
    const { dates, mood, factors } = toDailyTable({ entries, tags });
    const average = mean(mood);

    const earlier = during(lastDays(length, addDays(range.from, -1)), checkIns);
    const earlierMood = toDailyTable({ entries: earlier, tags: [] }).mood;
    const before = mean(earlierMood);

    const tagAverages = tags.flatMap((tag, index) => {
        const factor = factors[index];
        const rows = factor?.kind === "tag" ? factor.rows : [];
        const tagAverage = mean(rows.map(row => mood[row]!));
        return tagAverage === null
            ? []
            : { tag, average: tagAverage, days: rows.length };
    });
    const weekdays = dates.map(weekdayOf);

    return {
        length,
        days: eachDay(range).map(date => ({
            date,
            average: mood[dates.indexOf(date)] ?? null,
        })),
        loggedDays: dates.length,
        average,
        change:
            average === null || before === null
                ? null
                : { amount: average - before, earlierDays: earlierMood.length },
        mix: moodMixOf(entries.map(entry => entry.moodScore)),
        weekdays: eachDay(weekOf(today)).map(date => {
            const weekday = weekdayOf(date);
            const moods = mood.filter((_, row) => weekdays[row] === weekday);
            return { date, average: mean(moods), days: moods.length };
        }),
        tags: tagAverages.sort(
            (a, b) =>
                Number(isRepeated(b)) - Number(isRepeated(a)) ||
                b.average - a.average ||
                b.days - a.days
        ),
    };
}

/** A tag that was used on only one day is too little to single out. */
export const isRepeated = ({ days }: { days: number }) => days > 1;

/** All the tags of a short list, or the few at each end of a long one. */
export function notableTags(
    tags: readonly TagAverage[]
): readonly TagAverage[] {
    if (tags.length <= 2 * TAGS_AT_EACH_END) return tags;
    const pool = tags.some(isRepeated) ? tags.filter(isRepeated) : tags;
    return pool.filter(
        (_, place) =>
            place < TAGS_AT_EACH_END || place >= pool.length - TAGS_AT_EACH_END
    );
}

function during(range: DateRange, checkIns: readonly ScoredCheckIn[]) {
    return checkIns.filter(({ localDate }) => isWithin(localDate, range));
}
