import type { Queries } from "@/database/database";
import { listTaggedGoals, readTagsByDay } from "@/database/repositories/goals";
import { activityTags, goals, moodEntries } from "@/database/schema/records";
import {
    type DateRange,
    type LocalDate,
    weekOf,
} from "@/domain/dates/localDate";
import {
    type GoalProgress,
    lastWeeks,
    latestDayOf,
    type TaggedGoal,
    weeksOfGoal,
} from "@/domain/goals/goalWeeks";

export const GOAL_TABLES = [goals, activityTags, moodEntries];

async function withWeeks(
    db: Queries,
    tagged: readonly TaggedGoal[],
    range: DateRange,
    today: LocalDate
): Promise<GoalProgress[]> {
    if (tagged.length === 0) return [];
    const tagsByDay = await readTagsByDay(db, {
        from: weekOf(range.from).from,
        to: weekOf(range.to).to,
    });
    return tagged.map(each => ({
        ...each,
        weeks: weeksOfGoal(each, tagsByDay, range, today),
    }));
}

/** Every goal that has a week in `range`, with those weeks. */
export async function readGoalWeeks(
    db: Queries,
    range: DateRange,
    today: LocalDate
): Promise<GoalProgress[]> {
    const all = await withWeeks(db, await listTaggedGoals(db), range, today);
    return all.filter(({ weeks }) => weeks.length > 0);
}

/** The goal with its latest `count` weeks, which are never none. */
async function withLastWeeks(
    db: Queries,
    tagged: TaggedGoal,
    count: number,
    today: LocalDate
) {
    const range = lastWeeks(count, latestDayOf(tagged.goal, today));
    return withWeeks(db, [tagged], range, today);
}

/** The goals that have not ended, each with its latest `count` weeks, and the others without theirs. */
export async function readGoalList(
    db: Queries,
    count: number,
    today: LocalDate
) {
    const all = await listTaggedGoals(db);
    const current = await Promise.all(
        all
            .filter(({ goal }) => !goal.endedOn)
            .map(tagged => withLastWeeks(db, tagged, count, today))
    );
    return {
        current: current.flat(),
        ended: all.filter(({ goal }) => goal.endedOn).reverse(),
    };
}

export async function readGoal(
    db: Queries,
    { id, weekCount }: { id: string; weekCount: number },
    today: LocalDate
): Promise<GoalProgress | null> {
    const tagged = (await listTaggedGoals(db)).find(
        ({ goal }) => goal.id === id
    );
    if (!tagged) return null;
    const [progress] = await withLastWeeks(db, tagged, weekCount, today);
    return progress ?? null;
}
