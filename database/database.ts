import { getTableName, type Table } from "drizzle-orm";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import {
    drizzle,
    type RemoteCallback,
    type SqliteRemoteResult,
} from "drizzle-orm/sqlite-proxy";
import { createSharedQueue } from "@/domain/work/queue";
import type { SqlConnection } from "@/services/sqlite/sqlite";
import { namesOfWrite } from "./changes";

/** What a repository takes: the database, or a transaction on it. */
export type Queries = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

type ChangeListener = (written: ReadonlySet<string>) => void;

/**
 * Every statement waits its turn in one queue. Reads that follow one another
 * share a turn, and a transaction holds the queue until it ends. Inside
 * `db.transaction(tx => …)` use only `tx`: a call on `db` would wait for the
 * transaction that is waiting for it.
 */
export type Database = Queries & {
    /**
     * A transaction that needs no room on the disk and keeps nothing. `tables`
     * are copied into memory, and `work` reads and writes those copies.
     */
    inMemory<Result>(
        tables: readonly Table[],
        work: (tx: Queries) => Promise<Result>
    ): Promise<Result>;
    /** Names what a finished statement or transaction wrote to, for `touchesAny`. */
    onChange(listener: ChangeListener): () => void;
    /** Finishes what is queued. Later calls reject. */
    close(): Promise<void>;
};

const WRITTEN_TABLE = /^\s*(?:insert into|update|delete from) "(\w+)"/i;
const READ = /^\s*select\b/i;

const queriesOver = (execute: RemoteCallback) =>
    drizzle(execute, undefined, { casing: "snake_case" });

/** Ends the transaction, unless SQLite has. It never hides the error that led here. */
export const rollBack = (connection: SqlConnection) =>
    connection.exec("ROLLBACK").catch(() => {});

export function createDatabase(connection: SqlConnection): Database {
    const queue = createSharedQueue();
    const listeners = new Set<ChangeListener>();
    let written = new Set<string>();
    let isOpen = true;

    const execute: RemoteCallback = async (sql, params, method) => {
        if (!isOpen) throw new Error("The database is closed");
        const rows = await connection.query(sql, params);
        const table = WRITTEN_TABLE.exec(sql)?.[1];
        if (table)
            namesOfWrite(table, params).forEach(name => written.add(name));
        return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    };

    const inTurn = <Result>(job: () => Promise<Result>) =>
        queue.alone(async () => {
            written = new Set();
            const result = await job();
            if (written.size > 0)
                listeners.forEach(listener => listener(written));
            return result;
        });

    /**
     * On a full disk SQLite ends the transaction by itself, and later
     * statements would each be stored alone. So once a write has failed, the
     * rest of the transaction fails with its error.
     */
    function queriesForOneTransaction() {
        let lastWrite: Promise<unknown> = Promise.resolve();
        return queriesOver(async (sql, params, method) => {
            if (sql === "rollback") {
                await lastWrite.catch(() => {});
                await rollBack(connection);
                return { rows: [] };
            }
            const result = lastWrite.then(() => execute(sql, params, method));
            if (!READ.test(sql)) lastWrite = result;
            return result;
        });
    }

    const queued = queriesOver((sql, params, method) =>
        (READ.test(sql) ? queue.together : inTurn)(() =>
            execute(sql, params, method)
        )
    );
    const own: Pick<
        Database,
        "transaction" | "inMemory" | "onChange" | "close"
    > = {
        transaction: (work, config) =>
            inTurn(() => queriesForOneTransaction().transaction(work, config)),
        inMemory: (tables, work) =>
            queue.alone(async () => {
                const tx = queriesForOneTransaction();
                await tx.run("begin");
                try {
                    // A temporary table hides the stored one of the same name.
                    for (const name of tables.map(getTableName))
                        await tx.run(
                            `create temp table "${name}" as select * from "${name}"`
                        );
                    return await work(tx);
                } finally {
                    await tx.run("rollback");
                }
            }),
        onChange(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        close: () =>
            queue.alone(async () => {
                if (isOpen) await connection.close();
                isOpen = false;
            }),
    };
    return Object.assign(queued, own);
}
