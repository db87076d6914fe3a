import { type Entities, keyOf } from "@/domain/entities/entities";
import {
    type ImportedName,
    stagesBySize,
} from "@/domain/import/importedEntities";
import { countMessages, type MessagePage } from "@/domain/import/messagePage";
import type { Progress } from "@/domain/work/progress";

/** What an import does to one kind of record. */
export type Changes<Item> = {
    added: Item[];
    /** New messages are here and never in `added`, since they stay in the file until they are written. */
    addedPages?: MessagePage[];
    replaced: { before: Item; after: Item }[];
    /** How many are stored already, and stay as they are. */
    present: number;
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

export function stagesOfPlan(
    progress: Progress,
    plan: ImportPlan,
    order?: readonly ImportedName[]
) {
    const sizeOf = (name: ImportedName) =>
        countAdded(plan[name]) + plan[name].replaced.length;
    return stagesBySize(progress, sizeOf, order);
}
