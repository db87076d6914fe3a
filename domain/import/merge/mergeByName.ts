import { ENTITIES, type Entities, keyOf } from "@/domain/entities/entities";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";
import type { ImportedName } from "@/domain/import/importedEntities";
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
    nameOf: (record: Entities[Name]) => string
) {
    type Item = Entities[Name];
    const { key, nameField = key } = ENTITIES[name];
    const idOf = (record: Item) => keyOf(name, record);
    const storedIds = new Map(ours.map(each => [idOf(each), idOf(each)]));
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

    // Those that keep their names go first, so a rename cannot take one in use.
    for (const { after, isRenamed } of edits) if (!isRenamed) keep(after);
    for (const { before, after } of edits.filter(edit => edit.isRenamed))
        keep(
            byName.has(nameOf(after))
                ? { ...after, [nameField]: before[nameField] }
                : after
        );

    for (const their of theirs.filter(each => !storedIds.has(idOf(each)))) {
        const namesake = byName.get(nameOf(their));
        // It was made apart from ours, so it is never a later edit of ours.
        const record = namesake
            ? resolve(namesake, { ...their, updatedAt: NEVER_EDITED })
            : their;
        keep(record);
        storedIds.set(idOf(their), idOf(record));
    }

    const changes = mergeByKey(
        name,
        ours,
        [...merged.values()],
        (_, record) => record
    );
    return { changes, storedIds };
}
