import { tagLabel } from "@/domain/entities/activityTag";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { useTags } from "@/hooks/tags/useTags";

/** A check-in's time and tags in words. Each is empty where it has none. */
export function useCheckInWords({ localTime, tagIds }: MoodEntry) {
    const formatTime = useTimeFormat();
    const { data: tags = [] } = useTags();
    return {
        time: localTime === null ? "" : formatTime(localTime),
        tags: tags
            .filter(tag => tagIds.includes(tag.id))
            .map(tagLabel)
            .join(" · "),
    };
}
