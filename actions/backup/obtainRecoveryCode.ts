import type { Queries } from "../../database/database";
import { recoveryCode } from "../../database/repositories/backupState";
import {
    RECOVERY_CODE_LENGTH,
    recoveryCodeFrom,
} from "../../domain/archive/recoveryCode";
import type { Cipher } from "../../services/cipher/cipher";

/**
 * The journal's code, made the first time it is asked for. It is kept before
 * it is shown, so a code that was written down is never replaced.
 */
export function obtainRecoveryCode({
    db,
    cipher,
}: {
    db: Queries;
    cipher: Cipher;
}): Promise<string> {
    return db.transaction(async tx => {
        const existing = await recoveryCode.read(tx);
        if (existing) return existing.code;
        const code = recoveryCodeFrom(
            await cipher.randomBytes(RECOVERY_CODE_LENGTH)
        );
        await recoveryCode.write(tx, { code, isStoredElsewhere: false });
        return code;
    });
}
