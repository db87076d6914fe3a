import type { Context } from "@/actions/context";
import { obtainTag } from "@/actions/tags/tags";
import { listTags } from "@/database/repositories/activityTags";
import { findGoal, listGoals, putGoal } from "@/database/repositories/goals";
import { type LocalDate, toLocalDate, weekOf } from "@/domain/dates/localDate";
import type { Goal } from "@/domain/entities/goal";
import { Refusal } from "@/domain/errors/Refusal";
import type { GoalForm } from "@/domain/goals/goalForm";
import {
    endedGoal,
    goalForTag,
    TARGET_RANGES,
    targetOf,
    withTarget,
} from "@/domain/goals/goalTargets";
import { findNamed } from "@/domain/text/names";
import { isInvisible } from "@/domain/text/spacing";

type GoalToSave = GoalForm & { entryId?: string };

/** Makes a goal, or changes the one that its tag has, from this week on. It gives the goal's id. */
export function saveGoal(
    { db, clock, ids }: Context<"clock" | "ids">,
    { name, direction, days, entryId }: GoalToSave
): Promise<string> {
    const now = clock.now();
    const today = toLocalDate(now);
    const updatedAt = now.toISOString();
    return db.transaction(async tx => {
        if (isInvisible(name))
            throw new Refusal("Type a habit, or pick a tag.");
        const tagId =
            findNamed(await listTags(tx), name)?.id ??
            (await obtainTag(tx, { clock, ids }, name));
        if (!direction) throw new Refusal("Choose “At least” or “At most”.");
        const { min, max } = TARGET_RANGES[direction];
        if (!Number.isInteger(days) || days < min || days > max)
            throw new Refusal(`Choose from ${min} to ${max} days a week.`);

        const saved = goalForTag(await listGoals(tx), tagId);
        const common = {
            entryId: entryId ?? saved?.entryId ?? null,
            updatedAt,
        };
        if (saved?.direction === direction) {
            await putGoal(tx, { ...withTarget(saved, days, today), ...common });
            return saved.id;
        }

        // Past weeks were counted the other way round, so a goal that has any ends and keeps them.
        const hasPast = saved !== undefined && saved.since < weekOf(today).from;
        if (hasPast)
            await putGoal(tx, { ...endedGoal(saved, today), updatedAt });
        const goalId = saved && !hasPast ? saved.id : ids.next();
        await putGoal(tx, {
            id: goalId,
            tagId,
            direction,
            since: today,
            targets: { [today]: days },
            endedOn: null,
            createdAt: updatedAt,
            ...common,
        });
        return goalId;
    });
}

const STEPS = {
    pause: (goal: Goal, today: LocalDate) => withTarget(goal, null, today),
    resume: (goal: Goal, today: LocalDate) =>
        withTarget(goal, targetOf(goal), today),
    end: endedGoal,
};

export type GoalStep = keyof typeof STEPS;

export function stepGoal(
    { db, clock }: Context<"clock">,
    { id, step }: { id: string; step: GoalStep }
): Promise<void> {
    const now = clock.now();
    return db.transaction(async tx => {
        const goal = await findGoal(tx, id);
        if (!goal || goal.endedOn) throw new Refusal("This goal has ended.");
        await putGoal(tx, {
            ...STEPS[step](goal, toLocalDate(now)),
            updatedAt: now.toISOString(),
        });
    });
}
