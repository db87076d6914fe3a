import { addDays, type DateRange, toInstant } from "@/domain/dates/localDate";
import {
    ENTITIES,
    type Entities,
    type EntityName,
} from "@/domain/entities/entities";
import { NEVER_EDITED, withValues } from "@/domain/entities/mergeRules";

/**
 * The `updatedAt` of a reduced copy. In a merge it loses to any real edit, and wins
 * over a record that was never edited.
 */
const EDIT_TIME_WITHHELD = new Date(1).toISOString();

/**
 * Returns a function that removes from a record all that it says about days outside
 * the range. Instants are moved into the range here, and the descriptor's
 * `withinDates` handles the other fields.
 */
export function keepToDates<Name extends EntityName>(
    name: Name,
    range: DateRange
) {
    const { schema, withinDates } = ENTITIES[name];
    const instants = Object.keys(schema.shape).filter(field =>
        field.endsWith("At")
    );
    const first = toInstant(range.from).getTime();
    const last = toInstant(addDays(range.to, 1)).getTime() - 1;

    return (
        record: Entities[Name],
        parts: readonly unknown[]
    ): Entities[Name] => {
        const reduced = withValues(
            record,
            withinDates?.(record, range, parts) ?? {}
        );
        const kept: Record<string, unknown> = { ...reduced };
        for (const field of instants) {
            const instant = kept[field];
            if (typeof instant !== "string" || instant === NEVER_EDITED)
                continue;
            const time = Date.parse(instant);
            // A reduced copy must never replace the whole record on import.
            if (field === "updatedAt" && (reduced !== record || time < first))
                kept[field] = EDIT_TIME_WITHHELD;
            else if (time < first || time > last)
                kept[field] = new Date(
                    time < first ? first : last
                ).toISOString();
        }
        return kept as Entities[Name];
    };
}
