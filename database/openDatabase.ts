import { toLocalDate } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS, NEW_TAG_DEFAULTS } from "@/domain/entities/activityTag";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";
import { DEFAULT_SETTINGS } from "@/domain/entities/settings";
import { Refusal } from "@/domain/errors/Refusal";
import type { Clock } from "@/services/clock/clock";
import type { DatabaseFile } from "@/services/sqlite/sqlite";
import { createDatabase, type Database, type Queries } from "./database";
import { migrate } from "./migrations/migrate";
import { mergeNamesakeTags } from "./repositories/mergeTags";
import { activityTags, settings } from "./schema/records";

const PRAGMAS = `
    PRAGMA foreign_keys = ON;
    -- Overwrites deleted text, which would otherwise stay in the file.
    PRAGMA secure_delete = ON;
    -- Up to 32 MB: random ids scatter a long import over the whole index.
    PRAGMA cache_size = -32000;
    -- Sorting and temporary tables must work on a full disk.
    PRAGMA temp_store = MEMORY;
`;

async function addFirstRows(tx: Queries, clock: Clock) {
    if ((await tx.$count(settings)) > 0) return;
    await tx.insert(settings).values(DEFAULT_SETTINGS);
    await tx.insert(activityTags).values(
        Object.values(BUILT_IN_TAGS).map(tag => ({
            ...tag,
            ...NEW_TAG_DEFAULTS,
            builtIn: true,
            archived: false,
            since: toLocalDate(clock.now()),
            updatedAt: NEVER_EDITED,
        }))
    );
}

/** expo-sqlite passes on SQLite's message, but not its error code. */
const isDiskFull = (error: unknown): boolean =>
    String(error).includes("database or disk is full") ||
    (error instanceof Error && isDiskFull(error.cause));

/** Opens and migrates the database. If it fails, the file is left as it was. */
export async function openDatabase(
    file: Pick<DatabaseFile, "open">,
    clock: Clock
): Promise<Database> {
    const connection = await file.open();
    try {
        await connection.exec(PRAGMAS);
        await migrate(connection);
        const db = createDatabase(connection);
        await db.transaction(async tx => {
            await addFirstRows(tx, clock);
            await mergeNamesakeTags(tx, clock.now());
        });
        return db;
    } catch (error) {
        await connection.close();
        if (!isDiskFull(error)) throw error;
        throw new Refusal(
            "This phone's storage is full, and Moonpond needs a little room to get ready. Nothing has been deleted. Free some space, then tap Retry."
        );
    }
}
