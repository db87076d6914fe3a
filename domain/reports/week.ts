import type { LocalDate } from "@/domain/dates/localDate";
import type { DayMood } from "@/domain/mood/moodScale";

/** A tag on any of a day's check-ins marks the day. */
export type ReportDay = DayMood & { tagIds: string[] };

/** All that a report needs to know of its own week. */
export type WeekRecords = {
    weekStart: LocalDate;
    /** The days with a check-in, oldest first. */
    days: ReportDay[];
    journalCount: number;
    toolCount: number;
    cbtCompleted: number;
};

/** Rounds away floating-point error, so that equal moods compare and export as equal. */
export function tidyScore(score: number): number {
    return Math.round(score * 10_000) / 10_000;
}
