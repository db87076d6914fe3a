import type { Queries } from "../../database/database";
import { recoveryCode } from "../../database/repositories/backupState";

/** After a restore, later backups use the code that the user already keeps. */
export async function adoptRecoveryCode(
    { db }: { db: Queries },
    code: string
): Promise<void> {
    if ((await recoveryCode.read(db))?.isStoredElsewhere) return;
    await recoveryCode.write(db, { code, isStoredElsewhere: true });
}
