import type { Context } from "@/actions/context";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import type { Queries } from "@/database/database";
import { recoveryCode } from "@/database/repositories/backupState";
import { deleteCelebration } from "@/database/repositories/celebrations";
import { listScoredCheckIns } from "@/database/repositories/insights";
import { IMPORTED_NAMES } from "@/domain/import/importedEntities";
import { type ImportPlan, stagesOfPlan } from "@/domain/import/merge/changes";
import { noProgress } from "@/domain/work/progress";
import type { ImportReceipt } from "./runImport";
import { writeChanges } from "./writeChanges";

/** Messages must go before the conversations that they refer to. */
const CHILDREN_FIRST = [...IMPORTED_NAMES].reverse();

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
            await writeChanges(tx, name, toUndo[name], "before", stage);
        }
        if (celebration) await deleteCelebration(tx, celebration);
        if (adoptedCode) await recoveryCode.clear(tx);
        await refreshWeeklyReports({ db: tx, clock });
    });
}
