import Sqlite from "better-sqlite3";
import { rmSync } from "node:fs";
import type { DatabaseFile } from "@/services/sqlite/sqlite";

/** Real SQLite for Node, in memory unless it is given a path. */
export function nodeDatabaseFile(path = ":memory:"): DatabaseFile {
    return {
        async open() {
            const sqlite = new Sqlite(path);
            return {
                async query(sql, params = []) {
                    const statement = sqlite.prepare<unknown[], unknown[]>(sql);
                    if (statement.reader) return statement.raw().all(params);
                    statement.run(params);
                    return [];
                },
                exec: async script => void sqlite.exec(script),
                close: async () => void sqlite.close(),
            };
        },
        erase: async () => rmSync(path, { force: true }),
    };
}
