import { averageOfDays, type ReportDay, tidyScore } from "./week";

export const MIN_TAG_DAYS = 2;
/** The least gap from the week's average that shows at one decimal. */
const MIN_GAP = 0.1;
const TAGS_PER_SIDE = 3;

export type RankedTag = { id: string; days: number; average: number };

/** The tags whose days were furthest above and below the week's average. */
export function rankTags(days: readonly ReportDay[]) {
    const weekAverage = averageOfDays(days);
    const candidates = [...new Set(days.flatMap(day => day.tagIds))].flatMap(
        (id): RankedTag[] => {
            const tagged = days.filter(day => day.tagIds.includes(id));
            return tagged.length < MIN_TAG_DAYS
                ? []
                : [{ id, days: tagged.length, average: averageOfDays(tagged) }];
        }
    );
    const furthest = (direction: 1 | -1) => {
        const gapOf = (tag: RankedTag) =>
            tidyScore(direction * (tag.average - weekAverage));
        return candidates
            .filter(tag => gapOf(tag) >= MIN_GAP)
            .sort(
                (a, b) =>
                    gapOf(b) - gapOf(a) ||
                    b.days - a.days ||
                    (a.id < b.id ? -1 : 1)
            )
            .slice(0, TAGS_PER_SIDE);
    };
    return { best: furthest(1), hardest: furthest(-1) };
}
