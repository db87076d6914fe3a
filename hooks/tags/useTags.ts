import { listTags, readTagUses } from "@/database/repositories/activityTags";
import { listGoals } from "@/database/repositories/goals";
import { listRecentTagIds } from "@/database/repositories/moodEntries";
import {
    listTagGroups,
    openTagSections,
} from "@/database/repositories/tagGroups";
import {
    activityTags,
    goals,
    moodEntries,
    tagGroups,
} from "@/database/schema/records";
import { statusOf } from "@/domain/goals/goalTargets";
import { useRecords } from "@/hooks/records/useRecords";

/** Habits change, so only this many of the latest check-ins say which tags are most used. */
const RECENT_CHECK_INS = 200;

/** Every tag, archived ones too. */
export function useTags() {
    return useRecords({ key: ["tags"], from: [activityTags], read: listTags });
}

export function useTagGroups() {
    return useRecords({
        key: ["tagGroups"],
        from: [tagGroups],
        read: listTagGroups,
    });
}

/** All that the check-in form needs to lay its tags out at once. */
export function useTagChoices() {
    return useRecords({
        key: ["tagChoices"],
        from: [activityTags, tagGroups, moodEntries, goals, openTagSections],
        read: async db => ({
            tags: await listTags(db),
            groups: await listTagGroups(db),
            recentUses: await listRecentTagIds(db, RECENT_CHECK_INS),
            goalTagIds: (await listGoals(db))
                .filter(goal => statusOf(goal) === "running")
                .map(goal => goal.tagId),
            openSections: (await openTagSections.read(db)) ?? {},
        }),
    });
}

/** What the manager shows. The counts are a read of their own, so that editing a tag does not count again. */
export function useTagsWithUses() {
    const { data: tags, isError: tagsFailed } = useTags();
    const { data: groups, isError: groupsFailed } = useTagGroups();
    const { data: uses, isError: usesFailed } = useRecords({
        key: ["tagUses"],
        from: [moodEntries],
        read: readTagUses,
    });
    return {
        data: tags && groups && uses && { tags, groups, uses },
        isError: tagsFailed || groupsFailed || usesFailed,
    };
}
