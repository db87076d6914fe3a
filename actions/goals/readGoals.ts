import type { Queries } from "@/database/database";
import { listTaggedGoals, readTagsByDay } from "@/database/repositories/goals";
import { activityTags, goals, moodEntries } from "@/database/schema/records";
import {
    type DateRange,
    type LocalDate,
    weekOf,
} from "@/domain/dates/localDate";
import type { Goal } from "@/domain/entities/goal";
import {
    type GoalProgress,
    lastWeeks,
    latestDayOf,
    type TaggedGoal,
    weeksOfGoal,
} from "@/domain/goals/goalWeeks";

export const GOAL_TABLES = [goals, activityTags, moodEntries];

/** Each goal with its weeks in its own range. The check-ins are read once for all of them. */
async function withWeeks(
    db: Queries,
    tagged: readonly TaggedGoal[],
    rangeFor: (goal: Goal) => DateRange,
    today: LocalDate
): Promise<GoalProgress[]> {
    const ends = tagged
        .map(({ goal }) => rangeFor(goal))
        .flatMap(({ from, to }) => [from, to])
        .sort();
    const [first, last] = [ends[0], ends.at(-1)];
    if (!first || !last) return [];
    const tagsByDay = await readTagsByDay(db, {
        from: weekOf(first).from,
        to: weekOf(last).to,
    });
    return tagged.map(each => ({
        ...each,
        weeks: weeksOfGoal(each, tagsByDay, rangeFor(each.goal), today),
    }));
}

/** Every goal that has a week in `range`, with those weeks. */
export async function readGoalWeeks(
    db: Queries,
    range: DateRange,
    today: LocalDate
): Promise<GoalProgress[]> {
    const tagged = await listTaggedGoals(db);
    const all = await withWeeks(db, tagged, () => range, today);
    return all.filter(({ weeks }) => weeks.length > 0);
}

/** Each goal with its latest `count` weeks, which are never none. */
function withLastWeeks(
    db: Queries,
    tagged: readonly TaggedGoal[],
    count: number,
    today: LocalDate
) {
    const rangeFor = (goal: Goal) => lastWeeks(count, latestDayOf(goal, today));
    return withWeeks(db, tagged, rangeFor, today);
}

/** The goals that have not ended, each with its latest `count` weeks, and the others without theirs. */
export async function readGoalList(
    db: Queries,
    count: number,
    today: LocalDate
) {
    const all = await listTaggedGoals(db);
    const current = all.filter(({ goal }) => !goal.endedOn);
    return {
        current: await withLastWeeks(db, current, count, today),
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
    const [progress] = await withLastWeeks(db, [tagged], weekCount, today);
    return progress ?? null;
}
