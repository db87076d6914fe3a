import type { Queries } from "@/database/database";
import { listRowIds, readRows } from "@/database/repositories/recordPages";
import { ENTITIES, type Records } from "@/domain/entities/entities";
import { EVERYTHING } from "@/domain/export/scope";
import {
    IMPORTED_NAMES,
    type ImportedName,
    noRecords,
    stagesBySize,
} from "@/domain/import/importedEntities";
import type { Incoming } from "@/domain/import/incoming";
import type { ImportPlan } from "@/domain/import/merge/changes";
import { planImport } from "@/domain/import/merge/planImport";
import { type ImportSummary, summarise } from "@/domain/import/summary";
import { inSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";

export type Comparison = { plan: ImportPlan; summary: ImportSummary };

/** The stored records, of the kinds that the file could touch. */
async function readStoredFor(
    tx: Queries,
    { records }: Incoming,
    progress: Progress
): Promise<Records> {
    const rowIds = new Map<ImportedName, number[]>();
    for (const name of IMPORTED_NAMES) {
        const { sameWhen, parent } = ENTITIES[name];
        const isNeeded = sameWhen || records[parent?.to ?? name].length > 0;
        if (isNeeded) rowIds.set(name, await listRowIds(tx, name, EVERYTHING));
    }
    const idsOf = (name: ImportedName) => rowIds.get(name) ?? [];

    const stored = noRecords();
    const read = <Name extends ImportedName>(name: Name, stage: Progress) =>
        inSteps(idsOf(name), stage, async ids =>
            stored[name].push(...(await readRows(tx, name, ids)))
        );
    for (const [name, stage] of stagesBySize(progress, of => idsOf(of).length))
        await read(name, stage);
    return stored;
}

export async function compareWithStored(
    tx: Queries,
    incoming: Incoming,
    progress: Progress
): Promise<Comparison> {
    const stored = await readStoredFor(tx, incoming, progress);
    const plan = planImport(stored, incoming);
    return {
        plan,
        summary: summarise(plan, stored.ActivityTag, incoming.skipped),
    };
}
