import type { Database } from "@/database/database";
import { appState } from "@/database/schema/internal";

/** Stops the file from growing, and uses up its free pages and the room left in `app_state`. */
export async function fillDisk(db: Database) {
    // SQLite raises this limit to the pages that the file already has.
    await db.run("pragma max_page_count = 1");
    for (let row = 0, length = 2048; length >= 1; row++)
        await db
            .insert(appState)
            .values({ key: `filler${row}`, value: "x".repeat(length) })
            .catch(() => (length /= 2));
}

export const freeDisk = (db: Database) =>
    db.run("pragma max_page_count = 1000000");
