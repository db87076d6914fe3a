import { and, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { isAmong } from "@/database/isAmong";
import { columnOf, tableOf } from "@/database/schema/entityTables";
import {
    ENTITIES,
    type Entities,
    ENTITY_NAMES,
    type EntityName,
} from "@/domain/entities/entities";
import type { ExportScope } from "@/domain/export/scope";
import { inScope } from "./exportSelection";

const rowId = sql`rowid`;

/** Parts, such as messages, come in the order of their parents. */
function parentsOrder(name: EntityName) {
    const { parent } = ENTITIES[name];
    if (!parent) return [];
    const { key, order = [] } = ENTITIES[parent.to];
    const isParent = sql`${columnOf(parent.to, key)} = ${columnOf(name, parent.field)}`;
    return order.map(
        field =>
            sql`(select ${columnOf(parent.to, field)} from ${tableOf(parent.to)} where ${isParent})`
    );
}

function orderOf(name: EntityName) {
    const own = ENTITIES[name].order?.map(field => columnOf(name, field)) ?? [];
    return sql.join([...parentsOrder(name), ...own, rowId], sql`, `);
}

/**
 * The rows in scope, in file order. Pages are then read by row id, because an
 * offset would make each page slower than the one before.
 */
export async function listRowIds(
    tx: Queries,
    name: EntityName,
    scope: ExportScope
): Promise<number[]> {
    const rows = await tx.values<[number]>(
        tx
            .select({ rowId })
            .from(tableOf(name))
            .where(inScope(name, scope))
            .orderBy(orderOf(name))
    );
    return rows.map(([id]) => id);
}

export async function readRows<Name extends EntityName>(
    tx: Queries,
    name: Name,
    rowIds: number[]
): Promise<Entities[Name][]> {
    const rows = await tx
        .select()
        .from(tableOf(name))
        .where(isAmong(rowId, rowIds))
        .orderBy(orderOf(name));
    return rows as Entities[Name][];
}

/** For each of these keys, the parts of its record that are in scope, in file order. */
export async function readPartsInScope(
    tx: Queries,
    name: EntityName,
    keys: string[],
    scope: ExportScope
): Promise<Map<unknown, unknown[]>> {
    const parts = new Map<unknown, unknown[]>(keys.map(key => [key, []]));
    for (const kind of ENTITY_NAMES) {
        const { parent } = ENTITIES[kind];
        if (parent?.to !== name) continue;
        const rows = await tx
            .select()
            .from(tableOf(kind))
            .where(
                and(
                    isAmong(columnOf(kind, parent.field), keys),
                    inScope(kind, scope)
                )
            )
            .orderBy(orderOf(kind));
        for (const row of rows) parts.get(row[parent.field])?.push(row);
    }
    return parts;
}
