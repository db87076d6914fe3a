import type { Queries } from "@/database/database";
import { readByKeys } from "@/database/repositories/importedRecords";
import { listRowIds, readRows } from "@/database/repositories/recordPages";
import {
    ENTITIES,
    type Entities,
    keyOf,
    type Records,
} from "@/domain/entities/entities";
import { EVERYTHING } from "@/domain/export/scope";
import {
    IMPORTED_NAMES,
    type ImportedName,
    noRecords,
    stagesBySize,
} from "@/domain/import/importedEntities";
import type { Incoming } from "@/domain/import/incoming";
import type { ImportPlan } from "@/domain/import/merge/changes";
import { entryIdsOf } from "@/domain/import/merge/fitDrafts";
import { mergeCheckIns } from "@/domain/import/merge/mergeCheckIns";
import { planImport } from "@/domain/import/merge/planImport";
import { countMessages } from "@/domain/import/messagePage";
import { type ImportSummary, summarise } from "@/domain/import/summary";
import { sumOf } from "@/domain/lists/sumOf";
import { inSteps } from "@/domain/work/inSteps";
import { type Progress, stageOf } from "@/domain/work/progress";
import { compareMessages } from "./compareMessages";

export type Comparison = { plan: ImportPlan; summary: ImportSummary };

function hasSameValues<Item extends object>(ours: Item, theirs: Item) {
    return (Object.keys(ours) as (keyof Item)[]).every(
        field =>
            ours[field] === theirs[field] ||
            JSON.stringify(ours[field]) === JSON.stringify(theirs[field])
    );
}

/** The stored records that the file could match, messages aside. */
async function readStoredFor(
    tx: Queries,
    { records }: Incoming,
    progress: Progress
): Promise<Records> {
    const stored = noRecords();

    async function read<Name extends ImportedName>(
        name: Name,
        stage: Progress
    ) {
        const inFile = new Map<string, Entities[Name]>();
        for (const each of records[name]) inFile.set(keyOf(name, each), each);

        // Where the file has an identical record, the file's object is used for
        // both, so that restoring onto the same phone does not hold every record
        // twice.
        function keep(page: Entities[Name][]) {
            for (const ours of page) {
                const theirs = inFile.get(keyOf(name, ours));
                stored[name].push(
                    theirs && hasSameValues(ours, theirs) ? theirs : ours
                );
            }
        }

        const drafted =
            name === "JournalEntry" ? entryIdsOf(records.Draft) : [];
        const matchesUnderAnyId =
            ENTITIES[name].sameWhen || name === "MoodEntry" || name === "Goal";
        if (matchesUnderAnyId)
            await inSteps(await listRowIds(tx, name, EVERYTHING), stage, ids =>
                readRows(tx, name, ids).then(keep)
            );
        else
            await inSteps(
                [...new Set([...inFile.keys(), ...drafted])],
                stage,
                keys => readByKeys(tx, name, keys).then(keep)
            );
    }

    // A kind that the file lacks is still read if a draft may be for it, or if it matches by name.
    const sizeOf = (name: ImportedName) =>
        records[name].length +
        (ENTITIES[name].sameWhen || records.Draft.length > 0 ? 1 : 0);
    for (const [name, stage] of stagesBySize(progress, sizeOf))
        await read(name, stage);
    return stored;
}

export async function compareWithStored(
    tx: Queries,
    incoming: Incoming,
    progress: Progress
): Promise<Comparison> {
    const others = sumOf(IMPORTED_NAMES, name => incoming.records[name].length);
    const share = others / (others + countMessages(incoming.messagePages) || 1);
    const stored = await readStoredFor(
        tx,
        incoming,
        stageOf(progress, 0, share)
    );
    const messages = await compareMessages(
        tx,
        incoming,
        stageOf(progress, share, 1)
    );
    const { rows, ...checkIns } = mergeCheckIns(stored, incoming);
    const plan = planImport(stored, incoming, checkIns, messages);
    return {
        plan,
        summary: summarise(plan, rows, stored.ActivityTag, incoming),
    };
}
