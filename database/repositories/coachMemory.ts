import type { Queries } from "@/database/database";
import { coachMemory } from "@/database/schema/records";
import {
    COACH_MEMORY_ID,
    type CoachMemory,
} from "@/domain/entities/coachMemory";

export async function findMemory(db: Queries): Promise<CoachMemory | null> {
    const [row] = await db.select().from(coachMemory);
    return row ?? null;
}

export async function readMemorySummary(db: Queries): Promise<string> {
    return (await findMemory(db))?.summary ?? "";
}

export async function putMemory(
    db: Queries,
    fields: Pick<CoachMemory, "summary" | "updatedAt"> & { overflow?: string }
): Promise<void> {
    await db
        .insert(coachMemory)
        .values({ id: COACH_MEMORY_ID, overflow: "", ...fields })
        .onConflictDoUpdate({ target: coachMemory.id, set: fields });
}

export async function deleteMemory(db: Queries): Promise<void> {
    await db.delete(coachMemory);
}
