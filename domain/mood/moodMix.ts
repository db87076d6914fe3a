import { type Mood, MOODS } from "../entities/moodEntry";
import { moodNearest } from "./moodScale";

/** All five moods, best first. */
export type MoodMix = { mood: Mood; count: number }[];

export function moodMixOf(scores: readonly number[]): MoodMix {
    const moods = scores.map(moodNearest);
    return MOODS.map(mood => ({
        mood,
        count: moods.filter(each => each === mood).length,
    }));
}
