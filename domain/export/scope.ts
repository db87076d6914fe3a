import type { LeftOut } from "@/domain/archive/format";
import type { DateRange } from "@/domain/dates/localDate";
import {
    ENTITIES,
    ENTITY_NAMES,
    type EntityName,
    type NameWhere,
    referencesOf,
} from "@/domain/entities/entities";

/** A kind of record that the user ticks for an export. The others follow from these. */
export type RecordType = NameWhere<{ selected: { by: "choice" } }>;

export const RECORD_TYPE_LABELS = Object.fromEntries(
    ENTITY_NAMES.flatMap(name => {
        const { selected } = ENTITIES[name];
        return selected.by === "choice" ? [[name, selected.label]] : [];
    })
) as Record<RecordType, string>;

export const RECORD_TYPES = Object.keys(RECORD_TYPE_LABELS) as RecordType[];

export type RecordCounts = Record<RecordType, number>;

export type ExportScope = {
    types: readonly RecordType[];
    /** Null for all time. */
    range: DateRange | null;
    /** Whether to keep notes and all other free text. */
    notes: boolean;
    /** Only for a backup, which is otherwise complete. */
    leftOut?: LeftOut;
    /** Only for a backup. An export may be handed to someone, and a draft was never meant to be read. */
    drafts?: boolean;
};

export const EVERYTHING: ExportScope = {
    types: RECORD_TYPES,
    range: null,
    notes: true,
};

export const BACKUP: ExportScope = { ...EVERYTHING, drafts: true };

export function isComplete({ types, range, notes }: ExportScope): boolean {
    return notes && !range && RECORD_TYPES.every(type => types.includes(type));
}

function isSelected(name: EntityName, types: readonly EntityName[]): boolean {
    const { selected } = ENTITIES[name];
    switch (selected.by) {
        case "choice":
            return types.includes(name);
        case "choiceOf":
            return types.includes(selected.other);
        case "reference":
            return ENTITY_NAMES.some(
                other =>
                    referencesOf(other).some(({ to }) => to === name) &&
                    isSelected(other, types)
            );
        case "nothing":
            return false;
    }
}

export function entitiesIn(scope: ExportScope): EntityName[] {
    return isComplete(scope)
        ? ENTITY_NAMES.filter(name => name !== "Draft" || scope.drafts)
        : ENTITY_NAMES.filter(name => isSelected(name, scope.types));
}
