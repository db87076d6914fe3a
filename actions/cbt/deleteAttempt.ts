import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    deleteProgress,
    hasAttempts,
    listProgress,
    putProgress,
} from "@/database/repositories/cbtProgress";
import {
    holdsSafetyAnswers,
    withoutSafetyAnswers,
} from "@/domain/cbt/sleep/safetyAnswers";
import { SLEEP_PROGRAMME_ID } from "@/domain/cbt/sleep/sleepPlan";
import { standingIdOf } from "@/domain/cbt/standing";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { changeSleepFacts } from "./sleepFacts";

/** Takes the safety answers out of the standing answers and out of every attempt. */
async function removeSafetyAnswers(tx: Queries, now: Date) {
    for (const record of await listProgress(tx, SLEEP_PROGRAMME_ID)) {
        if (!holdsSafetyAnswers(record.answers)) continue;
        await putProgress(tx, {
            ...record,
            answers: withoutSafetyAnswers(record.answers),
            updatedAt: now.toISOString(),
        });
    }
}

/**
 * Deletes the ticked health conditions and warning signs, which also ends any sleep
 * window.
 */
export function deleteSafetyAnswers({ db, clock }: Context<"clock">) {
    const now = clock.now();
    return db.transaction(tx =>
        changeSleepFacts(tx, now, () => removeSafetyAnswers(tx, now))
    );
}

/**
 * The programme's other attempts depend on its safety answers. So those are deleted
 * only with the last attempt, or when the user asks for that.
 */
export function deleteAttempt(
    { db, clock }: Context<"clock">,
    { id, programId }: Pick<CbtProgress, "id" | "programId">,
    { withSafetyAnswers = false } = {}
): Promise<void> {
    const now = clock.now();
    return db.transaction(tx =>
        changeSleepFacts(tx, now, async () => {
            await deleteProgress(tx, id);
            if (withSafetyAnswers) await removeSafetyAnswers(tx, now);
            const hasOthers = await hasAttempts(tx, programId);
            if (!hasOthers) await deleteProgress(tx, standingIdOf(programId));
        })
    );
}
