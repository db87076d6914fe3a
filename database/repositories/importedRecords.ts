import { eq, getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Queries } from "@/database/database";
import { insertMany } from "@/database/insertMany";
import { isAmong } from "@/database/isAmong";
import { ENTITY_TABLES } from "@/database/schema/entityTables";
import type { Entities } from "@/domain/archive/entities";
import {
    type ImportedName,
    KEY_FIELDS,
    keyOf,
} from "@/domain/import/importedEntities";

function tableOf(name: ImportedName) {
    const table: SQLiteTable = ENTITY_TABLES[name];
    const key = getTableColumns(table)[KEY_FIELDS[name]] as SQLiteColumn;
    return { table, key };
}

export function insertRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    return insertMany(tx, tableOf(name).table, records);
}

/** One statement for all of them: they travel as one JSON parameter. */
export async function replaceRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    const { table, key } = tableOf(name);
    const valueOf = (field: PropertyKey) => sql`value ->> ${field}`;
    const fields = Object.keys(getTableColumns(table)).filter(
        field => field !== KEY_FIELDS[name]
    );
    await tx
        .update(table)
        .set(Object.fromEntries(fields.map(field => [field, valueOf(field)])))
        .from(sql`json_each(${JSON.stringify(records)})`)
        .where(eq(key, valueOf(KEY_FIELDS[name])));
}

export async function deleteRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    const { table, key } = tableOf(name);
    const keys = records.map(record => keyOf(name, record));
    await tx.delete(table).where(isAmong(key, keys));
}
