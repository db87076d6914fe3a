import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    checkInDraft,
    listCheckInDrafts,
} from "@/database/repositories/checkInDrafts";
import {
    findCheckIn,
    listCheckIns,
    putCheckIn,
} from "@/database/repositories/moodEntries";
import { lastDays, toLocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";

export type TagTodayResult =
    | { outcome: "added"; checkInId: string }
    | { outcome: "alreadyThere" }
    /** `draftId` is a check-in that was begun for today. */
    | { outcome: "needsCheckIn"; draftId?: string };

/** Unsaved changes to the check-in follow, or saving them would undo this. */
async function changeTags(
    tx: Queries,
    checkIn: MoodEntry,
    change: (tagIds: string[]) => string[],
    now: Date
) {
    await putCheckIn(tx, {
        ...checkIn,
        tagIds: change(checkIn.tagIds),
        updatedAt: now.toISOString(),
    });
    const stored = checkInDraft(checkIn.id);
    const draft = await stored.read(tx);
    if (draft)
        await stored.write(tx, { ...draft, tagIds: change(draft.tagIds) });
}

/** "Did it": adds the tag to today's latest check-in. It never makes a check-in, since that needs a mood. */
export function tagToday(
    { db, clock }: Context<"clock">,
    tagId: string
): Promise<TagTodayResult> {
    const now = clock.now();
    const today = toLocalDate(now);
    return db.transaction(async tx => {
        const checkIns = await listCheckIns(tx, lastDays(1, today));
        const [latest] = checkIns;
        if (!latest) {
            const draft = (await listCheckInDrafts(tx)).find(
                ({ isNew, localDate }) => isNew && localDate === today
            );
            return { outcome: "needsCheckIn", draftId: draft?.id };
        }
        if (checkIns.some(({ tagIds }) => tagIds.includes(tagId)))
            return { outcome: "alreadyThere" };

        await changeTags(tx, latest, ids => [...new Set([...ids, tagId])], now);
        return { outcome: "added", checkInId: latest.id };
    });
}

export function undoTagToday(
    { db, clock }: Context<"clock">,
    { checkInId, tagId }: { checkInId: string; tagId: string }
): Promise<void> {
    return db.transaction(async tx => {
        const checkIn = await findCheckIn(tx, checkInId);
        const without = (ids: string[]) => ids.filter(id => id !== tagId);
        if (checkIn) await changeTags(tx, checkIn, without, clock.now());
    });
}
