import type { Queries } from "../../database/database";
import {
    insertRecords,
    replaceRecords,
} from "../../database/repositories/importedRecords";
import { toLocalDate } from "../../domain/dates/localDate";
import type { ImportedName } from "../../domain/import/importedEntities";
import {
    type ImportPlan,
    stagesOfChanges,
    stagesOfPlan,
} from "../../domain/import/merge/changes";
import type { Celebration } from "../../domain/streak/milestones";
import { inSteps } from "../../domain/work/inSteps";
import { noProgress, type Progress, stageOf } from "../../domain/work/progress";
import { adoptRecoveryCode } from "../backup/adoptRecoveryCode";
import type { Context } from "../context";
import { refreshWeeklyReports } from "../reports/refreshWeeklyReports";
import { claimCelebration } from "../streak/claimCelebration";
import { compareWithJournal, type Comparison } from "./compareWithJournal";
import type { ImportPreview } from "./previewImport";

/** What was done, with all that it takes to undo it. */
export type ImportReceipt = Comparison & {
    /** The milestone that was marked as celebrated without being shown. */
    celebration: Celebration | null;
    /** The file's recovery code became this journal's. */
    adoptedCode: boolean;
};

async function write<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    changes: ImportPlan[Name],
    progress: Progress
) {
    const { ofAdded, ofReplaced } = stagesOfChanges(progress, changes);
    await inSteps(changes.added, ofAdded, records =>
        insertRecords(tx, name, records)
    );
    await inSteps(changes.replaced, ofReplaced, pairs =>
        replaceRecords(
            tx,
            name,
            pairs.map(pair => pair.after)
        )
    );
}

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
        const { plan, summary } = await compareWithJournal(
            tx,
            incoming,
            stageOf(progress, 0, 0.1)
        );
        for (const [name, stage] of stagesOfPlan(
            stageOf(progress, 0.1, 0.9),
            plan
        ))
            await write(tx, name, plan[name], stage);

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
