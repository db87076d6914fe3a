import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { toConnection } from "./expoConnection";
import type { DatabaseFolder } from "./sqlite";

const DATABASE = "moonpond.db";
const SPARE_KEY = "moonpond.key";
const NEXT_SPARE_KEY = "moonpond.key.next";

/** SQLCipher's words for a key that does not fit. Android garbles the error's number. */
const WRONG_KEY = "file is not a database";

const fileNamed = (name: string) =>
    new File(`file://${defaultDatabaseDirectory}`, name);

function remove(names: string[]) {
    for (const file of names.map(fileNamed)) if (file.exists) file.delete();
}

/** expo-file-system replaces a file by deleting it and then moving, so the app can die in between. */
function finishInterruptedMove() {
    const next = fileNamed(NEXT_SPARE_KEY);
    if (next.exists && !fileNamed(SPARE_KEY).exists)
        next.moveSync(fileNamed(SPARE_KEY));
}

/**
 * expo-sqlite's folder on the phone, with SQLCipher. An iPhone's own backup
 * carries it, and `configs/withPhoneTransfer.js` names it for Android.
 */
export const deviceFolder: DatabaseFolder = {
    async connect(key) {
        const connection = toConnection(await openDatabaseAsync(DATABASE));
        try {
            await connection.exec(`PRAGMA key = "x'${key}'"`);
            // SQLite without SQLCipher silently ignores the key.
            const version = await connection.query("PRAGMA cipher_version");
            if (version.length === 0)
                throw new Error("This build lacks SQLCipher");
            // SQLCipher takes any key. Only a read shows whether it fits.
            await connection.query("SELECT count(*) FROM sqlite_master");
            return connection;
        } catch (error) {
            await connection.close();
            if (String(error).includes(WRONG_KEY)) return null;
            throw error;
        }
    },
    async readSpareKey() {
        finishInterruptedMove();
        const file = fileNamed(SPARE_KEY);
        return file.exists ? file.bytes() : null;
    },
    async writeSpareKey(bytes) {
        finishInterruptedMove();
        const next = fileNamed(NEXT_SPARE_KEY);
        next.write(bytes);
        next.moveSync(fileNamed(SPARE_KEY), { overwrite: true });
    },
    removeSpareKey: async () => remove([NEXT_SPARE_KEY, SPARE_KEY]),
    removeDatabase: async () =>
        remove(["-journal", "-wal", "-shm", ""].map(end => DATABASE + end)),
};
