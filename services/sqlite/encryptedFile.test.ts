import { openSpareKey } from "@/domain/backup/spareKey";
import { deviceKeychain, secureStore } from "@/services/secrets/secureStore";
import { FakePhone } from "@/test/fakes/fakePhone";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import { deviceFolder } from "./deviceFolder";
import { createEncryptedFile } from "./encryptedFile";
import { KeyNotFound } from "./sqlite";

let mockPhone;

jest.mock("expo-secure-store", () => ({
    getItemAsync: (...args) => mockPhone.secureStore.getItemAsync(...args),
    setItemAsync: (...args) => mockPhone.secureStore.setItemAsync(...args),
    deleteItemAsync: (...args) =>
        mockPhone.secureStore.deleteItemAsync(...args),
}));
jest.mock("expo-file-system", () => ({
    File: function (_folder, name) {
        return mockPhone.file(name);
    },
}));
jest.mock("expo-sqlite", () => ({
    openDatabaseAsync: async () => mockPhone.openDatabase(),
}));

const KEY = "0a".repeat(32);
const CODE = "01ABCDEFGHJKMNPQRSTVWXYZ";
const NEW_CODE = "ZYXWVTSRQPNMKJHGFEDCBA10";

// These names are on users' phones, so they can never change.
const FIRST = "moonpond.key.first/database-key";
const SECOND = "moonpond.key.second/database-key";
const FROM_1_0 = "key_v1/database-key";

const FAULTS = {
    android: ["killed", "throws", "locked", "garbles", "outage"],
    ios: ["killed", "throws", "locked"],
};

const keyOfDatabase = () => mockPhone.files.get("moonpond.db");
const copies = () => mockPhone.placesOf(keyOfDatabase());

async function openAndWrite(file) {
    await (await file.open()).exec("INSERT");
}

/** One run of the app, from its start until its background work has ended. */
async function launch(run = openAndWrite, fault = null) {
    Object.assign(mockPhone, { fault, calls: [], connections: 0 });
    const file = createEncryptedFile({
        folder: deviceFolder,
        keychain: deviceKeychain,
        cipher: nodeCipher,
    });
    await run(file).finally(() => new Promise(setImmediate));
}

const keepCode = code => async file => {
    await openAndWrite(file);
    await file.keepSpareKey(code);
};

const enterCode = code => async file => {
    await file.recoverKey(code);
    await openAndWrite(file);
};

async function installFirstRelease() {
    await secureStore.set("database-key", KEY);
    mockPhone.files.set("moonpond.db", KEY);
}

function moveToNewPhone() {
    const { platform, files } = mockPhone;
    mockPhone = Object.assign(new FakePhone(platform), {
        files: new Map(files),
    });
}

/** Launches with each fault at each of its native calls, always from the present state. */
async function withEveryFault(run, check) {
    const { platform, secrets, keystore, files } = mockPhone;
    for (const kind of FAULTS[platform]) {
        for (let at = 0, wasReached = true; wasReached; at++) {
            mockPhone = Object.assign(new FakePhone(platform), {
                secrets: new Map(secrets),
                keystore: new Map(keystore),
                files: new Map(files),
            });
            const hasFailed = await launch(run, { kind, at }).then(
                () => false,
                () => true
            );
            const call = mockPhone.calls[at];
            wasReached = call !== undefined;
            await check({ kind, call, hasFailed });
        }
    }
}

beforeEach(() => {
    mockPhone = new FakePhone("android");
});

test("a new database's key is kept twice, under services that hold nothing else", async () => {
    await launch();
    await secureStore.set("entitlement", "pro");

    expect(keyOfDatabase()).toMatch(/^[\da-f]{64}$/);
    expect(copies()).toEqual([FIRST, SECOND]);
    expect(
        [...mockPhone.secrets.keys()].filter(place =>
            place.startsWith("moonpond.key")
        )
    ).toEqual([FIRST, SECOND]);
});

test("an ordinary launch reads two values before it opens, and writes none", async () => {
    await launch(keepCode(CODE));
    await launch(keepCode(CODE));

    expect(mockPhone.calls.indexOf("open")).toBe(2);
    expect(mockPhone.calls.filter(call => /^(set|write)/.test(call))).toEqual(
        []
    );
});

