import { count, desc, inArray, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { moodEntries } from "@/database/schema/records";
import type { FeelingUse } from "@/domain/feelings/feelingChoice";

const { feelings, localDate } = moodEntries;

/** Each spelling on the `latest` check-ins, or on all of them, most used first. */
export function listFeelingUses(
    db: Queries,
    latest?: number
): Promise<FeelingUse[]> {
    const all = db.select({ feelings }).from(moodEntries);
    const lists = (
        latest ? all.orderBy(desc(localDate)).limit(latest) : all
    ).as("lists");
    const word = sql<string>`word.value`;
    return db
        .select({ word, uses: count() })
        .from(lists)
        .crossJoin(sql`json_each(${lists.feelings}) as word`)
        .groupBy(word)
        .orderBy(desc(count()), word)
        .all();
}

/** On every check-in, makes these spellings the one word `to`, or takes them away if it is null. */
export async function replaceSpellings(
    db: Queries,
    spellings: string[],
    to: string | null,
    updatedAt: string
): Promise<void> {
    const isReplaced = inArray(sql`value`, spellings);
    await db
        .update(moodEntries)
        .set({
            updatedAt,
            feelings: sql`(
                select json_group_array(word) from (
                    select iif(${isReplaced}, ${to}, value) as word
                    from json_each(${feelings})
                    where word is not null
                    group by word
                    order by min(key)
                )
            )`,
        })
        .where(
            sql`exists (select 1 from json_each(${feelings}) where ${isReplaced})`
        );
}
