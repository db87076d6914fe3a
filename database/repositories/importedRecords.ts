import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { isAmong } from "@/database/isAmong";
import { isReferredTo } from "@/database/referredTo";
import { columnOf, tableOf } from "@/database/schema/entityTables";
import {
    ENTITIES,
    ENTITY_NAMES,
    type Entities,
    keyOf,
} from "@/domain/entities/entities";
import type { ImportedName } from "@/domain/import/importedEntities";

export function insertRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    return insertMany(tx, tableOf(name), records);
}

/** One statement for all of them: they travel as one JSON parameter. */
export async function replaceRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    const table = tableOf(name);
    const { key } = ENTITIES[name];
    const valueOf = (field: PropertyKey) => sql`value ->> ${field}`;
    const fields = Object.keys(getTableColumns(table)).filter(
        field => field !== key
    );
    await tx
        .update(table)
        .set(Object.fromEntries(fields.map(field => [field, valueOf(field)])))
        .from(sql`json_each(${JSON.stringify(records)})`)
        .where(eq(columnOf(name, key), valueOf(key)));
}

/** Spares a record that another still refers to, such as a tag that a later check-in has taken. */
export async function deleteRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    const key = columnOf(name, ENTITIES[name].key);
    const keys = records.map(record => keyOf(name, record));
    const isInUse = isReferredTo(name, ENTITY_NAMES);
    await tx
        .delete(tableOf(name))
        .where(
            and(isAmong(key, keys), isInUse && sql`(${isInUse}) is not true`)
        );
}