test("1.0's key is removed only after both copies were read back", async () => {
    await installFirstRelease();
    await launch();

    const calls = mockPhone.calls.filter(call => call.endsWith("database-key"));
    expect(calls.slice(calls.indexOf(`set ${FIRST}`), -1)).toEqual([
        `set ${FIRST}`,
        `get ${FIRST}`,
        `get ${SECOND}`,
        `set ${SECOND}`,
        `get ${SECOND}`,
        `delete ${FROM_1_0}`,
    ]);
    expect(mockPhone.placesOf(KEY)).toEqual([FIRST, SECOND]);
});

const STARTS = {
    "a new install": async () => {},
    "an upgrade from 1.0": installFirstRelease,
    async "a copy that holds another key"() {
        await launch();
        await deviceKeychain("moonpond.key.first").set("database-key", KEY);
    },
};

/** Phones that differ only in their random keys are in the same state. */
function stateOfPhone() {
    const secrets = [...mockPhone.secrets].map(([place, { value }]) => [
        place,
        value === keyOfDatabase(),
        mockPhone.placesOf(value).includes(place),
    ]);
    return String([Boolean(keyOfDatabase()), secrets.sort()]);
}

/** Only the spare key helps if the Keystore starts to fail in the very read of the last copy. */
const isBeyondHelp = ([last, ...others], { kind, call }) =>
    others.length === 0 &&
    call === `get ${last}` &&
    ["garbles", "outage"].includes(kind);

describe.each(["android", "ios"])("on %s", platform => {
    beforeEach(() => {
        mockPhone = new FakePhone(platform);
    });

    test("no run of launches, each with a fault at any step, loses the key", async () => {
        const losses = [];
        const explored = new Set();

        async function explore(faults) {
            if (explored.has(stateOfPhone())) return;
            explored.add(stateOfPhone());
            const phone = mockPhone;
            const before = copies();
            await withEveryFault(openAndWrite, async fault => {
                if (!keyOfDatabase() || copies().length > 0)
                    await explore([...faults, fault]);
                else if (!isBeyondHelp(before, fault))
                    losses.push([...faults, fault]);
            });
            mockPhone = phone;
            await launch();
            expect(copies()).toEqual([FIRST, SECOND]);
        }

        for (const [name, start] of Object.entries(STARTS)) {
            mockPhone = new FakePhone(platform);
            await start();
            await explore([name]);
        }
        expect(losses).toEqual([]);
        expect(explored.size).toBeGreaterThan(15);
    });

    test("no fault while a new phone takes the code and changes it leaves the database shut", async () => {
        await launch(keepCode(CODE));
        moveToNewPhone();

        await withEveryFault(
            async file => {
                await enterCode(CODE)(file);
                await file.keepSpareKey(NEW_CODE);
            },
            async ({ hasFailed }) => {
                moveToNewPhone();
                await launch(enterCode(NEW_CODE)).catch(error => {
                    if (!hasFailed) throw error;
                    return launch(enterCode(CODE));
                });
                expect(copies()).toEqual([FIRST, SECOND]);
            }
        );
    });

    test("erasing either leaves no file and no copy of the key, or says that it failed", async () => {
        await launch(keepCode(CODE));
        const key = keyOfDatabase();
        await secureStore.set("database-key", key);
        for (const name of ["db-journal", "db-wal", "key.next"])
            mockPhone.files.set(`moonpond.${name}`, new Uint8Array());

        await withEveryFault(
            file => file.erase(),
            async ({ hasFailed }) => {
                if (hasFailed) {
                    await launch();
                    await launch(file => file.erase());
                }
                expect([...mockPhone.files.keys()]).toEqual([]);
                expect(mockPhone.placesOf(key)).toEqual([]);
            }
        );
    });
});

test("the database that follows an erased one has a new key", async () => {
    await installFirstRelease();
    await launch(async file => {
        await openAndWrite(file);
        await file.erase();
        await openAndWrite(file);
    });
    expect(mockPhone.placesOf(KEY)).toEqual([]);
    expect(copies()).toEqual([FIRST, SECOND]);
});

