import type { SQLiteDatabase } from "expo-sqlite";
import type { SqlConnection } from "./sqlite";

export function toConnection(database: SQLiteDatabase): SqlConnection {
    let closing: Promise<void> | undefined;
    return {
        async query(sql, params = []) {
            const statement = await database.prepareAsync(sql);
            try {
                const result =
                    await statement.executeForRawResultAsync<
                        Record<string, unknown>
                    >(params);
                return await result.getAllAsync();
            } finally {
                await statement.finalizeAsync();
            }
        },
        exec: script => database.execAsync(script),
        // expo-sqlite rejects a second close.
        close: () => (closing ??= database.closeAsync()),
    };
}
