import type { Context } from "@/actions/context";
import { recoveryCode } from "@/database/repositories/backupState";

/** Makes the spare key match the code that the user has kept, or removes it if they have none. */
export async function syncSpareKey({
    db,
    databaseFile,
}: Context<"databaseFile">): Promise<void> {
    const stored = await recoveryCode.read(db);
    await databaseFile.keepSpareKey(
        stored?.isStoredElsewhere ? stored.code : null
    );
}
