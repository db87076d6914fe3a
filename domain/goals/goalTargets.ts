import {
    addDays,
    DAYS_PER_WEEK,
    type LocalDate,
} from "@/domain/dates/localDate";
import type { Goal, GoalDirection } from "@/domain/entities/goal";

/** At least none, and at most seven, would ask for nothing. */
export const TARGET_RANGES: Record<
    GoalDirection,
    { min: number; max: number }
> = {
    "at-least": { min: 1, max: DAYS_PER_WEEK },
    "at-most": { min: 0, max: DAYS_PER_WEEK - 1 },
};

/** The targets that were set by `day`, oldest first. A pause is null. */
function targetsSetBy({ targets }: Goal, day?: LocalDate) {
    return Object.keys(targets)
        .filter(from => !day || from <= day)
        .sort()
        .map(from => targets[from] ?? null);
}

/** Its days a week on `day`, or now. During a pause, those from before the pause. */
export function targetOf(goal: Goal, day?: LocalDate): number {
    const numbers = targetsSetBy(goal, day).filter(days => days !== null);
    return numbers.at(-1) ?? goal.targets[goal.since] ?? 0;
}

export const isPausedOn = (goal: Goal, day?: LocalDate) =>
    targetsSetBy(goal, day).at(-1) === null;

export function statusOf(goal: Goal): "running" | "paused" | "ended" {
    if (goal.endedOn) return "ended";
    return isPausedOn(goal) ? "paused" : "running";
}

/** The tag's goal that has not ended, if it has one. */
export function goalForTag(
    goals: readonly Goal[],
    tagId: string | undefined
): Goal | undefined {
    return goals.find(goal => goal.tagId === tagId && !goal.endedOn);
}

/**
 * The goal with a new target from today, or with null a pause. After a flight west
 * an earlier change can be dated tomorrow, and this one replaces it.
 */
export function withTarget(
    goal: Goal,
    days: number | null,
    today: LocalDate
): Goal {
    const earlier = Object.entries(goal.targets).filter(([day]) => day < today);
    const current = targetOf(goal);
    const isSetToday =
        earlier.length === 0 || current !== targetOf(goal, addDays(today, -1));
    // A number that was set today is needed to resume with, so the pause is dated tomorrow.
    const fromToday =
        days === null && isSetToday
            ? { [today]: current, [addDays(today, 1)]: null }
            : { [today]: days };
    return {
        ...goal,
        since: earlier.length > 0 ? goal.since : today,
        targets: { ...Object.fromEntries(earlier), ...fromToday },
    };
}

export function endedGoal(goal: Goal, today: LocalDate): Goal {
    return { ...goal, endedOn: today < goal.since ? goal.since : today };
}

/** A tag has one goal, so a merge ends one of two: the merged tag's, unless only that one is running. */
export function goalEndedByMerge(
    goals: readonly Goal[],
    { mergedId, keptId }: { mergedId: string; keptId: string }
): Goal | undefined {
    const ofMerged = goalForTag(goals, mergedId);
    const ofKept = goalForTag(goals, keptId);
    if (!ofMerged || !ofKept) return undefined;
    return isPausedOn(ofKept) && !isPausedOn(ofMerged) ? ofKept : ofMerged;
}
