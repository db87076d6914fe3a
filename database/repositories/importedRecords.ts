import { eq, getTableColumns } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Entities } from "../../domain/archive/entities";
import {
    type ImportedName,
    KEY_FIELDS,
    keyOf,
} from "../../domain/import/importedEntities";
import type { Queries } from "../database";
import { insertMany } from "../insertMany";
import { isAmong } from "../isAmong";
import { ENTITY_TABLES } from "../schema/entityTables";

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

export async function replaceRecords<Name extends ImportedName>(
    tx: Queries,
    name: Name,
    records: readonly Entities[Name][]
): Promise<void> {
    const { table, key } = tableOf(name);
    for (const record of records)
        await tx
            .update(table)
            .set(record)
            .where(eq(key, keyOf(name, record)));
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
