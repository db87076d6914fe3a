import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";

/** A check-in's time and tags in words. Each is empty where it has none. */
export function useCheckInWords(
    { localTime, tagIds }: MoodEntry,
    allTags: ActivityTag[] = []
) {
    const formatTime = useTimeFormat();
    const ownTags = allTags.filter(tag => tagIds.includes(tag.id));
    return {
        time: localTime === null ? "" : formatTime(localTime),
        tags: ownTags.map(tagLabel).join(" · "),
        /** For `TagNames`, which adds their icons. */
        ownTags,
    };
}
