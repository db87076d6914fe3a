import { deflateRawSync, inflateRawSync } from "node:zlib";
import { toUtf8 } from "@/domain/archive/bytes";
import { NEWER_FILE_MESSAGE } from "@/domain/archive/format";
import {
    A_RECOVERY_CODE as CODE,
    jsonInBackup,
    sealBackup,
} from "@/test/builders/backup";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import {
    BLOCK_BYTES,
    checkBackup,
    isBackup,
    openBackup,
    WrongRecoveryCode,
} from "./backupEnvelope";
import { MAX_BACKUP_BYTES } from "./backupSize";

const JSON_TEXT = '{"note":"A private note 🐸"}';
const VERSION_AT = 15;
const BLOCKS_AT = 59;

const seal = () => sealBackup(toUtf8(JSON_TEXT));
const textOf = bytes => Buffer.from(bytes).toString("latin1");

/** Takes a backup apart as the docs describe it. Each block still starts with its length. */
function partsOf(bytes) {
    const file = Buffer.from(bytes);
    const parts = [file.subarray(0, BLOCKS_AT)];
    for (let at = BLOCKS_AT; at < file.length; at += parts.at(-1).length)
        parts.push(file.subarray(at, at + 4 + file.readUInt32BE(at)));
    return parts;
}

test("a backup shows nothing of what it holds, and opens with its code", async () => {
    const file = await seal();

    expect(Buffer.from(file).includes("private")).toBe(false);
    expect(file).not.toEqual(await seal());
    expect(Buffer.from(await jsonInBackup(file)).toString()).toBe(JSON_TEXT);
});

test("a backup is known by its first bytes", async () => {
    expect(isBackup(await seal())).toBe(true);
    expect(isBackup(toUtf8(JSON_TEXT))).toBe(false);
    expect(isBackup(new Uint8Array())).toBe(false);
});

test("a block is compressed, and zlib reads it", async () => {
    const json = Buffer.alloc(10_000, JSON_TEXT);
    const [, block] = partsOf(await sealBackup(json));
    const plain = await nodeCipher.open(block.subarray(4), CODE);

    expect(block.length).toBeLessThan(500);
    expect(inflateRawSync(plain.subarray(16))).toEqual(json);
});

test.each([-1, 0, 1])(
    "any stretch of two blocks and %d bytes can be read",
    async extra => {
        const json = Buffer.alloc(2 * BLOCK_BYTES + extra, JSON_TEXT);
        const opened = await openBackup(
            await sealBackup(json),
            CODE,
            nodeCipher
        );

        expect(opened.length).toBe(json.length);
        for (const span of [
            [0, json.length],
            [BLOCK_BYTES - 3, BLOCK_BYTES + 3],
            [5, BLOCK_BYTES],
            [9, 9],
        ])
            expect(textOf(await opened.read(...span))).toBe(
                textOf(json.subarray(...span))
            );
    }
);

test("a wrong code is told apart from a damaged file", async () => {
    const file = await seal();
    await expect(jsonInBackup(file, CODE.replace("A", "B"))).rejects.toThrow(
        WrongRecoveryCode
    );

    for (const length of [-1, 30, BLOCKS_AT + 2])
        await expect(jsonInBackup(file.slice(0, length))).rejects.toThrow(
            "damaged"
        );
    file[file.length - 20] ^= 1;
    await expect(jsonInBackup(file)).rejects.toThrow("damaged");
});

test("no block can be dropped, moved or taken from another backup", async () => {
    const json = Buffer.alloc(2 * BLOCK_BYTES + 10, JSON_TEXT);
    const [start, first, second, last] = partsOf(await sealBackup(json));
    const [, , foreign] = partsOf(await sealBackup(json));

    for (const blocks of [
        [first, second],
        [first, last],
        [second, first, last],
        [first, foreign, last],
    ])
        await expect(
            jsonInBackup(Buffer.concat([start, ...blocks]))
        ).rejects.toThrow("damaged");
});

test("a newer envelope asks for an update", async () => {
    const file = await seal();
    file[VERSION_AT] += 1;
    expect(() => checkBackup(file)).toThrow(NEWER_FILE_MESSAGE);
});

test("a backup that would unpack past the limit is refused without its code", async () => {
    const [start, block] = partsOf(await seal());
    const withBlocks = count =>
        Buffer.concat([start, ...Array(count).fill(block)]);
    const most = MAX_BACKUP_BYTES / BLOCK_BYTES;

    expect(() => checkBackup(withBlocks(most))).not.toThrow();
    expect(() => checkBackup(withBlocks(most + 1))).toThrow("300 MB");
});

test("a block that unpacks to more than a block holds is refused", async () => {
    const [start] = partsOf(await seal());
    const packed = deflateRawSync(Buffer.alloc(BLOCK_BYTES + 1));
    const sealed = await nodeCipher.seal(
        Buffer.concat([start.subarray(-16), packed]),
        CODE
    );
    const length = Buffer.alloc(4);
    length.writeUInt32BE(sealed.length);

    await expect(
        jsonInBackup(Buffer.concat([start, length, sealed]))
    ).rejects.toThrow("damaged");
});
