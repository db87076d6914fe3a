import { webcrypto } from "node:crypto";
import { joinBytes, toUtf8 } from "@/domain/archive/bytes";
import { NONCE_BYTES } from "@/domain/backup/backupEnvelope";
import type { Cipher } from "@/services/cipher/cipher";

const { subtle } = webcrypto;
const name = "AES-GCM";

async function keyFor(code: string) {
    const hash = await subtle.digest("SHA-256", toUtf8(code));
    return subtle.importKey("raw", hash, name, false, ["encrypt", "decrypt"]);
}

/** Real AES-GCM for Node, where expo-crypto does not run. */
export const nodeCipher: Cipher = {
    randomBytes: async count =>
        webcrypto.getRandomValues(new Uint8Array(count)),
    async seal(plain, code) {
        const iv = await nodeCipher.randomBytes(NONCE_BYTES);
        const body = await subtle.encrypt(
            { name, iv },
            await keyFor(code),
            plain
        );
        return joinBytes([iv, new Uint8Array(body)]);
    },
    async open(sealed, code) {
        const iv = sealed.subarray(0, NONCE_BYTES);
        return subtle
            .decrypt(
                { name, iv },
                await keyFor(code),
                sealed.subarray(NONCE_BYTES)
            )
            .then(
                plain => new Uint8Array(plain),
                () => null
            );
    },
};
