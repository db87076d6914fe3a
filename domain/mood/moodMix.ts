import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import { sumOf } from "@/domain/lists/sumOf";
import { formatCount, listOf } from "@/domain/text/wording";
import { moodShown } from "./moodScale";

/** All five moods, best first. */
export type MoodMix = { mood: Mood; count: number }[];

export function moodMixOf(scores: readonly number[]): MoodMix {
    const moods = scores.map(moodShown);
    return MOODS.map(mood => ({
        mood,
        count: moods.filter(each => each === mood).length,
    }));
}

export function totalOf(mix: MoodMix): number {
    return sumOf(mix, ({ count }) => count);
}

/** "3 great, 12 good and 1 low". */
export function describeCounts(mix: MoodMix): string {
    return listOf(
        mix
            .filter(({ count }) => count > 0)
            .map(({ mood, count }) => `${formatCount(count)} ${mood}`)
    );
}
