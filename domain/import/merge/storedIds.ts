import {
    ENTITIES,
    type Entities,
    type EntityName,
} from "@/domain/entities/entities";
import { replaceIds } from "@/domain/entities/replaceIds";

/** For each kind that matches by name, the id under which each of the file's records is stored. */
export type StoredIds = Map<EntityName, ReadonlyMap<string, string>>;

/** Points the references of a record or its draft at stored records, and drops those that lead nowhere. */
export function withStoredIds<
    Name extends EntityName,
    Fields extends Partial<Entities[Name]>,
>(name: Name, record: Fields, storedIds: StoredIds): Fields {
    let result = record;
    for (const { field, to } of ENTITIES[name].references ?? []) {
        const ids = storedIds.get(to);
        if (ids && record[field] !== undefined)
            result = {
                ...result,
                [field]: replaceIds(record[field], id => ids.get(id)),
            };
    }
    return result;
}
