import type { LocalDate } from "@/domain/dates/localDate";
import { formatCount } from "@/domain/text/wording";
import type { Streak } from "./streak";

export const MILESTONES = [3, 7, 14, 30, 60, 100] as const;

/** A milestone that was marked, and the streak's last day at that time. */
export type Celebration = { days: number; localDate: LocalDate };

export function milestonesWithin(length: number): number[] {
    return MILESTONES.filter(days => days <= length);
}

export function milestoneAfter(length: number): number | null {
    return MILESTONES.find(days => days > length) ?? null;
}

/**
 * The highest milestone that this streak has reached, unless it was already
 * celebrated on one of the streak's days. Going by those days, and not by
 * where the streak starts, keeps it the same streak when a gap is filled.
 */
export function celebrationDue(
    { length, range }: Streak,
    past: readonly Celebration[]
): Celebration | null {
    const days = milestonesWithin(length).at(-1);
    if (days === undefined || range === null) return null;
    const isDone = past.some(
        earlier => earlier.days >= days && earlier.localDate >= range.from
    );
    return isDone ? null : { days, localDate: range.to };
}

/** A milestone that is being celebrated, and the streak that has reached it. */
export type ReachedMilestone = {
    days: number;
    /** More than `days` if the celebration had to wait, or a gap was filled. */
    streakLength: number;
    /** The longest streak before this one. Its lilies are open already. */
    earlierBest: number;
};

export function milestoneWords({
    days,
    streakLength,
    earlierBest,
}: ReachedMilestone) {
    const hasNewLily = earlierBest < days;
    const lilyNews =
        streakLength === days
            ? "and this streak has opened a lily"
            : `and your ${days}-day lily opened along the way`;
    return {
        hasNewLily,
        title: `${formatCount(streakLength)} days in a row`,
        message: `You kept showing up, ${hasNewLily ? lilyNews : "whatever kind of day it was"}.`,
    };
}
