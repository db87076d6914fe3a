import { eveningBefore } from "@/domain/checkIn/checkInForm";
import { addDays, momentOf } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isHardMood } from "@/domain/mood/moodScale";

const DAYBREAK = "06:00";

/**
 * The frog's question when yesterday ended on a low or awful check-in and today
 * has none yet, or when today's latest was in the small hours. Those are still
 * that same night.
 */
export function morningAfterWords(
    latest: MoodEntry | null,
    now: Date
): string | null {
    const present = momentOf(now);
    const today = present.localDate;
    if (!latest || !isHardMood(latest.mood)) return null;
    const isBeforeNoon = present.localTime < "12:00";
    if (eveningBefore(latest, today))
        return present.localTime >= DAYBREAK && isBeforeNoon
            ? "Last night was heavy. How is this morning?"
            : null;
    if (latest.localDate !== addDays(today, -1)) return null;
    if (eveningBefore(present, today)) return null;
    return isBeforeNoon
        ? "Yesterday was heavy. How is this morning?"
        : "Yesterday was heavy. How is today going?";
}
