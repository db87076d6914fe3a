import type { Settings } from "../../domain/entities/settings";
import type { Queries } from "../database";
import { settings } from "../schema/records";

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
