export type Edited = { updatedAt: string };

/** An `updatedAt` that is older than any edit, so that the other copy wins a merge. */
export const NEVER_EDITED = new Date(0).toISOString();

/** Positive when theirs was edited later. */
export function editOrder(ours: Edited, theirs: Edited): number {
    return Date.parse(theirs.updatedAt) - Date.parse(ours.updatedAt);
}

export function newerEdit<Item extends Edited>(ours: Item, theirs: Item): Item {
    return editOrder(ours, theirs) > 0 ? theirs : ours;
}

/** A copy of the record with these values, or the record itself if it has them already. */
export function withValues<Item>(record: Item, values: Partial<Item>): Item {
    const fields = Object.keys(values) as (keyof Item)[];
    return fields.every(field => record[field] === values[field])
        ? record
        : { ...record, ...values };
}

/**
 * Fills in our missing note from theirs, since ours may have come from an export
 * without notes.
 */
export function withMissingNote<Item extends { note: string | null }>(
    ours: Item,
    theirs: Item
): Item {
    return ours.note === null && theirs.note !== null
        ? { ...ours, note: theirs.note }
        : ours;
}
