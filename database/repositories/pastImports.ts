import { z } from "zod";
import type { Queries } from "@/database/database";
import {
    type PastImport,
    pastImportSchema,
    type Traces,
    tracesSchema,
} from "@/domain/import/pastImport";
import { stateValue } from "./storedValue";

const pastImports = stateValue("pastImports", z.array(pastImportSchema));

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
