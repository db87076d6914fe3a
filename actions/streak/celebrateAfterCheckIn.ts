import type { Context } from "@/actions/context";
import { listStreakRuns } from "@/database/repositories/checkInRuns";
import { findLatestCheckIn } from "@/database/repositories/moodEntries";
import { addDays, type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import type { Mood } from "@/domain/entities/moodEntry";
import { isHardMoment } from "@/domain/mood/hardMoment";
import type { ReachedMilestone } from "@/domain/streak/milestones";
import { streakFromRuns } from "@/domain/streak/streak";
import { claimCelebration } from "./claimCelebration";

/**
 * The milestone to celebrate after a check-in, if any. At a hard moment it is left
 * for a later check-in.
 */
export function celebrateAfterCheckIn(
    { db, clock }: Context<"clock">,
    { mood, soughtHelpAt }: { mood: Mood; soughtHelpAt: Date | null }
): Promise<ReachedMilestone | null> {
    const now = clock.now();
    const today = toLocalDate(now);
    return db.transaction(async tx => {
        const latest = await findLatestCheckIn(tx, today);
        if (mood === "awful" || isHardMoment({ latest, soughtHelpAt }, now))
            return null;
        const claimed = await claimCelebration(tx, today);
        if (!claimed) return null;

        const readStreak = async (day: LocalDate) =>
            streakFromRuns(await listStreakRuns(tx, day), day);
        const streakLength = (await readStreak(today)).length;
        const dayBeforeStreak = addDays(claimed.localDate, -streakLength);
        const earlierBest = (await readStreak(dayBeforeStreak)).best;
        return { days: claimed.days, streakLength, earlierBest };
    });
}
