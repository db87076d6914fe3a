import { buildExport } from "@/actions/export/buildExport";
import { type ImportSource, openImport } from "@/actions/import/openImport";
import { previewImport } from "@/actions/import/previewImport";
import { runImport } from "@/actions/import/runImport";
import type { Mood } from "@/domain/entities/moodEntry";
import { EVERYTHING, type ExportScope } from "@/domain/export/scope";
import { type Diary, NO_ANSWERS } from "@/domain/import/diary";
import { readOpenTable } from "@/domain/import/openTable";
import { readFile } from "@/domain/import/readFile";
import { noProgress, type Progress } from "@/domain/work/progress";
import type { testContext } from "./context";

type Context = Awaited<ReturnType<typeof testContext>>;

export function aPickedFile(contents: string | Uint8Array) {
    const bytes = Buffer.from(contents);
    return { name: "file", size: bytes.length, read: async () => bytes };
}

export async function previewOf(
    context: Context,
    contents: string | Uint8Array,
    moods: Record<string, Mood> = {},
    progress?: Progress
) {
    const opened = await openImport(context, aPickedFile(contents), progress);
    const source =
        opened.kind === "table"
            ? await readOpenTable(opened, opened.columns, noProgress)
            : opened;
    const answers = { ...NO_ANSWERS, moods: new Map(Object.entries(moods)) };
    return previewImport(context, source as ImportSource, answers, progress);
}

export async function importInto(...args: Parameters<typeof previewOf>) {
    const [context, , , progress] = args;
    return runImport(context, await previewOf(...args), progress);
}

export async function exportJson(
    context: Context,
    scope: Partial<ExportScope> = {}
) {
    const request = {
        format: "json",
        scope: { ...EVERYTHING, ...scope },
    } as const;
    return Buffer.from((await buildExport(context, request)).bytes).toString();
}

/** Every record in the database, Settings aside. */
export async function recordsIn(context: Context) {
    const { exportedAt, Settings, ...records } = JSON.parse(
        await exportJson(context)
    );
    return records;
}

const TODAY = "2027-01-21";

/** What the importer makes of a file before any question is answered. */
export function openFile(contents: string | Uint8Array) {
    return readFile(Buffer.from(contents), TODAY, noProgress);
}

/** The diary in a file, with its columns read as proposed. */
export async function diaryOf(contents: string | Uint8Array): Promise<Diary> {
    const opened = await openFile(contents);
    if (opened.kind === "archive") throw new Error("This file is no diary.");
    return opened.kind === "table"
        ? (await readOpenTable(opened, opened.columns, noProgress)).diary
        : opened.diary;
}
