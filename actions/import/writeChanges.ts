import type { Queries } from "@/database/database";
import {
    deleteByKeys,
    insertRecords,
    replaceRecords,
} from "@/database/repositories/importedRecords";
import { keyOf } from "@/domain/entities/entities";
import type { ImportedName } from "@/domain/import/importedEntities";
import { countAdded, type ImportPlan } from "@/domain/import/merge/changes";
import { inSteps, stepThrough } from "@/domain/work/inSteps";
import { type Progress, stageOf } from "@/domain/work/progress";

/** Makes one kind of record as it is after the import, or as it was before. */
export async function writeChanges<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    changes: ImportPlan[Name],
    side: "before" | "after",
    progress: Progress
) {
    const { added, addedPages = [], replaced } = changes;
    const share = countAdded(changes) / (countAdded(changes) + replaced.length);
    const adding = stageOf(progress, 0, share);
    await inSteps(added, adding, records =>
        side === "after"
            ? insertRecords(tx, name, records)
            : deleteByKeys(
                  tx,
                  name,
                  records.map(each => keyOf(name, each))
              )
    );
    await stepThrough(addedPages, adding, async page =>
        side === "after"
            ? insertRecords(tx, "Message", await page.read())
            : deleteByKeys(tx, "Message", page.ids)
    );
    await inSteps(replaced, stageOf(progress, share, 1), pairs =>
        replaceRecords(
            tx,
            name,
            pairs.map(pair => pair[side])
        )
    );
}
