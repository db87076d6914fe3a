import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import type { Context } from "@/actions/context";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import { claimCelebration } from "@/actions/streak/claimCelebration";
import type { Queries } from "@/database/database";
import {
    insertRecords,
    replaceRecords,
} from "@/database/repositories/importedRecords";
import { insertPastImport } from "@/database/repositories/pastImports";
import { toLocalDate } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import {
    type ImportedName,
    stagesBySize,
} from "@/domain/import/importedEntities";
import { countAdded, type ImportPlan } from "@/domain/import/merge/changes";
import { outcomeOf, type Traces, tracesOf } from "@/domain/import/pastImport";
import type { Celebration } from "@/domain/streak/milestones";
import { inSteps, stepThrough } from "@/domain/work/inSteps";
import { noProgress, type Progress, stageOf } from "@/domain/work/progress";
import { compareWithStored, type Comparison } from "./compareWithStored";
import type { ImportPreview } from "./previewImport";
import { removeMergedBuiltIns } from "./removeMergedBuiltIns";

/** What was done, with all that it takes to undo it. */
export type ImportReceipt = Comparison & {
    id: string;
    traces: Traces;
    /**
     * True for an import from another app or a table, which the "Your data" screen
     * lists.
     */
    isListed: boolean;
    /** The milestone that was marked as celebrated without being shown. */
    celebration: Celebration | null;
    /** The file's recovery code became this phone's. */
    adoptedCode: boolean;
    /** The unused built-in tags that the file had merged into others. */
    removedTags: ActivityTag[];
};

async function writePlan(tx: Queries, plan: ImportPlan, progress: Progress) {
    const sizeOf = (name: ImportedName) =>
        countAdded(plan[name]) + plan[name].replaced.length;

    async function write<Name extends ImportedName>(
        name: Name,
        stage: Progress
    ) {
        const { added, addedPages = [], replaced } = plan[name];
        const share = 1 - replaced.length / sizeOf(name);
        const adding = stageOf(stage, 0, share);
        await inSteps(added, adding, page => insertRecords(tx, name, page));
        await stepThrough(addedPages, adding, async page =>
            insertRecords(tx, "Message", await page.read())
        );
        await inSteps(replaced, stageOf(stage, share, 1), pairs =>
            replaceRecords(
                tx,
                name,
                pairs.map(pair => pair.after)
            )
        );
    }

    for (const [name, stage] of stagesBySize(progress, sizeOf))
        await write(name, stage);
}

/**
 * All or nothing. It compares with the stored records again inside its
 * transaction, so running it twice adds nothing the second time.
 */
export function runImport(
    { db, clock, ids }: Context<"clock" | "ids">,
    {
        incoming,
        recoveryCode,
        app,
        fileName = "",
    }: ImportPreview & { fileName?: string },
    progress = noProgress
): Promise<ImportReceipt> {
    return db.transaction(async tx => {
        const { plan, summary } = await compareWithStored(
            tx,
            incoming,
            stageOf(progress, 0, 0.1)
        );
        await writePlan(tx, plan, stageOf(progress, 0.1, 0.9));
        const removedTags = await removeMergedBuiltIns(tx);

        const adoptedCode =
            recoveryCode !== undefined &&
            (await adoptRecoveryCode({ db: tx }, recoveryCode));
        await refreshWeeklyReports({ db: tx, clock });
        const now = clock.now();
        const celebration = await claimCelebration(tx, toLocalDate(now));

        const id = ids.next();
        const traces = tracesOf(plan);
        const isListed = app !== "Moonpond" && summary.changesAnything;
        if (isListed) {
            const importedAt = now.toISOString();
            const past = { id, importedAt, fileName, app, celebration };
            await insertPastImport(
                tx,
                { ...past, ...outcomeOf(plan, summary) },
                traces
            );
        }
        await progress(1);
        return {
            id,
            plan,
            summary,
            traces,
            isListed,
            celebration,
            adoptedCode,
            removedTags,
        };
    });
}
