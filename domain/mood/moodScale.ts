import type { LocalDate } from "@/domain/dates/localDate";
import { type Mood, MOODS, scoreOf } from "@/domain/entities/moodEntry";
import { sumOf } from "@/domain/lists/sumOf";

/** A day with at least one check-in, and the average of their scores. */
export type DayMood = { localDate: LocalDate; average: number; count: number };

export function isHardMood(mood: Mood | undefined): boolean {
    return mood === "low" || mood === "awful";
}

/** The face nearest to a score or an average of scores. */
export function moodNearest(score: number): Mood {
    return MOODS.find(mood => score >= scoreOf(mood) - 0.5) ?? "awful";
}

/** Each day counts once, however many check-ins it has. */
export function averageOfDays(days: readonly DayMood[]): number {
    return sumOf(days, day => day.average) / days.length;
}

export function moodsByDate(days: readonly DayMood[]): Map<LocalDate, Mood> {
    return new Map(days.map(day => [day.localDate, moodNearest(day.average)]));
}
