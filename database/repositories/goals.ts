import { eq } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { goals } from "@/database/schema/records";
import type { Goal } from "@/domain/entities/goal";

/** Oldest first. */
export async function listGoals(db: Queries): Promise<Goal[]> {
    return db.select().from(goals).orderBy(goals.since, goals.createdAt);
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
