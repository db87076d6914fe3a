// A backup is a signature, a version byte, the sealed signature, and then the
// JSON in blocks that are compressed and sealed one by one. So neither making
// nor restoring it needs all the JSON in memory. docs/data-formats.md has the bytes.
import { deflateSync, Inflate } from "fflate";
import {
    type ByteSink,
    type ByteSource,
    joinBytes,
    sourceOf,
    toUtf8,
} from "@/domain/archive/bytes";
import { NEWER_FILE_MESSAGE } from "@/domain/archive/format";
import { Refusal } from "@/domain/errors/Refusal";
import { MAX_BACKUP_BYTES, MAX_BACKUP_MB } from "./backupSize";

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** AES-256-GCM under the SHA-256 of a code. Sealed is nonce, ciphertext, tag. */
export interface Sealer {
    seal(plain: Uint8Array, code: string): Promise<Uint8Array>;
    /** Null when the code is wrong or the bytes have changed. */
    open(sealed: Uint8Array, code: string): Promise<Uint8Array | null>;
}

const SIGNATURE = toUtf8("MOONPOND-BACKUP");
export const SIGNATURE_BYTES = SIGNATURE.length;

/** Version 1 held the JSON as one sealed part, not compressed. */
const ENVELOPE_VERSION = 2;
const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;
const CHECK_START = SIGNATURE_BYTES + 1;
const BODY_START = CHECK_START + SIGNATURE_BYTES + SEAL_BYTES;

/** Every block holds this much JSON, except the last, which always holds less. */
export const BLOCK_BYTES = 250_000;
/** Each block follows its sealed length, which takes this many bytes. */
const LENGTH_BYTES = 4;
/** Deflate expands at most about a thousandfold, so this bounds what a hostile block can unpack to. */
const PACKED_BYTES_PER_STEP = 16_384;

const DAMAGED =
    "This backup is damaged or incomplete. Try another copy of the file.";

export class WrongRecoveryCode extends Refusal {
    constructor() {
        super("That code doesn't open this backup. Check it and try again.");
    }
}

export class BackupTooLarge extends Refusal {
    constructor() {
        super(
            `This backup holds more than the ${MAX_BACKUP_MB} MB that Moonpond can restore.`
        );
    }
}

function startsWith(bytes: Uint8Array, start: Uint8Array): boolean {
    for (let index = 0; index < start.length; index++)
        if (bytes[index] !== start[index]) return false;
    return true;
}

export function isBackup(file: Uint8Array): boolean {
    return startsWith(file, SIGNATURE);
}

/** A block repeats the tag of the sealed part before it, so none can be moved, dropped or taken from another backup. */
type Block = { sealed: Uint8Array; tagBefore: Uint8Array };

const tagOf = (sealed: Uint8Array) => sealed.subarray(-TAG_BYTES);

function unpack(packed: Uint8Array): Uint8Array {
    const json = new Uint8Array(BLOCK_BYTES);
    let length = 0;
    const inflate = new Inflate(piece => {
        // This throws as soon as the block holds more than it may.
        json.set(piece, length);
        length += piece.length;
    });
    try {
        for (let at = 0; at < packed.length; at += PACKED_BYTES_PER_STEP) {
            const end = at + PACKED_BYTES_PER_STEP;
            inflate.push(packed.subarray(at, end), end >= packed.length);
        }
    } catch {
        throw new Refusal(DAMAGED);
    }
    return json.subarray(0, length);
}

async function openBlock(block: Block, code: string, sealer: Sealer) {
    const plain = await sealer.open(block.sealed, code);
    if (!plain || !startsWith(plain, block.tagBefore))
        throw new Refusal(DAMAGED);
    return unpack(plain.subarray(TAG_BYTES));
}

