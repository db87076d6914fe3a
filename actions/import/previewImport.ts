import type { Queries } from "../../database/database";
import { listRowIds, readRows } from "../../database/repositories/exportPages";
import {
    noProgress,
    type Progress,
    stageOf,
} from "../../domain/archive/progress";
import { EVERYTHING } from "../../domain/export/scope";
import type { Answers } from "../../domain/import/diary";
import {
    IMPORTED_NAMES,
    type ImportedName,
    type ImportedRecords,
    noRecords,
    stagesBySize,
} from "../../domain/import/importedEntities";
import { type Incoming, incomingFromDiary } from "../../domain/import/incoming";
import { inSteps } from "../../domain/import/inSteps";
import { planImport } from "../../domain/import/merge/planImport";
import { type ImportSummary, summarise } from "../../domain/import/summary";
import type { Context } from "../context";
import type { ImportSource } from "./openImport";

export type ImportPreview = {
    incoming: Incoming;
    summary: ImportSummary;
    recoveryCode?: string;
};

/** The journal's own records, of the kinds that the file could touch. */
export async function readJournalFor(
    tx: Queries,
    { records }: Incoming,
    progress: Progress
): Promise<ImportedRecords> {
    const rowIds = new Map<ImportedName, number[]>();
    for (const name of IMPORTED_NAMES) {
        const isNeeded =
            name === "ActivityTag" ||
            records[name === "Message" ? "Conversation" : name].length > 0;
        if (isNeeded) rowIds.set(name, await listRowIds(tx, name, EVERYTHING));
    }
    const idsOf = (name: ImportedName) => rowIds.get(name) ?? [];

    const journal = noRecords();
    const read = <Name extends ImportedName>(name: Name, stage: Progress) =>
        inSteps(idsOf(name), stage, async ids =>
            journal[name].push(...(await readRows(tx, name, ids)))
        );
    for (const [name, stage] of stagesBySize(progress, of => idsOf(of).length))
        await read(name, stage);
    return journal;
}

/** Works out what an import would do, and writes nothing. */
export async function previewImport(
    { db, ids }: Context<"ids">,
    source: ImportSource,
    answers: Answers,
    progress = noProgress
): Promise<ImportPreview> {
    const converting = source.kind === "diary" ? 0.5 : 0;
    const incoming =
        source.kind === "diary"
            ? await incomingFromDiary(
                  source.diary,
                  answers,
                  () => ids.next(),
                  stageOf(progress, 0, converting)
              )
            : source.incoming;
    const journal = await db.transaction(tx =>
        readJournalFor(tx, incoming, stageOf(progress, converting, 1))
    );
    return {
        incoming,
        summary: summarise(planImport(journal, incoming), incoming.skipped),
        recoveryCode: source.recoveryCode,
    };
}
