import type { Queries } from "@/database/database";
import { settings } from "@/database/schema/records";
import type { Settings } from "@/domain/entities/settings";

export async function readSettings(db: Queries): Promise<Settings> {
    const [row] = await db.select().from(settings);
    if (!row) throw new Error("The settings row is missing");
    return row;
}

export async function updateSettings(
    db: Queries,
    changes: Partial<Settings>
): Promise<void> {
    await db.update(settings).set(changes);
}
