import { ENTITIES, type Entities, keyOf } from "@/domain/entities/entities";
import {
    type Edited,
    editOrder,
    NEVER_EDITED,
    withValues,
} from "@/domain/entities/mergeRules";
import type { ImportedName } from "@/domain/import/importedEntities";
import { nameKeysAmong } from "@/domain/text/names";
import { mergeByKey, type Resolve } from "./changes";

/**
 * Merges records, such as tags, that match by id and otherwise by name.
 * `storedIds` gives the id under which each of the file's records is stored.
 */
export function mergeByName<Name extends ImportedName>(
    name: Name,
    ours: readonly Entities[Name][],
    theirs: readonly Entities[Name][],
    resolve: Resolve<Entities[Name]>,
    sameWhen: (record: Entities[Name]) => string
) {
    type Item = Entities[Name];
    const { key, nameField = key, joining } = ENTITIES[name];
    const idOf = (record: Item) => keyOf(name, record);

    /** Each record that was merged away, beside the one that took it in. */
    const mergesIn = (records: readonly Item[]) =>
        records.flatMap(
            kept =>
                joining?.joinedInto(kept).map(gone => ({ gone, kept })) ?? []
        );
    const all = [...ours, ...theirs];
    const spellingOf = (record: Item) => String(record[nameField]);
    const keyOfName = nameKeysAmong(
        [...all, ...mergesIn(all).map(({ gone }) => gone)].map(spellingOf)
    );
    const nameOf = (record: Item) =>
        sameWhen(record) + keyOfName(spellingOf(record));

    const ourIds = new Set(ours.map(idOf));
    const storedIds = new Map([...ourIds].map(id => [id, id]));
    const theirsById = new Map(theirs.map(each => [idOf(each), each]));
    const edits = ours.map(before => {
        const their = theirsById.get(idOf(before));
        const after = their ? resolve(before, their) : before;
        return { before, after, isRenamed: nameOf(after) !== nameOf(before) };
    });

    const merged = new Map<string, Item>();
    const byName = new Map<string, Item>();
    function keep(record: Item) {
        merged.set(idOf(record), record);
        byName.set(nameOf(record), record);
    }

    // Records that keep their names go first, so that a rename cannot take a name
    // that is in use.
    for (const { after, isRenamed } of edits) if (!isRenamed) keep(after);
    for (const { before, after } of edits.filter(edit => edit.isRenamed))
        keep(
            byName.has(nameOf(after))
                ? { ...after, [nameField]: before[nameField] }
                : after
        );

    const keptForId = new Map<string, Item>();
    const keptForName = new Map<string, Item>();
    for (const { gone, kept } of mergesIn(ours)) {
        keptForId.set(idOf(gone), kept);
        keptForName.set(nameOf(gone), kept);
    }

    function fitIn(their: Item): Item {
        const found =
            keptForId.get(idOf(their)) ??
            byName.get(nameOf(their)) ??
            keptForName.get(nameOf(their));
        const same = found && merged.get(idOf(found));
        if (!same) return their;
        // An older file can itself hold two that count as one today.
        if (joining && !ourIds.has(idOf(same)))
            return joining.join(same, their);
        // The file's record only shares a name with ours, so it never counts as a
        // later edit of ours.
        return resolve(same, { ...their, updatedAt: NEVER_EDITED });
    }

    for (const their of theirs.filter(each => !ourIds.has(idOf(each)))) {
        const record = fitIn(their);
        keep(record);
        storedIds.set(idOf(their), idOf(record));
    }

    // This phone may still have a record that the file has merged into another.
    const inFile = new Set(theirs.map(each => storedIds.get(idOf(each))));
    for (const { gone, kept } of mergesIn(theirs)) {
        const stored = merged.get(idOf(gone));
        if (
            joining &&
            stored &&
            !inFile.has(idOf(gone)) &&
            editOrder(stored as Edited, kept as Edited) > 0
        )
            keep(withValues(stored, joining.setAside));
    }

    const changes = mergeByKey(
        name,
        ours,
        [...merged.values()],
        (_, record) => record
    );
    return { changes, storedIds };
}
