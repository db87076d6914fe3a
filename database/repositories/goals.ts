import { between, eq } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { activityTags, goals, moodEntries } from "@/database/schema/records";
import type { DateRange } from "@/domain/dates/localDate";
import type { Goal } from "@/domain/entities/goal";
import type { TaggedGoal, TagsByDay } from "@/domain/goals/goalWeeks";

/** Oldest first. */
export async function listGoals(db: Queries): Promise<Goal[]> {
    return db.select().from(goals).orderBy(goals.since, goals.createdAt);
}

/** Oldest first, each with its tag. */
export async function listTaggedGoals(db: Queries): Promise<TaggedGoal[]> {
    return db
        .select({ goal: goals, tag: activityTags })
        .from(goals)
        .innerJoin(activityTags, eq(activityTags.id, goals.tagId))
        .orderBy(goals.since, goals.createdAt);
}

export async function readTagsByDay(
    db: Queries,
    { from, to }: DateRange
): Promise<TagsByDay> {
    const { localDate, tagIds, createdAt } = moodEntries;
    const rows = await db
        .select({ localDate, tagIds, createdAt })
        .from(moodEntries)
        .where(between(localDate, from, to));
    const tagsByDay: TagsByDay = {};
    for (const row of rows) {
        const day = (tagsByDay[row.localDate] ??= {
            tagIds: [],
            writtenAt: "",
        });
        day.tagIds.push(...row.tagIds);
        if (row.createdAt > day.writtenAt) day.writtenAt = row.createdAt;
    }
    return tagsByDay;
}

export async function findGoal(db: Queries, id: string): Promise<Goal | null> {
    const [goal] = await db.select().from(goals).where(eq(goals.id, id));
    return goal ?? null;
}

export async function putGoal(db: Queries, goal: Goal): Promise<void> {
    await db
        .insert(goals)
        .values(goal)
        .onConflictDoUpdate({ target: goals.id, set: goal });
}

export async function deleteGoal(db: Queries, id: string): Promise<void> {
    await db.delete(goals).where(eq(goals.id, id));
}
