import { type Entities, keyOf } from "@/domain/entities/entities";
import type { ImportedName } from "@/domain/import/importedEntities";
import { countMessages, type MessagePage } from "@/domain/import/messagePage";

/** What an import does to one kind of record. */
export type Changes<Item> = {
    added: Item[];
    /** New messages are here and never in `added`, since they stay in the file until they are written. */
    addedPages?: MessagePage[];
    replaced: { before: Item; after: Item }[];
    /** How many are stored already, and stay as they are. */
    present: number;
};

/** Counts of the rows in a diary that fall on a stored check-in, by outcome. */
export type RowCounts = {
    /** Rows that fill in something that the check-in lacks. */
    filledIn: number;
    /** Rows with no time whose day already has a different check-in. */
    clashing: number;
    /** Those of the clashing rows that take the other check-in's place. */
    replacing: number;
    /** Rows that differ from their check-in, which is kept as it is. */
    overruled: number;
};

export type CheckInChanges = Changes<Entities["MoodEntry"]> & {
    rows: RowCounts;
};

export type ImportPlan = { [Name in ImportedName]: Changes<Entities[Name]> };

export type MessagePlan = Required<ImportPlan["Message"]> & {
    /** How many messages each conversation has once the import is done. */
    countByConversation: Map<string, number>;
};

export function countAdded({
    added,
    addedPages = [],
}: Changes<unknown>): number {
    return added.length + countMessages(addedPages);
}

/** Returns `ours` itself to leave it alone. */
export type Resolve<Item> = (ours: Item, theirs: Item) => Item;

export function mergeByKey<Name extends ImportedName>(
    name: Name,
    ours: readonly Entities[Name][],
    theirs: readonly Entities[Name][],
    resolve: Resolve<Entities[Name]>
): Changes<Entities[Name]> {
    const byKey = new Map(ours.map(record => [keyOf(name, record), record]));
    const changes: Changes<Entities[Name]> = {
        added: [],
        replaced: [],
        present: 0,
    };
    for (const record of theirs) {
        const before = byKey.get(keyOf(name, record));
        const after = before ? resolve(before, record) : record;
        if (!before) changes.added.push(after);
        else if (after === before) changes.present += 1;
        else changes.replaced.push({ before, after });
    }
    return changes;
}

export function writtenBy<Item>({ added, replaced }: Changes<Item>): Item[] {
    return [...added, ...replaced.map(({ after }) => after)];
}

export function mapWritten<Item>(
    { added, replaced, ...rest }: Changes<Item>,
    adjust: (item: Item) => Item
): Changes<Item> {
    return {
        added: added.map(adjust),
        replaced: replaced.map(pair => ({
            ...pair,
            after: adjust(pair.after),
        })),
        ...rest,
    };
}
