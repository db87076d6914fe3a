// A spare key is a version byte, then the database's key sealed under the recovery code.
import { joinBytes, toUtf8 } from "@/domain/archive/bytes";
import { NONCE_BYTES, type Sealer, TAG_BYTES } from "./backupEnvelope";

/** A database key is this many random bytes, written in hexadecimal. */
export const DATABASE_KEY_BYTES = 32;

const VERSION = 1;
const FILE_BYTES = 1 + NONCE_BYTES + 2 * DATABASE_KEY_BYTES + TAG_BYTES;

/** False for a file that no code could open, so that none need be asked for. */
export function isSpareKey(file: Uint8Array | null): file is Uint8Array {
    return file?.length === FILE_BYTES && file[0] === VERSION;
}

export async function sealSpareKey(
    key: string,
    code: string,
    sealer: Sealer
): Promise<Uint8Array> {
    return joinBytes([
        Uint8Array.of(VERSION),
        await sealer.seal(toUtf8(key), code),
    ]);
}

/** The database's key, or null if this is no spare key or the code is wrong. */
export async function openSpareKey(
    file: Uint8Array | null,
    code: string,
    sealer: Sealer
): Promise<string | null> {
    if (!isSpareKey(file)) return null;
    const key = await sealer.open(file.subarray(1), code);
    return key && new TextDecoder().decode(key);
}
