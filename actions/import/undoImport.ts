import type { Queries } from "../../database/database";
import { recoveryCode } from "../../database/repositories/backupState";
import { deleteCelebration } from "../../database/repositories/celebrations";
import {
    deleteRecords,
    replaceRecords,
} from "../../database/repositories/importedRecords";
import { listScoredCheckIns } from "../../database/repositories/insights";
import {
    IMPORTED_NAMES,
    type ImportedName,
} from "../../domain/import/importedEntities";
import {
    type ImportPlan,
    stagesOfChanges,
    stagesOfPlan,
} from "../../domain/import/merge/changes";
import { inSteps } from "../../domain/work/inSteps";
import { noProgress, type Progress } from "../../domain/work/progress";
import type { Context } from "../context";
import { refreshWeeklyReports } from "../reports/refreshWeeklyReports";
import type { ImportReceipt } from "./runImport";

/** Messages must go before the conversations that they refer to. */
const CHILDREN_FIRST = [...IMPORTED_NAMES].reverse();

async function revert<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    changes: ImportPlan[Name],
    progress: Progress
) {
    const { ofAdded, ofReplaced } = stagesOfChanges(progress, changes);
    await inSteps(changes.added, ofAdded, records =>
        deleteRecords(tx, name, records)
    );
    await inSteps(changes.replaced, ofReplaced, pairs =>
        replaceRecords(
            tx,
            name,
            pairs.map(pair => pair.before)
        )
    );
}

/** A check-in made since the import may have taken one of its tags. */
async function sparingUsedTags(
    tx: Queries,
    plan: ImportPlan
): Promise<ImportPlan> {
    if (plan.ActivityTag.added.length === 0) return plan;
    const used = new Set(
        (await listScoredCheckIns(tx)).flatMap(({ tagIds }) => tagIds)
    );
    const added = plan.ActivityTag.added.filter(({ id }) => !used.has(id));
    return { ...plan, ActivityTag: { ...plan.ActivityTag, added } };
}

/** For straight after the import. */
export function undoImport(
    { db, clock }: Context<"clock">,
    { plan, celebration, adoptedCode }: ImportReceipt,
    progress = noProgress
): Promise<void> {
    return db.transaction(async tx => {
        for (const [name, stage] of stagesOfPlan(
            progress,
            plan,
            CHILDREN_FIRST
        )) {
            const toUndo =
                name === "ActivityTag" ? await sparingUsedTags(tx, plan) : plan;
            await revert(tx, name, toUndo[name], stage);
        }
        if (celebration) await deleteCelebration(tx, celebration);
        if (adoptedCode) await recoveryCode.clear(tx);
        await refreshWeeklyReports({ db: tx, clock });
    });
}
