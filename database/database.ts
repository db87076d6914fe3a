import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import {
    drizzle,
    type RemoteCallback,
    type SqliteRemoteResult,
} from "drizzle-orm/sqlite-proxy";
import { createQueue } from "@/domain/work/queue";
import type { SqlConnection } from "@/services/sqlite/sqlite";

/** What a repository takes: the database, or a transaction on it. */
export type Queries = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

type ChangeListener = (tableNames: ReadonlySet<string>) => void;

/**
 * Every statement waits its turn in one queue, and a transaction holds the
 * queue until it ends. Inside `db.transaction(tx => …)` use only `tx`: a call
 * on `db` would wait for the transaction that is waiting for it.
 */
export type Database = Queries & {
    /** Names the tables that a finished statement or transaction wrote to. */
    onChange(listener: ChangeListener): () => void;
    /** Finishes what is queued. Later calls reject. */
    close(): Promise<void>;
};

const WRITTEN_TABLE = /^\s*(?:insert into|update|delete from) "(\w+)"/i;

const queriesOver = (execute: RemoteCallback) =>
    drizzle(execute, undefined, { casing: "snake_case" });

export function createDatabase(connection: SqlConnection): Database {
    const queue = createQueue();
    const listeners = new Set<ChangeListener>();
    let written = new Set<string>();
    let isOpen = true;

    const execute: RemoteCallback = async (sql, params, method) => {
        if (!isOpen) throw new Error("The database is closed");
        const rows = await connection.query(sql, params);
        const table = WRITTEN_TABLE.exec(sql)?.[1];
        if (table) written.add(table);
        return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    };

    const inTurn = <Result>(job: () => Promise<Result>) =>
        queue(async () => {
            written = new Set();
            const result = await job();
            if (written.size > 0)
                listeners.forEach(listener => listener(written));
            return result;
        });

    const direct = queriesOver(execute);
    const queued = queriesOver((sql, params, method) =>
        inTurn(() => execute(sql, params, method))
    );
    const own: Pick<Database, "transaction" | "onChange" | "close"> = {
        transaction: (work, config) =>
            inTurn(() => direct.transaction(work, config)),
        onChange(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        close: () =>
            queue(async () => {
                if (isOpen) await connection.close();
                isOpen = false;
            }),
    };
    return Object.assign(queued, own);
}
