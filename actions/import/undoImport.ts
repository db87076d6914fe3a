import type { Context } from "@/actions/context";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import type { Queries } from "@/database/database";
import { recoveryCode } from "@/database/repositories/backupState";
import { deleteCelebration } from "@/database/repositories/celebrations";
import {
    insertRecords,
    startTagsByFirstUse,
} from "@/database/repositories/importedRecords";
import {
    deletePastImport,
    importTraces,
    listPastImports,
} from "@/database/repositories/pastImports";
import { ENTITIES } from "@/domain/entities/entities";
import { IMPORTED_NAMES } from "@/domain/import/importedEntities";
import { handOver, type Traces } from "@/domain/import/pastImport";
import type { KeptCheckIns } from "@/domain/import/remarks";
import { noProgress } from "@/domain/work/progress";
import { putBack } from "./putBack";
import type { ImportReceipt } from "./runImport";

/** The receipt of the import that has just run, or a past import, whose traces are stored. */
type Undoable = Pick<ImportReceipt, "id" | "celebration"> &
    Partial<Pick<ImportReceipt, "traces" | "adoptedCode" | "removedTags">>;

/** Tags, groups and amounts, which the check-ins of several imports can share. */
const SHARED_NAMES = IMPORTED_NAMES.filter(name => ENTITIES[name].sameWhen);

/**
 * Hands a later import the traces of the records that it still needs, and returns
 * the other traces.
 */
async function leaveTo(tx: Queries, laterId: string, traces: Traces) {
    const later = (await importTraces(laterId).read(tx)) ?? {};
    const remaining = handOver(traces, later);
    // One that is still in use is not deleted now, so the later removal tries again.
    for (const name of SHARED_NAMES)
        later[name] = [
            ...(later[name] ?? []),
            ...(remaining[name] ?? []).filter(trace => !trace.before),
        ];
    await importTraces(laterId).write(tx, later);
    return remaining;
}

/** Undoes an import in one transaction, whether it has just run or is years old. */
export function undoImport(
    { db, clock }: Context<"clock">,
    { id, traces, celebration, adoptedCode, removedTags }: Undoable,
    progress = noProgress
): Promise<KeptCheckIns> {
    return db.transaction(async tx => {
        const all = traces ?? (await importTraces(id).read(tx)) ?? {};
        const ids = (await listPastImports(tx)).map(past => past.id);
        const laterIds = ids.includes(id) ? ids.slice(ids.indexOf(id) + 1) : [];
        let own = all;
        for (const laterId of laterIds) own = await leaveTo(tx, laterId, own);

        if (removedTags) await insertRecords(tx, "ActivityTag", removedTags);
        const edited = await putBack(tx, own, progress);
        // A later import may rely on the earlier start that this one gave a tag.
        if (laterIds.length > 0)
            await startTagsByFirstUse(
                tx,
                (own.ActivityTag ?? []).flatMap(({ key, before }) =>
                    before ? key : []
                )
            );
        await deletePastImport(tx, id);
        if (celebration) await deleteCelebration(tx, celebration);
        if (adoptedCode) await recoveryCode.clear(tx);
        await refreshWeeklyReports({ db: tx, clock });

        const checkInsIn = ({ MoodEntry = [] }: Traces) => MoodEntry.length;
        return { edited, inLaterImport: checkInsIn(all) - checkInsIn(own) };
    });
}
