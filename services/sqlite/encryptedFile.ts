import { getRandomBytesAsync } from "expo-crypto";
import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import type { Secrets } from "@/services/secrets/secrets";
import { toConnection } from "./expoConnection";
import type { DatabaseFile, SqlConnection } from "./sqlite";

const FILE_NAME = "moonpond.db";
const KEY_NAME = "database-key";
const KEY_BYTES = 32;

const fileEndingIn = (suffix: string) =>
    new File(`file://${defaultDatabaseDirectory}`, FILE_NAME + suffix);

async function keyFrom(secrets: Secrets): Promise<string> {
    const stored = await secrets.get(KEY_NAME);
    if (stored !== null) return stored;
    // The key may be only out of reach for now. A new one would shut the
    // user out of the existing file for good.
    if (fileEndingIn("").exists) throw new Error("The database has no key");
    const bytes = await getRandomBytesAsync(KEY_BYTES);
    const key = Array.from(bytes, byte =>
        byte.toString(16).padStart(2, "0")
    ).join("");
    await secrets.set(KEY_NAME, key);
    return key;
}

async function applyKey(connection: SqlConnection, key: string) {
    await connection.exec(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite ignores the key without a word.
    const version = await connection.query("PRAGMA cipher_version");
    if (version.length === 0) throw new Error("This build lacks SQLCipher");
}

/** The phone's database: SQLCipher, with a random key in secure store. */
export function createEncryptedFile(secrets: Secrets): DatabaseFile {
    let previous: SqlConnection | undefined;
    return {
        async open() {
            // Android mounts the app anew when the text size changes.
            // expo-sqlite would share the connection that was left open, and it
            // would outlive `close` and `erase`. One already closed rejects.
            await previous?.close().catch(() => {});
            const key = await keyFrom(secrets);
            const connection = toConnection(await openDatabaseAsync(FILE_NAME));
            previous = connection;
            try {
                await applyKey(connection, key);
                return connection;
            } catch (error) {
                await connection.close();
                throw error;
            }
        },
        async erase() {
            for (const suffix of ["-journal", "-wal", "-shm", ""]) {
                const file = fileEndingIn(suffix);
                if (file.exists) file.delete();
            }
            await secrets.remove(KEY_NAME);
        },
    };
}
