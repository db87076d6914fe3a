import { countDistinct, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { inUsersOrder } from "@/database/inUsersOrder";
import { isAmong } from "@/database/isAmong";
import { activityTags, moodEntries } from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { TagUses } from "@/domain/tags/tagUse";

/** Every tag or only these, archived ones too, in the user's order. */
export function listTags(
    db: Queries,
    ids?: readonly string[]
): Promise<ActivityTag[]> {
    return db
        .select()
        .from(activityTags)
        .where(ids && isAmong(activityTags.id, ids))
        .orderBy(inUsersOrder(activityTags))
        .all();
}

/** It reads every check-in, so it is not for the check-in form. */
export async function readTagUses(db: Queries): Promise<TagUses> {
    const { localDate, tagIds } = moodEntries;
    const rows = await db
        .select({
            id: sql<string>`tag.value`,
            days: countDistinct(localDate),
            lastDay: sql<LocalDate>`max(${localDate})`,
        })
        .from(sql`${moodEntries}, json_each(${tagIds}) as tag`)
        .groupBy(sql`tag.value`);
    return new Map(rows.map(({ id, ...use }) => [id, use]));
}

export async function insertTag(db: Queries, tag: ActivityTag): Promise<void> {
    await db.insert(activityTags).values(tag);
}

/** Changes one tag, or several in the same way. */
export async function updateTag(
    db: Queries,
    ids: string | readonly string[],
    changes: Partial<Omit<ActivityTag, "id">>
): Promise<void> {
    await db
        .update(activityTags)
        .set(changes)
        .where(isAmong(activityTags.id, [ids].flat()));
}
