import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { installName } from "@/dev/openSample";
import { Refusal } from "@/domain/errors/Refusal";
import { expoCipher } from "@/services/cipher/expoCipher";
import { createEncryptedFile } from "@/services/sqlite/encryptedFile";
import { toConnection } from "@/services/sqlite/expoConnection";
import type { DatabaseFile, DatabaseFolder } from "@/services/sqlite/sqlite";
import { devSetting } from "./devSetting";
import { standInKeychain } from "./keychain";
import { prefill } from "./prefill";

export const databaseFault = devSetting<"none" | "open" | "read" | "write">(
    "databaseFault",
    "none"
);

declare global {
    /** Lets a browser test wait until what it typed has been written. */
    var statementsUnderWay: number;
    /** By `performance.now()`. */
    var lastAnsweredAt: number;
}
globalThis.statementsUnderWay = 0;
globalThis.lastAnsweredAt = 0;

const FILE_NAME = `${installName}.db`;
let isOnlyTab = false;

/** The browser lends its files to one tab at a time. The claim lasts until the tab closes. */
const claimFiles = () =>
    new Promise<boolean>(resolve => {
        const hold = () => new Promise<void>(() => resolve(true));
        navigator.locks
            .request("moonpond", { signal: AbortSignal.timeout(3000) }, hold)
            .catch(() => resolve(false));
    });

const browserFile: DatabaseFile = {
    open: async () => toConnection(await openDatabaseAsync(FILE_NAME)),
    async erase() {
        if (!isOnlyTab) throw new Error("Another tab holds the database");
        await deleteDatabaseAsync(FILE_NAME);
    },
};

/** The browser has no SQLCipher, so the stand-in remembers which key the file would need. */
const keyThatFits = devSetting<string | null>("keyThatFits", null);
const spareKey = devSetting<number[] | null>("spareKey", null);

/** Real SQLite in the browser, unencrypted, which fails when the panel says so. */
const browserFolder: DatabaseFolder = {
    async connect(key) {
        isOnlyTab ||= await claimFiles();
        if (!isOnlyTab)
            throw new Refusal(
                "Moonpond is open in another tab. Close that one, then retry."
            );
        if (databaseFault.get() === "open") throw new Error("Failing as asked");
        if ((keyThatFits.get() ?? key) !== key) return null;
        await prefill(browserFile);

        const connection = await browserFile.open();
        return {
            ...connection,
            exec(script) {
                keyThatFits.set(key);
                return connection.exec(script);
            },
            async query(sql, params) {
                const fault = databaseFault.get();
                const isHit =
                    (fault === "read" && /^select/.test(sql)) ||
                    (fault === "write" && /^(insert|update|delete)/.test(sql));
                if (isHit) throw new Error("Failing as asked");
                globalThis.statementsUnderWay += 1;
                return connection.query(sql, params).finally(() => {
                    globalThis.statementsUnderWay -= 1;
                    globalThis.lastAnsweredAt = performance.now();
                });
            },
        };
    },
    async readSpareKey() {
        const bytes = spareKey.get();
        return bytes && Uint8Array.from(bytes);
    },
    writeSpareKey: async bytes => spareKey.set([...bytes]),
    removeSpareKey: async () => spareKey.set(null),
    async removeDatabase() {
        await browserFile.erase();
        keyThatFits.set(null);
    },
};

export const devDatabaseFile = createEncryptedFile({
    folder: browserFolder,
    keychain: standInKeychain,
    cipher: expoCipher,
});
