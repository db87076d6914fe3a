import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import type { Context } from "@/actions/context";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import { claimCelebration } from "@/actions/streak/claimCelebration";
import { toLocalDate } from "@/domain/dates/localDate";
import { stagesOfPlan } from "@/domain/import/merge/changes";
import type { Celebration } from "@/domain/streak/milestones";
import { noProgress, stageOf } from "@/domain/work/progress";
import { compareWithStored, type Comparison } from "./compareWithStored";
import type { ImportPreview } from "./previewImport";
import { writeChanges } from "./writeChanges";

/** What was done, with all that it takes to undo it. */
export type ImportReceipt = Comparison & {
    /** The milestone that was marked as celebrated without being shown. */
    celebration: Celebration | null;
    /** The file's recovery code became this journal's. */
    adoptedCode: boolean;
};

/**
 * All or nothing. It matches against the journal again inside its transaction,
 * so running it twice adds nothing the second time.
 */
export function runImport(
    { db, clock }: Context<"clock">,
    { incoming, recoveryCode }: ImportPreview,
    progress = noProgress
): Promise<ImportReceipt> {
    return db.transaction(async tx => {
        const { plan, summary } = await compareWithStored(
            tx,
            incoming,
            stageOf(progress, 0, 0.1)
        );
        for (const [name, stage] of stagesOfPlan(
            stageOf(progress, 0.1, 0.9),
            plan
        ))
            await writeChanges(tx, name, plan[name], "after", stage);

        const adoptedCode =
            recoveryCode !== undefined &&
            (await adoptRecoveryCode({ db: tx }, recoveryCode));
        await refreshWeeklyReports({ db: tx, clock });
        const celebration = await claimCelebration(
            tx,
            toLocalDate(clock.now())
        );
        await progress(1);
        return { plan, summary, celebration, adoptedCode };
    });
}