/** A sink that takes JSON, and whose file is a backup. */
export async function createBackupSink(
    code: string,
    sealer: Sealer
): Promise<ByteSink> {
    // A restore decrypts this part first, to tell a wrong code from a damaged file.
    let sealed = await sealer.seal(SIGNATURE, code);
    const parts = [SIGNATURE, Uint8Array.of(ENVELOPE_VERSION), sealed];
    let waiting: Uint8Array = new Uint8Array();

    async function addBlock(json: Uint8Array) {
        const tagBefore = tagOf(sealed);
        const packed = deflateSync(json, { level: 1 });
        sealed = await sealer.seal(joinBytes([tagBefore, packed]), code);

        // Each block is checked now, because by the time it is restored the records
        // may be gone.
        const reopened = await openBlock(
            { sealed, tagBefore },
            code,
            sealer
        ).catch(() => null);
        if (reopened?.length !== json.length || !startsWith(reopened, json))
            throw new Error("The new backup does not open");

        const length = new Uint8Array(LENGTH_BYTES);
        new DataView(length.buffer).setUint32(0, sealed.length);
        parts.push(length, sealed);
    }

    return {
        async write(json) {
            waiting = joinBytes([waiting, json]);
            while (waiting.length >= BLOCK_BYTES) {
                await addBlock(waiting.subarray(0, BLOCK_BYTES));
                waiting = waiting.subarray(BLOCK_BYTES);
            }
        },
        async close() {
            await addBlock(waiting);
            const file = joinBytes(parts.splice(0));
            checkBackup(file);
            return file;
        },
    };
}

function listBlocks(file: Uint8Array): Block[] {
    const view = new DataView(file.buffer, file.byteOffset, file.length);
    const blocks: Block[] = [];
    let at = BODY_START;
    while (at < file.length) {
        if (blocks.length * BLOCK_BYTES >= MAX_BACKUP_BYTES)
            throw new BackupTooLarge();
        const start = at + LENGTH_BYTES;
        const end = start > file.length ? start : start + view.getUint32(at);
        if (end > file.length || end - start <= SEAL_BYTES)
            throw new Refusal(DAMAGED);
        blocks.push({
            sealed: file.subarray(start, end),
            tagBefore: tagOf(file.subarray(0, at)),
        });
        at = end;
    }
    return blocks;
}

/** Refuses a backup that no code could open, so that none need be asked for. */
export function checkBackup(file: Uint8Array): void {
    const version = file[SIGNATURE_BYTES] ?? 0;
    if (version > ENVELOPE_VERSION) throw new Refusal(NEWER_FILE_MESSAGE);
    if (version < 1 || file.length <= BODY_START + SEAL_BYTES)
        throw new Refusal(DAMAGED);
    if (version > 1) listBlocks(file);
}

async function openBlocks(
    blocks: readonly Block[],
    code: string,
    sealer: Sealer
): Promise<ByteSource> {
    const lastIndex = blocks.length - 1;
    let latest: { index: number; json: Uint8Array } | undefined;

    async function jsonAt(index: number) {
        if (latest?.index === index) return latest.json;
        const json = await openBlock(blocks[index] as Block, code, sealer);
        const isFull = json.length === BLOCK_BYTES;
        if (index === lastIndex ? isFull : !isFull) throw new Refusal(DAMAGED);
        latest = { index, json };
        return json;
    }

    return {
        length: lastIndex * BLOCK_BYTES + (await jsonAt(lastIndex)).length,
        async read(start, end) {
            const pieces: Uint8Array[] = [];
            const firstIndex = Math.floor(start / BLOCK_BYTES);
            for (let index = firstIndex; index * BLOCK_BYTES < end; index++) {
                const offset = index * BLOCK_BYTES;
                const json = await jsonAt(index);
                pieces.push(
                    json.subarray(Math.max(start - offset, 0), end - offset)
                );
            }
            return joinBytes(pieces);
        },
    };
}

/** The JSON inside a backup. A damaged block is refused when it is first read. */
export async function openBackup(
    file: Uint8Array,
    code: string,
    sealer: Sealer
): Promise<ByteSource> {
    checkBackup(file);
    if (!(await sealer.open(file.subarray(CHECK_START, BODY_START), code)))
        throw new WrongRecoveryCode();
    if (file[SIGNATURE_BYTES] !== 1)
        return openBlocks(listBlocks(file), code, sealer);

    const json = await sealer.open(file.subarray(BODY_START), code);
    if (!json) throw new Refusal(DAMAGED);
    return sourceOf(json);
}
