import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";
import type { SqlConnection } from "./sqlite";

export function toConnection(database: SQLiteDatabase): SqlConnection {
    let closing: Promise<void> | undefined;
    const finalizing = new Set<Promise<unknown>>();

    /** A statement that has run to its end holds no lock, so its rows need not wait for this. */
    function finalizeLater(statement: SQLiteStatement) {
        const done: Promise<unknown> = statement
            .finalizeAsync()
            .catch(() => {})
            .then(() => finalizing.delete(done));
        finalizing.add(done);
    }

    return {
        async query(sql, params = []) {
            const statement = await database.prepareAsync(sql);
            try {
                const result =
                    await statement.executeForRawResultAsync<
                        Record<string, unknown>
                    >(params);
                const rows = await result.getAllAsync();
                finalizeLater(statement);
                return rows;
            } catch (error) {
                await statement.finalizeAsync();
                throw error;
            }
        },
        exec: script => database.execAsync(script),
        // expo-sqlite rejects a second close.
        close: () =>
            (closing ??= Promise.all(finalizing).then(() =>
                database.closeAsync()
            )),
    };
}
