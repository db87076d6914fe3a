import { desc, eq, isNull } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { sleepWindows } from "@/database/schema/records";
import type { SleepWindow } from "@/domain/entities/sleepWindow";

const { id, since, createdAt, endReason } = sleepWindows;

const newestFirst = (db: Queries) =>
    db.select().from(sleepWindows).orderBy(desc(since), desc(createdAt));

/** Newest first. */
export async function listWindows(db: Queries): Promise<SleepWindow[]> {
    return newestFirst(db);
}

export async function findLatestWindow(
    db: Queries
): Promise<SleepWindow | null> {
    const [window] = await newestFirst(db).limit(1);
    return window ?? null;
}

export async function putWindow(
    db: Queries,
    window: SleepWindow
): Promise<void> {
    await db
        .insert(sleepWindows)
        .values(window)
        .onConflictDoUpdate({ target: id, set: window });
}

/** Ends every window that has not ended. After an import there can be more than one. */
export async function markOpenWindowsReplaced(
    db: Queries,
    at: string
): Promise<void> {
    await db
        .update(sleepWindows)
        .set({ endReason: "replaced", endedAt: at, updatedAt: at })
        .where(isNull(endReason));
}

export async function deleteWindow(
    db: Queries,
    windowId: string
): Promise<void> {
    await db.delete(sleepWindows).where(eq(id, windowId));
}
