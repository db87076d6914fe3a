import { eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { inUsersOrder } from "@/database/inUsersOrder";
import { amounts, moodEntries } from "@/database/schema/records";
import type { Amount } from "@/domain/entities/amount";

/** A check-in's values as rows, each with the amount's id as its `key`. */
const HELD = sql`json_each(${moodEntries.amounts}) as held`;

/** Every amount, archived ones too. */
export function listAmounts(db: Queries): Promise<Amount[]> {
    return db.select().from(amounts).orderBy(inUsersOrder(amounts)).all();
}

export async function putAmount(db: Queries, amount: Amount): Promise<void> {
    await db
        .insert(amounts)
        .values(amount)
        .onConflictDoUpdate({ target: amounts.id, set: amount });
}

/** Each different value that the amount has, and on how many check-ins. It reads them all. */
export function listValuesOf(
    db: Queries,
    id: string
): Promise<{ value: number; uses: number }[]> {
    const value = sql<number>`held.value`;
    return db
        .select({ value, uses: sql<number>`count(*)` })
        .from(moodEntries)
        .crossJoin(HELD)
        .where(sql`held.key = ${id}`)
        .groupBy(value)
        .all();
}

/** Its values go with it. */
export function deleteAmount(db: Queries, id: string): Promise<void> {
    return db.transaction(async tx => {
        await tx
            .update(moodEntries)
            .set({
                amounts: sql`json_patch(${moodEntries.amounts}, json_object(${id}, null))`,
            })
            .where(sql`exists (select 1 from ${HELD} where held.key = ${id})`);
        await tx.delete(amounts).where(eq(amounts.id, id));
    });
}
