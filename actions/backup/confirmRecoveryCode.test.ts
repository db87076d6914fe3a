import { recoveryCode } from "@/database/repositories/backupState";
import { openDatabase } from "@/database/openDatabase";
import { fakeClock } from "@/test/fakes/fakeClock";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import { nodeDatabaseFile } from "@/test/fakes/nodeDatabaseFile";
import { confirmRecoveryCode } from "./confirmRecoveryCode";
import {
    obtainNextRecoveryCode,
    obtainRecoveryCode,
} from "./obtainRecoveryCode";
import { syncSpareKey } from "./syncSpareKey";

/** `phone.failing` names the step that fails, once. */
async function aPhone() {
    const connection = await nodeDatabaseFile().open();
    const phone = { cipher: nodeCipher, spareKeysCode: null, failing: null };
    function reach(step) {
        if (phone.failing !== step) return;
        phone.failing = null;
        throw new Error("The disk is full");
    }
    const query = async (sql, params) => {
        reach(sql);
        return connection.query(sql, params);
    };
    phone.db = await openDatabase(
        { open: async () => ({ ...connection, query }) },
        fakeClock("2027-01-21T21:04")
    );
    phone.databaseFile = {
        async keepSpareKey(code) {
            reach("spare key");
            phone.spareKeysCode = code;
        },
    };
    return phone;
}

/** The code that backups get, and the one that opens the spare key. */
const codesOf = async phone => [
    (await recoveryCode.read(phone.db)).code,
    phone.spareKeysCode,
];

async function setUpCode(phone) {
    const { code } = await obtainRecoveryCode(phone);
    await confirmRecoveryCode(phone, code);
    return code;
}

test("a code that was only shown makes no spare key, so a new phone never asks for it", async () => {
    const phone = await aPhone();
    await obtainRecoveryCode(phone);
    await syncSpareKey(phone);
    expect(phone.spareKeysCode).toBeNull();
});

test("the old code stays in use until the new one is confirmed", async () => {
    const phone = await aPhone();
    const old = await setUpCode(phone);
    const next = await obtainNextRecoveryCode(phone);
    await syncSpareKey(phone);
    expect(await codesOf(phone)).toEqual([old, old]);
    expect(await obtainNextRecoveryCode(phone)).toBe(next);

    await confirmRecoveryCode(phone, next);
    expect(await codesOf(phone)).toEqual([next, next]);
    expect([old, next]).not.toContain(await obtainNextRecoveryCode(phone));
});

test.each(["spare key", "commit"])(
    "a change whose %s fails leaves the old code opening everything",
    async step => {
        const phone = await aPhone();
        const old = await setUpCode(phone);
        const next = await obtainNextRecoveryCode(phone);

        phone.failing = step;
        await expect(confirmRecoveryCode(phone, next)).rejects.toThrow();
        expect(await codesOf(phone)).toEqual([old, old]);
    }
);
