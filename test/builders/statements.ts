import { openDatabase } from "@/database/openDatabase";
import type { SampleName } from "@/dev/sample/sample";
import { seedSample } from "@/dev/sample/seedSample";
import { toLocalDate } from "@/domain/dates/localDate";
import { testContext } from "./context";

type Statement = { sql: string; params: readonly unknown[] };

/** A phone with a sample, and a way to see the statements that a job sends to SQLite. */
export async function watchedContext(sample: SampleName) {
    const context = await testContext();
    await context.db.close();
    const connection = await context.databaseFile.open();
    let sent: Statement[] = [];
    const query: typeof connection.query = (sql, params = []) => {
        sent.push({ sql, params });
        return connection.query(sql, params);
    };
    const db = await openDatabase(
        { open: async () => ({ ...connection, query }) },
        context.clock
    );
    await seedSample(db, sample, toLocalDate(context.clock.now()));

    async function statementsOf(job: () => Promise<unknown>) {
        sent = [];
        await job();
        return sent;
    }
    return { ...context, db, statementsOf };
}
