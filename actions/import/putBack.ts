import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { listAmounts } from "@/database/repositories/amounts";
import { listCheckInDrafts } from "@/database/repositories/checkInDrafts";
import {
    deleteByKeys,
    readByKeys,
    replaceRecords,
} from "@/database/repositories/importedRecords";
import { type Entities, keyOf } from "@/domain/entities/entities";
import {
    IMPORTED_NAMES,
    type ImportedName,
    stagesBySize,
} from "@/domain/import/importedEntities";
import { type StoredIds, withStoredIds } from "@/domain/import/merge/storedIds";
import {
    lastEditOf,
    type Trace,
    type Traces,
} from "@/domain/import/pastImport";
import { inSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";

/** A record must go before those that it refers to. */
const CHILDREN_FIRST = [...IMPORTED_NAMES].reverse();

/** An earlier value may name a tag that has since been merged, or an amount that is gone. */
async function readCurrentIds(tx: Queries): Promise<StoredIds> {
    const tags = await listTags(tx);
    const tagIds = new Map<string, string>();
    for (const { id, mergedTags } of tags)
        for (const gone in mergedTags) tagIds.set(gone, id);
    for (const { id } of tags) tagIds.set(id, id);
    const amounts = await listAmounts(tx);
    return new Map([
        ["ActivityTag", tagIds],
        ["Amount", new Map(amounts.map(({ id }) => [id, id]))],
    ]);
}

/**
 * Deletes what an import added and restores what it changed. A record that has been
 * edited since, or has unsaved changes, is left alone. Returns how many check-ins
 * were left alone.
 */
export async function putBack(
    tx: Queries,
    traces: Traces,
    progress: Progress
): Promise<number> {
    const currentIds = await readCurrentIds(tx);
    const drafted = new Set((await listCheckInDrafts(tx)).map(({ id }) => id));
    let editedCheckIns = 0;

    async function putBackPage<Name extends ImportedName>(
        name: Name,
        page: readonly Trace[]
    ) {
        const byKey = new Map(page.map(trace => [trace.key, trace]));
        const added: string[] = [];
        const restored: Entities[Name][] = [];
        for (const record of await readByKeys(tx, name, [...byKey.keys()])) {
            const key = keyOf(name, record);
            const { updatedAt, before } = byKey.get(key) ?? {};
            if (lastEditOf(record) !== updatedAt || drafted.has(key)) {
                if (name === "MoodEntry") editedCheckIns += 1;
            } else if (before) {
                const earlier: Entities[Name] = { ...record, ...before };
                restored.push(withStoredIds(name, earlier, currentIds));
            } else added.push(key);
        }
        await deleteByKeys(tx, name, added);
        await replaceRecords(tx, name, restored);
    }

    const sizeOf = (name: ImportedName) => traces[name]?.length ?? 0;
    for (const [name, stage] of stagesBySize(progress, sizeOf, CHILDREN_FIRST))
        await inSteps(traces[name] ?? [], stage, page =>
            putBackPage(name, page)
        );
    return editedCheckIns;
}