describe("on a phone that got the files without the key", () => {
    async function whyItFails(fault) {
        const error = await launch(openAndWrite, fault).catch(cause => cause);
        expect(error).toBeInstanceOf(KeyNotFound);
        return { hasSpareKey: error.hasSpareKey, mayReturn: error.mayReturn };
    }

    beforeEach(async () => {
        await installFirstRelease();
        await launch(keepCode(CODE));
        moveToNewPhone();
    });

    test("the code is asked for once", async () => {
        expect(await whyItFails()).toEqual({
            hasSpareKey: true,
            mayReturn: false,
        });
        await expect(launch(enterCode(NEW_CODE))).rejects.toThrow(
            "doesn't open"
        );
        await launch(enterCode(CODE));
        await launch();
        expect(mockPhone.placesOf(KEY)).toEqual([FIRST, SECOND]);
    });

    test("a key that an earlier install left in the keychain does not hide the spare key", async () => {
        await secureStore.set("database-key", "0b".repeat(32));
        expect(await whyItFails()).toEqual({
            hasSpareKey: true,
            mayReturn: false,
        });
    });

    test("a keychain that does not answer is not taken for a lost key, and the code works without it", async () => {
        const locked = { kind: "locked", at: 0 };
        expect(await whyItFails(locked)).toEqual({
            hasSpareKey: true,
            mayReturn: true,
        });

        await launch(async file => {
            await enterCode(CODE)(file);
            await file.keepSpareKey(null);
        }, locked);
        const spare = mockPhone.files.get("moonpond.key");
        expect(await openSpareKey(spare, CODE, nodeCipher)).toBe(KEY);
    });

    test.each([
        ["no", files => files.delete("moonpond.key")],
        [
            "a half-written",
            files => files.set("moonpond.key", Uint8Array.of(1, 2)),
        ],
    ])(
        "with %s spare key no code is asked for, and no new key is stored",
        async (_, spoil) => {
            spoil(mockPhone.files);
            expect(await whyItFails()).toEqual({
                hasSpareKey: false,
                mayReturn: false,
            });
            expect(keyOfDatabase()).toBe(KEY);
            expect(mockPhone.secrets.has(FIRST)).toBe(false);
        }
    );

    test("the right code for a damaged database says so", async () => {
        mockPhone.files.set("moonpond.db", "damaged");
        await expect(launch(enterCode(CODE))).rejects.toThrow("is damaged");
    });
});

test("a changed code shuts out the old one, and no code leaves no spare key", async () => {
    await launch(keepCode(CODE));
    await launch(keepCode(NEW_CODE));
    await expect(launch(enterCode(CODE))).rejects.toThrow("doesn't open");

    await launch(keepCode(null));
    expect([...mockPhone.files.keys()]).toEqual(["moonpond.db"]);
});

test("a spare key in its first format still opens", async () => {
    mockPhone.files.set("moonpond.db", KEY);
    mockPhone.files.set(
        "moonpond.key",
        Buffer.from(
            "Ad4dZeVUdPm3iKbo8Jj2K+QlMmgO7sokqB2Gbgwo6Wq0BqgWLhiMb8EyQ5VofonpMGBIzVC4PfLvJl5sfrS5byQhiSxlBjsLq8Wv4X83eEpjYsfqnifFmTJSRF7w",
            "base64"
        )
    );
    await launch(enterCode(CODE));
    expect(copies()).toEqual([FIRST, SECOND]);
});

test("a build without SQLCipher refuses to write in the clear", async () => {
    mockPhone.hasSqlCipher = false;
    await expect(launch()).rejects.toThrow("SQLCipher");
    expect(mockPhone.connections).toBe(0);
});

test.each([
    ["left open", () => {}],
    ["closed", connection => connection.close()],
])(
    "opening again leaves one connection when the first was %s",
    async (_, run) => {
        await launch(async file => {
            await run(await file.open());
            await file.open();
        });
        expect(mockPhone.connections).toBe(1);
    }
);
