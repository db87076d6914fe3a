import { averageOfDays } from "@/domain/mood/moodScale";
import { type ReportDay, tidyScore } from "./week";

const MIN_TAG_DAYS = 2;
/** The least difference, in mood points, between the days with a tag and the other days. */
const MIN_GAP = 0.5;
const TAGS_PER_SIDE = 3;

export type RankedTag = { id: string; days: number; average: number };

/** The tags whose days were clearly brighter, or clearly harder, than the week's other days. */
export function rankTags(days: readonly ReportDay[]) {
    const best: RankedTag[] = [];
    const hardest: RankedTag[] = [];
    for (const id of new Set(days.flatMap(day => day.tagIds))) {
        const tagged = days.filter(day => day.tagIds.includes(id));
        const others = days.filter(day => !tagged.includes(day));
        if (tagged.length < MIN_TAG_DAYS || others.length === 0) continue;
        const average = averageOfDays(tagged);
        const gap = tidyScore(average - averageOfDays(others));
        const tag = { id, days: tagged.length, average: tidyScore(average) };
        if (gap >= MIN_GAP) best.push(tag);
        if (gap <= -MIN_GAP) hardest.push(tag);
    }
    return { best: furthest(best, 1), hardest: furthest(hardest, -1) };
}

function furthest(tags: RankedTag[], direction: 1 | -1) {
    return tags
        .sort(
            (a, b) =>
                direction * (b.average - a.average) ||
                b.days - a.days ||
                (a.id < b.id ? -1 : 1)
        )
        .slice(0, TAGS_PER_SIDE);
}
