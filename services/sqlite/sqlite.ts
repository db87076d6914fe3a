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

/** A database whose key is in the keychain, with a spare key beside the file. */
export interface EncryptedFile extends DatabaseFile {
    /** Keeps the open database's key encrypted under this code. Null removes the spare key. */
    keepSpareKey(recoveryCode: string | null): Promise<void>;
    /** Takes the key from the spare key, for the next `open`. Refuses a wrong code. */
    recoverKey(recoveryCode: string): Promise<void>;
}

/** There is a database, and the keychain gave no key that opens it. */
export class KeyNotFound extends Error {
    readonly hasSpareKey: boolean;
    /** The keychain failed to answer, so the key may still be in it. */
    readonly mayReturn: boolean;

    constructor(facts: { hasSpareKey: boolean; mayReturn: boolean }) {
        super("The keychain gave no key that opens the database");
        this.hasSpareKey = facts.hasSpareKey;
        this.mayReturn = facts.mayReturn;
    }
}

/** The folder that holds the database and its spare key. */
export interface DatabaseFolder {
    /** Null when the key does not fit. Any key fits a database that is still empty. */
    connect(key: string): Promise<SqlConnection | null>;
    readSpareKey(): Promise<Uint8Array | null>;
    /** Wherever it is interrupted, either the old spare key or the new one is left. */
    writeSpareKey(bytes: Uint8Array): Promise<void>;
    removeSpareKey(): Promise<void>;
    removeDatabase(): Promise<void>;
}
