import { eveningBefore, momentOf } from "@/domain/checkIn/checkInForm";
import { addDays } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isHardMood } from "@/domain/mood/moodScale";

/**
 * The frog's question when yesterday ended on a low or awful check-in and today
 * has none yet. The small hours are still that same night.
 */
export function morningAfterWords(
    latest: MoodEntry | null,
    now: Date
): string | null {
    const present = momentOf(now);
    const today = present.localDate;
    if (latest?.localDate !== addDays(today, -1)) return null;
    if (!isHardMood(latest.mood) || eveningBefore(present, today)) return null;
    return present.localTime < "12:00"
        ? "Yesterday was heavy. How is this morning?"
        : "Yesterday was heavy. How is today going?";
}
