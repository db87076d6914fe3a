import { toUtf8 } from "@/domain/archive/bytes";
import { MAX_FILE_BYTES, NEWER_FILE_MESSAGE } from "@/domain/archive/format";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import {
    isBackup,
    openBackup,
    sealBackup,
    WrongRecoveryCode,
} from "./backupEnvelope";

const CODE = "01ABCDEFGHJKMNPQRSTVWXYZ";
const JSON_TEXT = '{"note":"A private note 🐸"}';
const VERSION_AT = 15;

const seal = (json = toUtf8(JSON_TEXT)) => sealBackup(json, CODE, nodeCipher);
const open = (file, code = CODE) => openBackup(file, code, nodeCipher);

test("a backup shows nothing of what it holds, and opens with its code", async () => {
    const file = await seal();

    expect(Buffer.from(file).includes("private")).toBe(false);
    expect(file).not.toEqual(await seal());
    expect(Buffer.from(await open(file)).toString()).toBe(JSON_TEXT);
});

test("a backup is known by its first bytes", async () => {
    expect(isBackup(await seal())).toBe(true);
    expect(isBackup(toUtf8(JSON_TEXT))).toBe(false);
    expect(isBackup(new Uint8Array())).toBe(false);
});

test("a wrong code is told apart from a damaged file", async () => {
    const file = await seal();
    await expect(open(file, CODE.replace("A", "B"))).rejects.toThrow(
        WrongRecoveryCode
    );

    await expect(open(file.slice(0, -1))).rejects.toThrow("damaged");
    await expect(open(file.slice(0, 30))).rejects.toThrow("damaged");
    file[file.length - 20] ^= 1;
    await expect(open(file)).rejects.toThrow("damaged");
});

test("a newer envelope asks for an update", async () => {
    const file = await seal();
    file[VERSION_AT] += 1;
    await expect(open(file)).rejects.toThrow(NEWER_FILE_MESSAGE);
});

test("the largest backup is exactly the largest file that is read", async () => {
    const room = MAX_FILE_BYTES - (await seal(new Uint8Array(1))).length + 1;

    expect((await seal(new Uint8Array(room))).length).toBe(MAX_FILE_BYTES);
    await expect(seal(new Uint8Array(room + 1))).rejects.toThrow("100 MB");
});
