import type { Queries } from "@/database/database";
import { recoveryCode } from "@/database/repositories/backupState";

/**
 * Makes this the recovery code for later backups. Call it once the user has shown
 * that they have the code, as by restoring with it. If a code is already confirmed,
 * that one stays and the result is false.
 */
export async function adoptRecoveryCode(
    { db }: { db: Queries },
    code: string
): Promise<boolean> {
    if ((await recoveryCode.read(db))?.isStoredElsewhere) return false;
    await recoveryCode.write(db, { code, isStoredElsewhere: true });
    return true;
}
