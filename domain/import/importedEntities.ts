import {
    type Entities,
    ENTITY_NAMES,
    type EntityName,
} from "@/domain/archive/entities";
import { sumOf } from "@/domain/lists/sumOf";
import { type Progress, stageOf } from "@/domain/work/progress";

/** Settings belong to the phone: no file grants Pro or changes the lock. */
export type ImportedName = Exclude<EntityName, "Settings">;

export const IMPORTED_NAMES = ENTITY_NAMES.filter(name => name !== "Settings");

export type ImportedRecords = { [Name in ImportedName]: Entities[Name][] };

/** The field by which two records are the same one. */
export const KEY_FIELDS: { [Name in ImportedName]: keyof Entities[Name] } = {
    ActivityTag: "id",
    MoodEntry: "id",
    JournalEntry: "id",
    Conversation: "id",
    Message: "id",
    CoachMemory: "id",
    CbtProgress: "id",
    ToolSession: "id",
    HealthDaily: "localDate",
    WeeklyReport: "weekStart",
};

export function keyOf<Name extends ImportedName>(
    name: Name,
    record: Entities[Name]
): string {
    return String(record[KEY_FIELDS[name]]);
}

export function noRecords(): ImportedRecords {
    const lists = IMPORTED_NAMES.map(name => [name, []]);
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
