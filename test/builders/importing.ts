import { buildExport } from "../../actions/export/buildExport";
import { type ImportSource, openImport } from "../../actions/import/openImport";
import { previewImport } from "../../actions/import/previewImport";
import { runImport } from "../../actions/import/runImport";
import type { Mood } from "../../domain/entities/moodEntry";
import { EVERYTHING, type ExportScope } from "../../domain/export/scope";
import type { testContext } from "./context";

type Context = Awaited<ReturnType<typeof testContext>>;

export function aPickedFile(contents: string | Uint8Array) {
    const bytes = Buffer.from(contents);
    return { name: "file", size: bytes.length, read: async () => bytes };
}

export async function previewOf(
    context: Context,
    contents: string | Uint8Array,
    moods: Record<string, Mood> = {}
) {
    const source = await openImport(context, aPickedFile(contents));
    return previewImport(context, source as ImportSource, {
        dateOrder: null,
        moods: new Map(Object.entries(moods)),
    });
}

export async function importInto(...args: Parameters<typeof previewOf>) {
    return runImport(args[0], await previewOf(...args));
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

/** Every record in the journal, Settings aside. */
export async function recordsIn(context: Context) {
    const { exportedAt, Settings, ...records } = JSON.parse(
        await exportJson(context)
    );
    return records;
}
