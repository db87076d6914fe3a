import { and, between, eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { inUsersOrder } from "@/database/inUsersOrder";
import { amounts, moodEntries } from "@/database/schema/records";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import type { Amount } from "@/domain/entities/amount";
import type { MoodEntry } from "@/domain/entities/moodEntry";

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

/** The values of every check-in that has any, read as one JSON value for speed. */
export async function listHeldValues(
    db: Queries,
    range?: DateRange
): Promise<Pick<MoodEntry, "localDate" | "amounts">[]> {
    const [row] = await db
        .select({
            json: sql<string>`json_group_array(
                json_array(${moodEntries.localDate}, json(${moodEntries.amounts}))
            )`,
        })
        .from(moodEntries)
        .where(
            and(
                sql`${moodEntries.amounts} <> '{}'`,
                range && between(moodEntries.localDate, range.from, range.to)
            )
        );
    const packed: [LocalDate, MoodEntry["amounts"]][] = JSON.parse(
        row?.json ?? "[]"
    );
    return packed.map(each => ({ localDate: each[0], amounts: each[1] }));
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
