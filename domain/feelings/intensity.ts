import type { MoodEntry } from "@/domain/entities/moodEntry";

export const STARTING_INTENSITY = 3;

/** Only 4 and 5 are strong: a 3 may just be where the slider started. */
export function isStrong(intensity: MoodEntry["intensity"]): boolean {
    return intensity !== null && intensity > STARTING_INTENSITY;
}
