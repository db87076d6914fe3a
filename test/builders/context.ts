import { randomUUID } from "node:crypto";
import { openDatabase } from "@/database/openDatabase";
import { fakeClock } from "@/test/fakes/fakeClock";
import { fakeSecrets } from "@/test/fakes/fakeSecrets";
import { nodeDatabaseFile } from "@/test/fakes/nodeDatabaseFile";

/** What an action needs, around a fresh install on real SQLite. */
export async function testContext(now = "2027-01-21T21:04", path?: string) {
    const clock = fakeClock(now);
    const databaseFile = nodeDatabaseFile(path);
    return {
        db: await openDatabase(databaseFile, clock),
        databaseFile,
        clock,
        ids: { next: (): string => randomUUID() },
        secrets: fakeSecrets(),
    };
}
