import { eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { activityTags } from "@/database/schema/records";
import type { ActivityTag } from "@/domain/entities/activityTag";

/** Every tag, archived ones too, in the order they were made. */
export function listTags(db: Queries): Promise<ActivityTag[]> {
    return db
        .select()
        .from(activityTags)
        .orderBy(sql`rowid`)
        .all();
}

export async function insertTag(db: Queries, tag: ActivityTag): Promise<void> {
    await db.insert(activityTags).values(tag);
}

export async function updateTag(
    db: Queries,
    id: string,
    changes: Partial<Omit<ActivityTag, "id">>
): Promise<void> {
    await db.update(activityTags).set(changes).where(eq(activityTags.id, id));
}
