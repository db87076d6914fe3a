import { and, eq, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { withOrderOf } from "@/domain/lists/order";
import type { Queries } from "./database";
import type { activityTags, amounts, tagGroups } from "./schema/records";

type ArrangedTable = typeof activityTags | typeof tagGroups | typeof amounts;

/** Orders rows as the user arranged them. Those never arranged follow, oldest first. */
export const inUsersOrder = ({ position }: { position: SQLiteColumn }) =>
    sql`${position} nulls last, rowid`;

/** Puts the rows with these ids in this order. The table's other rows keep their places. */
export function storeUsersOrder(
    db: Queries,
    table: ArrangedTable,
    ids: readonly string[],
    now: Date
): Promise<void> {
    return db.transaction(async tx => {
        const rows = await tx
            .select({ id: table.id })
            .from(table)
            .orderBy(inUsersOrder(table));
        const order = withOrderOf(
            rows.map(row => row.id),
            ids
        );
        await tx
            .update(table)
            .set({ position: sql`place.key`, updatedAt: now.toISOString() })
            .from(sql`json_each(${JSON.stringify(order)}) as place`)
            .where(
                and(
                    eq(table.id, sql`place.value`),
                    sql`${table.position} is not place.key`
                )
            );
    });
}
