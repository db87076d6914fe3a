import type { Queries } from "@/database/database";
import {
    deleteRecords,
    insertRecords,
    replaceRecords,
} from "@/database/repositories/importedRecords";
import type { ImportedName } from "@/domain/import/importedEntities";
import type { ImportPlan } from "@/domain/import/merge/changes";
import { inSteps } from "@/domain/work/inSteps";
import { type Progress, stageOf } from "@/domain/work/progress";

/** Makes one kind of record as it is after the import, or as it was before. */
export async function writeChanges<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    { added, replaced }: ImportPlan[Name],
    side: "before" | "after",
    progress: Progress
) {
    const writeAdded = side === "after" ? insertRecords : deleteRecords;
    const share = added.length / (added.length + replaced.length);
    await inSteps(added, stageOf(progress, 0, share), records =>
        writeAdded(tx, name, records)
    );
    await inSteps(replaced, stageOf(progress, share, 1), pairs =>
        replaceRecords(
            tx,
            name,
            pairs.map(pair => pair[side])
        )
    );
}
