import type { LocalDate } from "@/domain/dates/localDate";
import { formatMood, shownChange } from "@/domain/mood/formatMood";
import { inTen, isGoodDay } from "@/domain/mood/goodDays";
import { mean } from "@/domain/statistics/mean";
import { countOf, formatCount } from "@/domain/text/wording";

/** A day with a check-in. It counts once, however many it has. */
export type LoggedDay = { localDate: LocalDate; average: number };

/** Some days counted together, such as a month. `average` is null if there are none. */
export type DayGroup = {
    name: string;
    days: number;
    goodDays: number;
    average: number | null;
};

export type FilledGroup = DayGroup & { average: number };

export function groupOf(name: string, averages: readonly number[]): DayGroup {
    return {
        name,
        days: averages.length,
        goodDays: averages.filter(isGoodDay).length,
        average: mean(averages),
    };
}

export const averagesOf = (days: readonly LoggedDay[] = []) =>
    days.map(day => day.average);

export function withDays<Group extends DayGroup>(
    groups: readonly Group[],
    minDays: number
) {
    return groups.filter(
        (group): group is Group & FilledGroup =>
            group.average !== null && group.days >= minDays
    );
}

/** The groups with the highest and the lowest average. Null unless these differ as shown. */
export function endsOf(groups: readonly FilledGroup[]) {
    const ranked = [...groups].sort((a, b) => b.average - a.average);
    const [highest, lowest] = [ranked[0], ranked.at(-1)];
    return highest && lowest && shownChange(highest.average, lowest.average) > 0
        ? { highest, lowest }
        : null;
}

export const goodInTen = ({ goodDays, days }: DayGroup) =>
    inTen(goodDays, days);

/** Whether counting good days tells these two apart, and the same way as their averages. */
export function doCountsAgree(one: FilledGroup, other: FilledGroup): boolean {
    return (
        (goodInTen(one) - goodInTen(other)) * (one.average - other.average) > 0
    );
}

/** Two groups side by side, with the days that each rests on. */
export function compareGroups(one: FilledGroup, other: FilledGroup): string {
    const days = countOf(one.days, "day");
    return doCountsAgree(one, other)
        ? `Good on ${formatCount(one.goodDays)} of ${days} in ${one.name}, against ${formatCount(other.goodDays)} of ${formatCount(other.days)} in ${other.name}.`
        : `Average ${formatMood(one.average)} over ${days} in ${one.name}, against ${formatMood(other.average)} over ${formatCount(other.days)} in ${other.name}.`;
}

/** How many days the bars of a chart rest on. Nothing if it has no bars. */
export function describeDaysBehind(groups: readonly DayGroup[]): string {
    const days = withDays(groups, 1).map(group => group.days);
    if (days.length === 0) return "";
    const [fewest, most] = [Math.min(...days), Math.max(...days)];
    const from = fewest < most ? `${formatCount(fewest)} to ` : "";
    return `Each bar is the average mood of ${from}${countOf(most, "day")}.`;
}
