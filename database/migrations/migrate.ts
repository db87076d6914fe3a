import { rollBack } from "@/database/database";
import { Refusal } from "@/domain/errors/Refusal";
import type { SqlConnection } from "@/services/sqlite/sqlite";
import { firstRelease } from "./0001-first-release";
import { staleWeeks } from "./0002-stale-weeks";
import { feelingsAmountsAndTagGroups } from "./0003-feelings-amounts-and-tag-groups";
import { sleepRecords } from "./0004-sleep-records";
import { reminderTimes } from "./0005-reminder-times";
import { memoryOverflow } from "./0006-memory-overflow";
import { searchAndDays } from "./0007-search-and-days";
import { checkInRuns } from "./0008-check-in-runs";
import { goals } from "./0009-goals";
import { experiments } from "./0010-experiments";
import { safetyPlan } from "./0011-safety-plan";
import { howToolsFelt } from "./0012-how-tools-felt";
import { pond } from "./0013-pond";
import { clockTimes } from "./0014-clock-times";

/**
 * A script, or a function for what SQL cannot work out. The function writes its
 * own SQL, because the repositories fit only the newest schema.
 */
type Step = string | ((connection: SqlConnection) => Promise<void>);

/** One step, or several that run in order. */
export type Migration = Step | readonly Step[];

/** In order. A released migration is never edited: add the next one. */
export const MIGRATIONS: readonly Migration[] = [
    firstRelease,
    staleWeeks,
    feelingsAmountsAndTagGroups,
    sleepRecords,
    reminderTimes,
    memoryOverflow,
    searchAndDays,
    checkInRuns,
    goals,
    experiments,
    safetyPlan,
    howToolsFelt,
    pond,
    clockTimes,
];

/** Brings the database up to date. Each migration lands whole or not at all. */
export async function migrate(
    connection: SqlConnection,
    migrations = MIGRATIONS
): Promise<void> {
    const rows = await connection.query("PRAGMA user_version");
    const version = Number(rows[0]?.[0]);
    if (version > migrations.length) {
        throw new Refusal(
            "Your journal was saved by a newer Moonpond. Update the app to open it."
        );
    }
    for (const [index, migration] of migrations.entries()) {
        if (index < version) continue;
        await connection.exec("BEGIN");
        try {
            for (const step of [migration].flat())
                await (typeof step === "string"
                    ? connection.exec(step)
                    : step(connection));
            await connection.exec(`PRAGMA user_version = ${index + 1}; COMMIT`);
        } catch (error) {
            await rollBack(connection);
            throw error;
        }
    }
}
