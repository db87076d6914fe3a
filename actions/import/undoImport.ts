import type { Context } from "@/actions/context";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import { recoveryCode } from "@/database/repositories/backupState";
import { deleteCelebration } from "@/database/repositories/celebrations";
import { IMPORTED_NAMES } from "@/domain/import/importedEntities";
import { stagesOfPlan } from "@/domain/import/merge/changes";
import { noProgress } from "@/domain/work/progress";
import type { ImportReceipt } from "./runImport";
import { writeChanges } from "./writeChanges";

/** Messages must go before the conversations that they refer to. */
const CHILDREN_FIRST = [...IMPORTED_NAMES].reverse();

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
        ))
            await writeChanges(tx, name, plan[name], "before", stage);
        if (celebration) await deleteCelebration(tx, celebration);
        if (adoptedCode) await recoveryCode.clear(tx);
        await refreshWeeklyReports({ db: tx, clock });
    });
}
