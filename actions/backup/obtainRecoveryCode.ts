import type { Context } from "@/actions/context";
import {
    nextRecoveryCode,
    recoveryCode,
} from "@/database/repositories/backupState";
import {
    RECOVERY_CODE_LENGTH,
    recoveryCodeFrom,
} from "@/domain/backup/recoveryCode";
import type { Cipher } from "@/services/cipher/cipher";

const makeCode = async (cipher: Cipher) =>
    recoveryCodeFrom(await cipher.randomBytes(RECOVERY_CODE_LENGTH));

/**
 * The user's code, made the first time it is asked for. It is stored before it
 * is shown, so someone who leaves the app to write it down finds the same code.
 */
export function obtainRecoveryCode({ db, cipher }: Context<"cipher">) {
    return db.transaction(async tx => {
        const existing = await recoveryCode.read(tx);
        if (existing) return existing;
        const fresh = {
            code: await makeCode(cipher),
            isStoredElsewhere: false,
        };
        await recoveryCode.write(tx, fresh);
        return fresh;
    });
}

/**
 * Like `obtainRecoveryCode`, for a replacement code. The present code stays in use
 * until the new one is confirmed.
 */
export function obtainNextRecoveryCode({ db, cipher }: Context<"cipher">) {
    return db.transaction(async tx => {
        const code =
            (await nextRecoveryCode.read(tx)) ?? (await makeCode(cipher));
        await nextRecoveryCode.write(tx, code);
        return code;
    });
}
