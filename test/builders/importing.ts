import { buildExport } from "@/actions/export/buildExport";
import { type ImportSource, openImport } from "@/actions/import/openImport";
import { previewImport } from "@/actions/import/previewImport";
import { runImport } from "@/actions/import/runImport";
import type { Mood } from "@/domain/entities/moodEntry";
import { EVERYTHING, type ExportScope } from "@/domain/export/scope";
import type { Progress } from "@/domain/work/progress";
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
    const source = await openImport(context, aPickedFile(contents), progress);
    const answers = { dateOrder: null, moods: new Map(Object.entries(moods)) };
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

/** Every record in the journal, Settings aside. */
export async function recordsIn(context: Context) {
    const { exportedAt, Settings, ...records } = JSON.parse(
        await exportJson(context)
    );
    return records;
}
