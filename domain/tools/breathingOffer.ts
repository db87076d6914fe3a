import { MS_PER_MINUTE, toLocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { isHardMood } from "@/domain/mood/moodScale";

const OFFER_LASTS_MS = 120 * MS_PER_MINUTE;

/** For a while after a low or awful check-in, unless a tool has been finished since. */
export function callsForBreathing(
    checkIn: MoodEntry,
    lastToolAt: string | null,
    now: Date
): boolean {
    const madeAt = Date.parse(checkIn.createdAt);
    const age = now.getTime() - madeAt;
    return (
        isHardMood(checkIn.mood) &&
        // Filling in a hard day from last week says nothing about now.
        checkIn.localDate >=
            toLocalDate(new Date(now.getTime() - OFFER_LASTS_MS)) &&
        Math.abs(age) < OFFER_LASTS_MS &&
        (lastToolAt === null || Date.parse(lastToolAt) < madeAt)
    );
}
