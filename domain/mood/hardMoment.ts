import { MS_PER_MINUTE, toLocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";

const QUIET_HOURS_MS = 180 * MS_PER_MINUTE;

/**
 * True within three hours before or after `start`. So if a clock that ran ahead
 * stored it, the quiet hours still cannot last for days.
 */
export function isWithinQuietHours(start: Date | null, now: Date): boolean {
    return (
        start !== null &&
        Math.abs(now.getTime() - start.getTime()) < QUIET_HOURS_MS
    );
}

type Signs = { latest: MoodEntry | null; soughtHelpAt: Date | null };

/** True soon after an awful check-in or the crisis card. See docs/safety.md. */
export function isHardMoment(
    { latest, soughtHelpAt }: Signs,
    now: Date
): boolean {
    if (isWithinQuietHours(soughtHelpAt, now)) return true;
    return (
        latest?.mood === "awful" &&
        (latest.localDate === toLocalDate(now) ||
            isWithinQuietHours(new Date(latest.createdAt), now))
    );
}
