import { MS_PER_MINUTE, toLocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";

const QUIET_SPELL_MS = 180 * MS_PER_MINUTE;

type Signs = { latest: MoodEntry | null; soughtHelpAt: Date | null };

/** The latest check-in is a fresh "awful", or the crisis card was just open. */
export function isHardMoment(
    { latest, soughtHelpAt }: Signs,
    now: Date
): boolean {
    const isRecent = (instant: Date) =>
        now.getTime() - instant.getTime() < QUIET_SPELL_MS;
    if (soughtHelpAt && isRecent(soughtHelpAt)) return true;
    return (
        latest?.mood === "awful" &&
        (latest.localDate === toLocalDate(now) ||
            isRecent(new Date(latest.createdAt)))
    );
}
