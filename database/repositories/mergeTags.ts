import { eq } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { redirectReferences } from "@/database/referredTo";
import { activityTags } from "@/database/schema/records";
import { toLocalDate } from "@/domain/dates/localDate";
import {
    type ActivityTag,
    joinTags,
    namesOfTag,
} from "@/domain/entities/activityTag";
import { endedGoal, goalEndedByMerge } from "@/domain/goals/goalTargets";
import { withCurrentIds } from "@/domain/tags/tagChoice";
import { nameKeysAmong } from "@/domain/text/names";
import { listTags, updateTag } from "./activityTags";
import { checkInDraft, listCheckInDrafts } from "./checkInDrafts";
import { listGoals, putGoal } from "./goals";
import { shownHeadlines } from "./insights";

/**
 * Gives `kept` everything that names `merged`, and removes `merged`. The
 * check-ins do not count as edited, so a real edit on another phone still wins
 * an import. Call it inside a transaction.
 */
export async function mergeTagInto(
    tx: Queries,
    { merged, kept }: { merged: ActivityTag; kept: ActivityTag },
    now: Date
): Promise<ActivityTag> {
    const joined = { ...joinTags(kept, merged), updatedAt: now.toISOString() };
    await updateTag(tx, kept.id, joined);
    await tx.delete(activityTags).where(eq(activityTags.id, merged.id));
    const spare = goalEndedByMerge(await listGoals(tx), {
        mergedId: merged.id,
        keptId: kept.id,
    });
    if (spare)
        await putGoal(tx, {
            ...endedGoal(spare, toLocalDate(now)),
            updatedAt: joined.updatedAt,
        });
    await redirectReferences(tx, "ActivityTag", merged.id, kept.id);

    for (const { id, isNew, ...draft } of await listCheckInDrafts(tx))
        if (draft.tagIds.includes(merged.id))
            await checkInDraft(id).write(tx, {
                ...draft,
                tagIds: withCurrentIds(draft.tagIds, [joined]),
            });

    // Where both tags had a pattern, the kept tag's is the one to remember.
    const shown = (await shownHeadlines.read(tx)) ?? [];
    const hasOwn = shown.some(({ id }) => id === kept.id);
    await shownHeadlines.write(
        tx,
        shown.flatMap(headline => {
            if (headline.id !== merged.id) return headline;
            return hasOwn ? [] : { ...headline, id: kept.id };
        })
    );
    return joined;
}

/** Merges tags whose names differ only by letter case. Release 1.0 kept some apart, such as "Fußball" and "FUSSBALL". */
export async function mergeNamesakeTags(tx: Queries, now: Date): Promise<void> {
    const byName = new Map<string, ActivityTag>();
    const tags = await listTags(tx);
    const keyOf = nameKeysAmong(tags.flatMap(namesOfTag));
    for (const tag of tags) {
        const key = keyOf(tag.name);
        const kept = byName.get(key);
        byName.set(
            key,
            kept ? await mergeTagInto(tx, { merged: tag, kept }, now) : tag
        );
    }
}
