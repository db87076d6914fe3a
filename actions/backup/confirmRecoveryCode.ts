import type { Context } from "@/actions/context";
import {
    nextRecoveryCode,
    recoveryCode,
} from "@/database/repositories/backupState";
import { syncSpareKey } from "./syncSpareKey";

/**
 * Makes this the recovery code, in place of any earlier one, once the user has
 * typed it back. It then opens the spare key and every later backup.
 */
export async function confirmRecoveryCode(
    context: Context<"databaseFile">,
    code: string
): Promise<void> {
    try {
        await context.db.transaction(async tx => {
            await recoveryCode.write(tx, { code, isStoredElsewhere: true });
            await nextRecoveryCode.clear(tx);
            await context.databaseFile.keepSpareKey(code);
        });
    } catch (error) {
        // The earlier code is still the one in use, so it must still open the spare
        // key.
        await syncSpareKey(context).catch(() => {});
        throw error;
    }
}
