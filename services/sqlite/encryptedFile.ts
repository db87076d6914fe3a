import {
    DATABASE_KEY_BYTES,
    isSpareKey,
    openSpareKey,
    sealSpareKey,
} from "@/domain/backup/spareKey";
import { Refusal } from "@/domain/errors/Refusal";
import { createQueue } from "@/domain/work/queue";
import type { Cipher } from "@/services/cipher/cipher";
import type { Keychain } from "@/services/secrets/secrets";
import { createKeyCopies, type KeyCopy } from "./keyCopies";
import {
    type DatabaseFolder,
    type EncryptedFile,
    KeyNotFound,
    type SqlConnection,
} from "./sqlite";

type Parts = { folder: DatabaseFolder; keychain: Keychain; cipher: Cipher };

async function makeKey(cipher: Cipher): Promise<string> {
    const bytes = await cipher.randomBytes(DATABASE_KEY_BYTES);
    return Array.from(bytes, byte => byte.toString(16).padStart(2, "0")).join(
        ""
    );
}

/**
 * Looks after the database's key. The rule that keeps it safe: a key is stored
 * only once it has opened the database, so a good copy is never replaced by a
 * bad one, whatever the keychain answers.
 */
export function createEncryptedFile({
    folder,
    keychain,
    cipher,
}: Parts): EncryptedFile {
    const copies = createKeyCopies(keychain);
    const inTurn = createQueue();
    let lastConnection: SqlConnection | null = null;
    /** The key that is known to fit, and where in the keychain it was found. */
    let known: { key: string; source?: KeyCopy } | null = null;

    async function disconnect() {
        // A connection that will not close must not stand in the way of a retry.
        await lastConnection?.close().catch(() => {});
        lastConnection = null;
    }

    async function connect(key: string) {
        // Android mounts the app anew when the text size changes. expo-sqlite
        // would share the connection that was left open, and it would outlive
        // `close` and `erase`.
        await disconnect();
        lastConnection = await folder.connect(key);
        return lastConnection;
    }

    async function openWith(key: string, source?: KeyCopy) {
        const connection = await connect(key);
        if (connection) {
            known = { key, source };
            // The first screen does not wait for the other copy to be checked.
            void inTurn(() => copies.repair(key, source));
        }
        return connection;
    }

    /** Null unless the database is empty, since only then does a new key fit. */
    async function openWithNewKey() {
        const key = await makeKey(cipher);
        const connection = await connect(key);
        if (!connection) return null;
        if (!(await copies.repair(key))) {
            await disconnect();
            throw new Error("The keychain did not keep the new key");
        }
        known = { key };
        return connection;
    }

    async function open() {
        const reopened = known && (await openWith(known.key, known.source));
        if (reopened) return reopened;

        let mayReturn = false;
        for (const copy of copies.all) {
            const key = await copy.read().catch(() => {
                mayReturn = true;
                return null;
            });
            const connection = key && (await openWith(key, copy));
            if (connection) return connection;
        }

        const created = await openWithNewKey();
        if (created) return created;
        const hasSpareKey = isSpareKey(await folder.readSpareKey());
        throw new KeyNotFound({ hasSpareKey, mayReturn });
    }

    async function keepSpareKey(code: string | null) {
        if (!known) throw new Error("The database is not open");
        const { key, source } = known;
        const spare = await folder.readSpareKey();
        if (code === null) {
            // The spare key is not removed while it is the only copy of the key.
            if (spare && (await copies.repair(key, source)))
                await folder.removeSpareKey();
        } else if ((await openSpareKey(spare, code, cipher)) !== key) {
            await folder.writeSpareKey(await sealSpareKey(key, code, cipher));
        }
    }

    async function recoverKey(code: string) {
        const spare = await folder.readSpareKey();
        const key = await openSpareKey(spare, code, cipher);
        if (key === null) {
            throw new Refusal(
                "That code doesn't open this journal. Check it, or try an earlier code."
            );
        }
        if (!(await connect(key))) {
            throw new Refusal(
                "Your code is right, but this copy of your journal is damaged. Your old phone or a backup file can bring it back."
            );
        }
        await disconnect();
        known = { key };
    }

    async function erase() {
        await disconnect();
        // The keys go last, so that an interruption cannot leave a database without them.
        await folder.removeDatabase();
        known = null;
        await folder.removeSpareKey();
        await copies.erase();
    }

    return {
        open: () => inTurn(open),
        keepSpareKey: code => inTurn(() => keepSpareKey(code)),
        recoverKey: code => inTurn(() => recoverKey(code)),
        erase: () => inTurn(erase),
    };
}
