import {
    ENTITIES,
    ENTITY_NAMES,
    type EntityName,
    type Records,
} from "@/domain/entities/entities";
import { sumOf } from "@/domain/lists/sumOf";
import { type Progress, stageOf } from "@/domain/work/progress";

/** Settings belong to the phone: no file grants Pro or changes the lock. */
export type ImportedName = Exclude<EntityName, "Settings">;

export const IMPORTED_NAMES = ENTITY_NAMES.filter(name => name !== "Settings");

/** The kinds that an import tells the user about. */
export const COUNTED_NAMES = IMPORTED_NAMES.filter(
    name => !ENTITIES[name].isUncounted
);

export function noRecords(): Records {
    const lists = ENTITY_NAMES.map(name => [name, []]);
    return Object.fromEntries(lists);
}

/** Gives each entity a part of the progress that suits its number of records. */
export function stagesBySize(
    progress: Progress,
    sizeOf: (name: ImportedName) => number,
    order: readonly ImportedName[] = IMPORTED_NAMES
): [ImportedName, Progress][] {
    const names = order.filter(name => sizeOf(name) > 0);
    const total = sumOf(names, sizeOf);
    let done = 0;
    return names.map(name => {
        const start = done;
        done += sizeOf(name);
        return [name, stageOf(progress, start / total, done / total)];
    });
}
