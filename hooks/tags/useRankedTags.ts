import { listTags } from "@/database/repositories/activityTags";
import { listRecentTagIds } from "@/database/repositories/moodEntries";
import { activityTags, moodEntries } from "@/database/schema/records";
import { mostUsedFirst } from "@/domain/tags/tagChoice";
import { useRecords } from "@/hooks/records/useRecords";

/** Habits change, so only this many of the latest check-ins count. */
const RECENT_CHECK_INS = 200;

/** Every tag, the most used first. */
export function useRankedTags({ enabled = true } = {}) {
    return useRecords({
        key: ["rankedTags"],
        from: [activityTags, moodEntries],
        enabled,
        read: async db =>
            mostUsedFirst(
                await listTags(db),
                await listRecentTagIds(db, RECENT_CHECK_INS)
            ),
    });
}
