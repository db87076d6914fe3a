import type { Context } from "@/actions/context";
import { recoveryCode } from "@/database/repositories/backupState";
import {
    RECOVERY_CODE_LENGTH,
    recoveryCodeFrom,
} from "@/domain/backup/recoveryCode";

/**
 * The journal's code, made the first time it is asked for. It is kept before
 * it is shown, so a code that was written down is never replaced.
 */
export function obtainRecoveryCode({ db, cipher }: Context<"cipher">) {
    return db.transaction(async tx => {
        const existing = await recoveryCode.read(tx);
        if (existing) return existing;
        const random = await cipher.randomBytes(RECOVERY_CODE_LENGTH);
        const fresh = {
            code: recoveryCodeFrom(random),
            isStoredElsewhere: false,
        };
        await recoveryCode.write(tx, fresh);
        return fresh;
    });
}
