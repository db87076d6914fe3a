import { buildExport } from "@/actions/export/buildExport";
import { parseRecoveryCode } from "@/domain/backup/recoveryCode";
import { EVERYTHING } from "@/domain/export/scope";
import { jsonInBackup } from "@/test/builders/backup";
import { testContext } from "@/test/builders/context";
import { readJson } from "@/test/builders/exportFiles";
import { fillDisk, freeDisk } from "@/test/builders/fullDisk";
import { importInto, recordsIn } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { fakeFiles } from "@/test/fakes/fakeFiles";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import { adoptRecoveryCode } from "./adoptRecoveryCode";
import { obtainRecoveryCode } from "./obtainRecoveryCode";
import { shareBackup } from "./shareBackup";

const OLD_PHONES_CODE = "01ABCDEFGHJKMNPQRSTVWXYZ";

async function freeUser() {
    const context = {
        ...(await testContext()),
        files: fakeFiles(),
        cipher: nodeCipher,
    };
    await storeRecords(context.db, SMALL_DIARY);
    return context;
}

const codeOf = async context => (await obtainRecoveryCode(context)).code;

async function storeCode(context) {
    const code = await codeOf(context);
    await adoptRecoveryCode(context, code);
    return code;
}

test("a free user's backup is the whole JSON, which never holds the code", async () => {
    const context = await freeUser();
    const code = await storeCode(context);
    const json = await buildExport(context, {
        format: "json",
        scope: EVERYTHING,
    });
    expect(await shareBackup(context)).toBe("2027-01-21");

    const [file] = context.files.shared;
    const inside = readJson(await jsonInBackup(file.bytes, code));
    expect(file.name).toBe("moonpond-backup-2027-01-21.moonpond");
    expect(inside).toEqual({ ...readJson(json.bytes), Draft: [] });
    expect(JSON.stringify(inside)).not.toContain(code);
});

test("a backup made on a full disk restores whole", async () => {
    const context = await freeUser();
    const code = await storeCode(context);
    await fillDisk(context.db);
    await shareBackup(context);
    await freeDisk(context.db);

    const newPhone = await testContext();
    const [{ bytes }] = context.files.shared;
    await importInto(newPhone, await jsonInBackup(bytes, code));
    expect(await recordsIn(newPhone)).toEqual(await recordsIn(context));
});

test("no backup is made before the user has stored the code", async () => {
    const context = await freeUser();
    await codeOf(context);

    await expect(shareBackup(context)).rejects.toThrow("recovery code");
    expect(context.files.shared).toEqual([]);
});

test("a backup that would not open is never shared", async () => {
    const context = await freeUser();
    await storeCode(context);
    context.cipher = {
        ...nodeCipher,
        seal: async (plain, code) =>
            (await nodeCipher.seal(plain, code)).subarray(0, 500),
    };

    await expect(shareBackup(context)).rejects.toThrow("does not open");
    expect(context.files.shared).toEqual([]);
});

test("a database has one code, also after a double tap, and no two share one", async () => {
    const context = await freeUser();
    const [first, second] = await Promise.all([
        codeOf(context),
        codeOf(context),
    ]);

    expect(parseRecoveryCode(first)).toBe(second);
    expect(await codeOf(await freeUser())).not.toBe(first);
});

test("a restored code is used from then on, unless one is already stored", async () => {
    const newPhone = await freeUser();
    await adoptRecoveryCode(newPhone, OLD_PHONES_CODE);
    expect(await codeOf(newPhone)).toBe(OLD_PHONES_CODE);

    const phoneInUse = await freeUser();
    const ownCode = await storeCode(phoneInUse);
    await adoptRecoveryCode(phoneInUse, OLD_PHONES_CODE);
    expect(await codeOf(phoneInUse)).toBe(ownCode);
});
