import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Queries } from "@/database/database";
import { inUsersOrder } from "@/database/inUsersOrder";
import { activityTags, tagGroups } from "@/database/schema/records";
import type { TagGroup } from "@/domain/entities/tagGroup";
import { stateValue } from "./storedValue";

/** For each section of the check-in form that the user has folded or unfolded, whether it is open. */
export const openTagSections = stateValue(
    "tags.openSections",
    z.record(z.string(), z.boolean())
);

export function listTagGroups(db: Queries): Promise<TagGroup[]> {
    return db.select().from(tagGroups).orderBy(inUsersOrder(tagGroups)).all();
}

/** Adds the group, or renames it. */
export async function putTagGroup(
    db: Queries,
    group: Omit<TagGroup, "position">
): Promise<void> {
    await db
        .insert(tagGroups)
        .values(group)
        .onConflictDoUpdate({ target: tagGroups.id, set: group });
}

/** Its tags stay, without a group. */
export function deleteTagGroup(
    db: Queries,
    id: string,
    now: Date
): Promise<void> {
    return db.transaction(async tx => {
        await tx
            .update(activityTags)
            .set({ groupId: null, updatedAt: now.toISOString() })
            .where(eq(activityTags.groupId, id));
        await tx.delete(tagGroups).where(eq(tagGroups.id, id));
    });
}
