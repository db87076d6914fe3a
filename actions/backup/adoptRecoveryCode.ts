import type { Queries } from "@/database/database";
import { recoveryCode } from "@/database/repositories/backupState";

/**
 * Locks later backups with a code that the user has shown they keep, by the
 * first backup's check or by restoring with it. An earlier such code stays,
 * and the answer is then false.
 */
export async function adoptRecoveryCode(
    { db }: { db: Queries },
    code: string
): Promise<boolean> {
    if ((await recoveryCode.read(db))?.isStoredElsewhere) return false;
    await recoveryCode.write(db, { code, isStoredElsewhere: true });
    return true;
}
