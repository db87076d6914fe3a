import type { Queries } from "@/database/database";
import {
    readPartsInScope,
    readRows,
} from "@/database/repositories/recordPages";
import {
    type Entities,
    type EntityName,
    keyOf,
} from "@/domain/entities/entities";
import { keepToDates } from "@/domain/export/keepToDates";
import type { ExportScope } from "@/domain/export/scope";

/**
 * A page of records. If the scope has dates, anything that the records say about
 * other days is removed.
 */
export async function readWithinDates<Name extends EntityName>(
    tx: Queries,
    name: Name,
    rowIds: number[],
    scope: ExportScope
): Promise<Entities[Name][]> {
    const page = await readRows(tx, name, rowIds);
    if (!scope.range) return page;
    const keep = keepToDates(name, scope.range);
    const parts = await readPartsInScope(
        tx,
        name,
        page.map(record => keyOf(name, record)),
        scope
    );
    return page.map(record =>
        keep(record, parts.get(keyOf(name, record)) ?? [])
    );
}
