import type { Context } from "@/actions/context";
import {
    deleteProgress,
    hasAttempts,
} from "@/database/repositories/cbtProgress";
import { standingIdOf } from "@/domain/cbt/standing";
import type { CbtProgress } from "@/domain/entities/cbtProgress";

/** The programme's standing answers guard its other attempts, so they go only with the last. */
export function deleteAttempt(
    { db }: Context,
    { id, programId }: Pick<CbtProgress, "id" | "programId">
): Promise<void> {
    return db.transaction(async tx => {
        await deleteProgress(tx, id);
        const hasOthers = await hasAttempts(tx, programId);
        if (!hasOthers) await deleteProgress(tx, standingIdOf(programId));
    });
}
