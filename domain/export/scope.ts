import { ENTITY_NAMES, type EntityName } from "@/domain/archive/entities";
import type { DateRange } from "@/domain/dates/localDate";

/** The entities that a user chooses between. The others follow from them. */
export const RECORD_TYPES = [
    "MoodEntry",
    "JournalEntry",
    "Conversation",
    "CbtProgress",
    "ToolSession",
    "HealthDaily",
    "WeeklyReport",
] as const satisfies EntityName[];

export type RecordType = (typeof RECORD_TYPES)[number];
export type RecordCounts = Record<RecordType, number>;

export type ExportScope = {
    types: readonly RecordType[];
    /** Null for all time. */
    range: DateRange | null;
    /** Whether to keep notes and all other free text. */
    notes: boolean;
};

export const EVERYTHING: ExportScope = {
    types: RECORD_TYPES,
    range: null,
    notes: true,
};

export function isComplete({ types, range, notes }: ExportScope): boolean {
    return notes && !range && RECORD_TYPES.every(type => types.includes(type));
}

export function entitiesIn(scope: ExportScope): EntityName[] {
    const has = (type: RecordType) => scope.types.includes(type);
    return ENTITY_NAMES.filter(name => {
        switch (name) {
            case "ActivityTag":
                return has("MoodEntry") || has("WeeklyReport");
            case "Message":
                return has("Conversation");
            // The memory sums up every conversation, whatever its date.
            case "CoachMemory":
            case "Settings":
                return isComplete(scope);
            default:
                return has(name);
        }
    });
}
