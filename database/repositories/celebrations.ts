import { and, eq } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { celebrations } from "@/database/schema/internal";
import type { Celebration } from "@/domain/streak/milestones";

export function listCelebrations(db: Queries): Promise<Celebration[]> {
    return db.select().from(celebrations).all();
}

export async function insertCelebration(
    db: Queries,
    celebration: Celebration
): Promise<void> {
    await db.insert(celebrations).values(celebration);
}

export async function deleteCelebration(
    db: Queries,
    { days, localDate }: Celebration
): Promise<void> {
    await db
        .delete(celebrations)
        .where(
            and(
                eq(celebrations.days, days),
                eq(celebrations.localDate, localDate)
            )
        );
}
