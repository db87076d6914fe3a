import type { LocalDate } from "@/domain/dates/localDate";
import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import { sumOf } from "@/domain/lists/sumOf";

/** A day with at least one check-in, and the average of their scores. */
export type DayMood = { localDate: LocalDate; average: number; count: number };

export function isHardMood(mood: Mood | undefined): boolean {
    return mood === "low" || mood === "awful";
}

/** The face nearest to a score or an average of scores. */
export function moodNearest(score: number): Mood {
    return MOODS[Math.max(0, MOODS.length - Math.round(score))] ?? "awful";
}

/** Added before rounding, so that an exact half rounds up despite floating-point error. */
export const DUST = 1e-9;

/**
 * The face to show for an average. It follows the figure beside it: 3.46 is written
 * as 3.5, so it gets the face of 3.5.
 */
export function moodShown(average: number): Mood {
    return moodNearest(average + 0.05 + DUST);
}

/** Each day counts once, however many check-ins it has. */
export function averageOfDays(days: readonly DayMood[]): number {
    return sumOf(days, day => day.average) / days.length;
}

export function moodsByDate(days: readonly DayMood[]): Map<LocalDate, Mood> {
    return new Map(days.map(day => [day.localDate, moodShown(day.average)]));
}
