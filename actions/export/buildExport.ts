import type { Context } from "@/actions/context";
import { readWithFreshReports } from "@/actions/reports/refreshWeeklyReports";
import type { Queries } from "@/database/database";
import { listRowIds } from "@/database/repositories/recordPages";
import type { ByteSink } from "@/domain/archive/bytes";
import { toLocalDate } from "@/domain/dates/localDate";
import {
    ENTITIES,
    type Entities,
    type EntityName,
} from "@/domain/entities/entities";
import { createCsvWriter } from "@/domain/export/csv/csvWriter";
import { createJsonWriter } from "@/domain/export/jsonWriter";
import {
    entitiesIn,
    type ExportScope,
    isComplete,
} from "@/domain/export/scope";
import type { ExportFormat, ExportWriter } from "@/domain/export/writer";
import { pagesOf } from "@/domain/work/pages";
import { noProgress, type Progress, stageOf } from "@/domain/work/progress";
import type { OutgoingFile } from "@/services/files/files";
import { readWithinDates } from "./readWithinDates";

export type ExportRequest = {
    format: ExportFormat;
    scope: ExportScope;
    /**
     * Receives the JSON as it is written, and makes the file. A backup passes one
     * that encrypts.
     */
    jsonSink?: ByteSink;
};

/** `reading` is the share of the time that goes on reading the records. */
const FORMATS = {
    json: { type: "json", createWriter: createJsonWriter, reading: 0.98 },
    csv: { type: "zip", createWriter: createCsvWriter, reading: 0.5 },
} as const;

/** Takes out of these records what the export does not hold. */
function leaveOut<Name extends EntityName>(
    name: Name,
    page: Entities[Name][],
    scope: ExportScope
) {
    const { blankWriting, selected, withinTypes } = ENTITIES[name];
    const isReferredTo = !isComplete(scope) && selected.by === "reference";
    const blanks = {
        ...(!scope.notes && blankWriting),
        ...(isReferredTo && selected.without),
    };
    for (const record of page)
        Object.assign(record, withinTypes?.(record, scope.types), blanks);
}

async function copyRecords(
    tx: Queries,
    scope: ExportScope,
    writer: ExportWriter,
    progress: Progress
) {
    const pages = [];
    for (const name of entitiesIn(scope)) {
        const rowIds = await listRowIds(tx, name, scope);
        pages.push(...pagesOf(rowIds).map(ids => ({ name, ids })));
        await progress(0);
    }
    for (const [index, { name, ids }] of pages.entries()) {
        const page = await readWithinDates(tx, name, ids, scope);
        leaveOut(name, page, scope);
        await writer.add(name, page);
        await progress((index + 1) / pages.length);
    }
}

/** Makes the file from one transaction, so no save can fall between two tables. */
export async function buildExport(
    { db, clock }: Context<"clock">,
    { format, scope, jsonSink }: ExportRequest,
    progress = noProgress
): Promise<OutgoingFile> {
    await progress(0);
    const now = clock.now();
    const { type, createWriter, reading } = FORMATS[format];
    const writer = createWriter(scope, now, jsonSink);
    await readWithFreshReports({ db, clock }, tx =>
        copyRecords(tx, scope, writer, stageOf(progress, 0, reading))
    );
    const bytes = await writer.finish(stageOf(progress, reading, 1));
    await progress(1);

    const kind = isComplete(scope) ? "export" : "selection";
    return {
        name: `moonpond-${kind}-${toLocalDate(now)}.${type}`,
        type,
        bytes,
    };
}
