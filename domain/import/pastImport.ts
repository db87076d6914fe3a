import { z } from "zod";
import { spanOf } from "@/domain/dates/calendar";
import { type Entities, keyOf } from "@/domain/entities/entities";
import {
    countField,
    idField,
    instantField,
    localDateField,
} from "@/domain/entities/fields";
import { IMPORTED_NAMES, type ImportedName } from "./importedEntities";
import { type ImportPlan, writtenBy } from "./merge/changes";
import type { ImportSummary } from "./summary";

/** An import from another app or a table, as Your data lists it. */
export const pastImportSchema = z.object({
    id: idField,
    importedAt: instantField,
    fileName: z.string(),
    /** Null for a table that no known app wrote. */
    app: z.string().nullable(),
    span: z.object({ from: localDateField, to: localDateField }).nullable(),
    added: countField,
    filledIn: countField,
    replaced: countField,
    /** The milestone that it marked as celebrated. */
    celebration: z
        .object({ days: countField, localDate: localDateField })
        .nullable(),
});

export type PastImport = z.infer<typeof pastImportSchema>;

/** What it takes to put back one record that an import wrote. */
const traceSchema = z.object({
    key: z.string(),
    /**
     * Its `updatedAt` after the import. If that has changed, the record has been
     * edited since.
     */
    updatedAt: z.string().optional(),
    /** The earlier values of the fields that changed. A record that was added has none. */
    before: z.record(z.string(), z.unknown()).optional(),
});

export const tracesSchema = z.partialRecord(
    z.enum(IMPORTED_NAMES),
    z.array(traceSchema)
);

export type Trace = z.infer<typeof traceSchema>;
export type Traces = z.infer<typeof tracesSchema>;

export const lastEditOf = (record: object) =>
    (record as Pick<Trace, "updatedAt">).updatedAt;

function changedFields<Item extends object>(before: Item, after: Item) {
    return Object.fromEntries(
        Object.entries(before).filter(
            ([field, value]) =>
                JSON.stringify(value) !==
                JSON.stringify(after[field as keyof Item])
        )
    );
}

export function tracesOf(plan: ImportPlan): Traces {
    function tracesFor<Name extends ImportedName>(name: Name): Trace[] {
        const { added, addedPages = [], replaced } = plan[name];
        const traceOf = (record: Entities[Name]) => ({
            key: keyOf(name, record),
            updatedAt: lastEditOf(record),
        });
        return [
            ...added.map(traceOf),
            ...addedPages.flatMap(page => page.ids.map(key => ({ key }))),
            ...replaced.map(({ before, after }) => ({
                ...traceOf(after),
                before: changedFields(before, after),
            })),
        ];
    }
    return Object.fromEntries(
        IMPORTED_NAMES.map(name => [name, tracesFor(name)])
    );
}

export function outcomeOf(plan: ImportPlan, { added, rows }: ImportSummary) {
    return {
        span: spanOf(writtenBy(plan.MoodEntry).map(each => each.localDate)),
        added: added.MoodEntry,
        filledIn: rows.filledIn,
        replaced: rows.replacing,
    };
}

/**
 * If a later import also wrote a record, removing the earlier import leaves it
 * alone. Removing the later one must then restore it to how it was before both, so
 * this updates `later`. It returns the traces of all other records.
 */
export function handOver(traces: Traces, later: Traces): Traces {
    function othersOf(name: ImportedName) {
        const others = new Map(traces[name]?.map(trace => [trace.key, trace]));
        for (const next of later[name] ?? []) {
            const trace = others.get(next.key);
            if (!trace) continue;
            // Where the user edited it between the two, their edit is what comes back.
            const metAt = next.before?.updatedAt ?? next.updatedAt;
            if (metAt === trace.updatedAt)
                next.before = trace.before && {
                    ...next.before,
                    ...trace.before,
                };
            others.delete(next.key);
        }
        return [...others.values()];
    }
    return Object.fromEntries(
        IMPORTED_NAMES.map(name => [name, othersOf(name)])
    );
}
