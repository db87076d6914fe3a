import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";

/** A check-in's time and tags in words. Each is empty where it has none. */
export function useCheckInWords(
    { localTime, tagIds }: MoodEntry,
    allTags: ActivityTag[] = []
) {
    const formatTime = useTimeFormat();
    return {
        time: localTime === null ? "" : formatTime(localTime),
        tags: allTags
            .filter(tag => tagIds.includes(tag.id))
            .map(tagLabel)
            .join(" · "),
    };
}
