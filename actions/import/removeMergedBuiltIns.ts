import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { deleteByKeys } from "@/database/repositories/importedRecords";
import type { ActivityTag } from "@/domain/entities/activityTag";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";

/**
 * A new phone starts with every built-in tag, even one that its backup has merged
 * into another. This removes those that were never used or edited here, and
 * returns them.
 */
export async function removeMergedBuiltIns(
    tx: Queries
): Promise<ActivityTag[]> {
    const tags = await listTags(tx);
    const mergedIds = new Set(tags.flatMap(tag => Object.keys(tag.mergedTags)));
    const untouched = tags.filter(
        ({ id, builtIn, updatedAt }) =>
            builtIn && updatedAt === NEVER_EDITED && mergedIds.has(id)
    );
    if (untouched.length === 0) return [];

    await deleteByKeys(
        tx,
        "ActivityTag",
        untouched.map(tag => tag.id)
    );
    const remaining = new Set((await listTags(tx)).map(tag => tag.id));
    return untouched.filter(tag => !remaining.has(tag.id));
}
