import { addDays } from "@/domain/dates/localDate";
import type { Goal } from "@/domain/entities/goal";
import { endedGoal } from "@/domain/goals/goalTargets";
import { type Changes, mapWritten, writtenBy } from "./changes";

/** Both phones must choose alike, so a tie goes by the id. */
const startOf = ({ since, createdAt, id }: Goal) =>
    `${since} ${createdAt} ${id}`;

/**
 * The file and the phone may each have a goal of their own for a tag. The earlier
 * one then ends on the eve of the next. That is no edit, so its `updatedAt` stays.
 */
export function oneGoalPerTag(
    changes: Changes<Goal>,
    stored: readonly Goal[]
): Changes<Goal> {
    const written = writtenBy(changes);
    const writtenIds = new Set(written.map(({ id }) => id));
    const untouched = stored.filter(({ id }) => !writtenIds.has(id));
    const newestFirst = [...untouched, ...written]
        .filter(goal => !goal.endedOn)
        .sort((a, b) => (startOf(a) < startOf(b) ? 1 : -1));

    const nextByTag = new Map<string, Goal>();
    const ended = new Map<Goal, Goal>();
    for (const goal of newestFirst) {
        const next = nextByTag.get(goal.tagId);
        if (next) ended.set(goal, endedGoal(goal, addDays(next.since, -1)));
        nextByTag.set(goal.tagId, goal);
    }

    const settled = mapWritten(changes, goal => ended.get(goal) ?? goal);
    const givingWay = untouched.flatMap(before => {
        const after = ended.get(before);
        return after ? { before, after } : [];
    });
    return { ...settled, replaced: [...settled.replaced, ...givingWay] };
}
