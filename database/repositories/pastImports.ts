import { z } from "zod";
import type { Queries } from "@/database/database";
import {
    type PastImport,
    pastImportSchema,
    type Traces,
    tracesSchema,
} from "@/domain/import/pastImport";
import { stateValue } from "./storedValue";

export const pastImports = stateValue("pastImports", z.array(pastImportSchema));

/** Stored apart from the list, since they are long and only a removal reads them. */
export const importTraces = (id: string) =>
    stateValue(`importTraces:${id}`, tracesSchema);

/** Oldest first. */
export async function listPastImports(db: Queries): Promise<PastImport[]> {
    return (await pastImports.read(db)) ?? [];
}

export async function insertPastImport(
    tx: Queries,
    past: PastImport,
    traces: Traces
): Promise<void> {
    await pastImports.write(tx, [...(await listPastImports(tx)), past]);
    await importTraces(past.id).write(tx, traces);
}

export async function deletePastImport(tx: Queries, id: string): Promise<void> {
    const others = (await listPastImports(tx)).filter(past => past.id !== id);
    await pastImports.write(tx, others);
    await importTraces(id).clear(tx);
}

/**
 * An import keeps the note that it replaced, to give it back. Once the user edits or
 * deletes the check-in it is never given back, so it must not stay stored.
 */
export async function forgetReplacedNote(
    tx: Queries,
    checkInId: string
): Promise<void> {
    for (const { id, filledIn, replaced } of await listPastImports(tx)) {
        if (filledIn + replaced === 0) continue;
        const traces = (await importTraces(id).read(tx)) ?? {};
        const { before } =
            traces.MoodEntry?.find(({ key }) => key === checkInId) ?? {};
        if (!before?.note) continue;
        delete before.note;
        await importTraces(id).write(tx, traces);
    }
}
