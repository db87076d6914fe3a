import {
    aesDecryptAsync,
    aesEncryptAsync,
    AESEncryptionKey,
    AESSealedData,
    CryptoDigestAlgorithm,
    digestStringAsync,
    getRandomBytesAsync,
} from "expo-crypto";
import { NONCE_BYTES, TAG_BYTES } from "@/domain/backup/backupEnvelope";
import type { Cipher } from "./cipher";

/** A code is random and long, so a slow password hash would add nothing. */
async function keyFor(code: string) {
    const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, code);
    return AESEncryptionKey.import(hash, "hex");
}

export const expoCipher: Cipher = {
    randomBytes: count => getRandomBytesAsync(count),
    async seal(plain, code) {
        const sealed = await aesEncryptAsync(plain, await keyFor(code));
        return sealed.combined();
    },
    async open(sealed, code) {
        const key = await keyFor(code);
        // Android returns its whole output buffer, which may be longer.
        const length = sealed.length - NONCE_BYTES - TAG_BYTES;
        return aesDecryptAsync(AESSealedData.fromCombined(sealed), key).then(
            plain => plain.subarray(0, length),
            () => null
        );
    },
};
