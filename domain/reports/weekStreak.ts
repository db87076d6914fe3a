import type { LocalDate } from "@/domain/dates/localDate";
import { MILESTONES } from "@/domain/streak/milestones";
import { streakOn } from "@/domain/streak/streak";
import type { WeekRecords } from "./week";

export type WeekStreak = {
    /** The highest that the streak stood on any of the week's days. */
    peak: number;
    /** The highest milestone that it reached in the week. */
    milestone: { localDate: LocalDate; days: number } | null;
};

/** `carriedIn` is the streak that the week before ended on. */
export function streakThrough(
    { weekStart, days }: Pick<WeekRecords, "weekStart" | "days">,
    carriedIn: number
): WeekStreak {
    const dates = days.map(day => day.localDate);
    const longestFirst = dates
        .map(localDate => {
            const { length, range } = streakOn(dates, localDate);
            const carried = range?.from === weekStart ? carriedIn : 0;
            return { localDate, days: length + carried };
        })
        .sort((a, b) => b.days - a.days);
    return {
        peak: longestFirst[0]?.days ?? 0,
        milestone:
            longestFirst.find(day =>
                MILESTONES.some(days => days === day.days)
            ) ?? null,
    };
}
