import type { DateRange } from "@/domain/dates/localDate";
import { countLeading } from "@/domain/lists/countLeading";
import { type MoodMix, moodMixOf } from "@/domain/mood/moodMix";
import { mean } from "@/domain/statistics/mean";
import { type Chart, chartOf } from "./chartPoints";
import { averagesOf, type DayGroup, type LoggedDay } from "./dayGroup";
import { latestMonths, monthsOfEveryYear } from "./months";
import type { PeriodLength } from "./periodLength";
import { yearsOf, type YearsStory, yearsStoryOf } from "./years";

/** In every average a day counts once, however many check-ins it has. */
export type PeriodSummary = {
    length: PeriodLength;
    chart: Chart;
    loggedDays: number;
    average: number | null;
    /** The period before. Null if it has no check-in. */
    before: { average: number; days: number } | null;
    /** Counts days by their faces. */
    mix: MoodMix;
    /** For Year and All. */
    months: DayGroup[] | null;
    /** For All. */
    years: YearsStory | null;
};

/** `known` holds the days of the range and of the period before it, oldest first. */
export function summarisePeriod(
    known: readonly LoggedDay[],
    length: PeriodLength,
    range: DateRange
): PeriodSummary {
    const daysBefore = countLeading(known, day => day.localDate < range.from);
    const days = known.slice(daysBefore);
    const averages = averagesOf(days);
    const before = mean(averagesOf(known.slice(0, daysBefore)));
    const latest = length === 365 ? latestMonths(days, range.to) : null;
    return {
        length,
        chart: chartOf(days, range),
        loggedDays: days.length,
        average: mean(averages),
        before: before === null ? null : { average: before, days: daysBefore },
        mix: moodMixOf(averages),
        months: length === "all" ? monthsOfEveryYear(days) : latest,
        years: length === "all" ? yearsStoryOf(yearsOf(days)) : null,
    };
}
