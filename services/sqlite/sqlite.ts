type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
    /** Runs one statement. Each row is its values, in column order. */
    query(sql: string, params?: SqlValue[]): Promise<unknown[][]>;
    /** Runs several statements that take no parameters. */
    exec(script: string): Promise<void>;
    close(): Promise<void>;
}

/** Where the database lives and how it opens. */
export interface DatabaseFile {
    open(): Promise<SqlConnection>;
    /** Removes every trace of a closed database. Safe when there is none. */
    erase(): Promise<void>;
}
