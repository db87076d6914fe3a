// A backup is: signature, version byte, the sealed signature, the sealed JSON.
import { type Bytes, joinBytes, toUtf8 } from "@/domain/archive/bytes";
import {
    MAX_FILE_BYTES,
    MAX_FILE_MB,
    NEWER_FILE_MESSAGE,
} from "@/domain/archive/format";
import { Refusal } from "@/domain/errors/Refusal";

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** AES-256-GCM under the SHA-256 of a code. Sealed is nonce, ciphertext, tag. */
export interface Sealer {
    seal(plain: Uint8Array, code: string): Promise<Uint8Array>;
    /** Null when the code is wrong or the bytes have changed. */
    open(sealed: Uint8Array, code: string): Promise<Uint8Array | null>;
}

const SIGNATURE = toUtf8("MOONPOND-BACKUP");
const ENVELOPE_VERSION = 1;
const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;
const CHECK_START = SIGNATURE.length + 1;
const BODY_START = CHECK_START + SIGNATURE.length + SEAL_BYTES;
const ENVELOPE_BYTES = BODY_START + SEAL_BYTES;

const DAMAGED =
    "This backup is damaged or incomplete. Try another copy of the file.";

export class WrongRecoveryCode extends Refusal {
    constructor() {
        super("That code doesn't open this backup. Check it and try again.");
    }
}

export function isBackup(file: Uint8Array): boolean {
    return SIGNATURE.every((byte, index) => file[index] === byte);
}

export async function sealBackup(
    json: Uint8Array,
    code: string,
    sealer: Sealer
): Promise<Bytes> {
    if (json.length + ENVELOPE_BYTES > MAX_FILE_BYTES) {
        throw new Refusal(
            `Your journal is over the ${MAX_FILE_MB} MB that a backup can hold. Deleting old conversations makes the most room.`
        );
    }
    const file = joinBytes([
        SIGNATURE,
        Uint8Array.of(ENVELOPE_VERSION),
        // Opening this first tells a wrong code from a damaged file.
        await sealer.seal(SIGNATURE, code),
        await sealer.seal(json, code),
    ]);
    // The next time that it is opened, the journal may be gone.
    await openBackup(file, code, sealer).catch(cause => {
        throw new Error("The new backup does not open", { cause });
    });
    return file;
}

/** Refuses a backup that no code could open, so that none need be asked for. */
export function checkBackup(file: Uint8Array): void {
    const version = file[SIGNATURE.length] ?? 0;
    if (version > ENVELOPE_VERSION) throw new Refusal(NEWER_FILE_MESSAGE);
    if (version < 1 || file.length <= ENVELOPE_BYTES)
        throw new Refusal(DAMAGED);
}

/** The JSON inside a backup. */
export async function openBackup(
    file: Uint8Array,
    code: string,
    sealer: Sealer
): Promise<Uint8Array> {
    checkBackup(file);
    if (!(await sealer.open(file.subarray(CHECK_START, BODY_START), code)))
        throw new WrongRecoveryCode();
    const json = await sealer.open(file.subarray(BODY_START), code);
    if (!json) throw new Refusal(DAMAGED);
    return json;
}
