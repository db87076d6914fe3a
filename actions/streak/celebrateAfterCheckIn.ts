import type { Context } from "@/actions/context";
import { findLatestCheckIn } from "@/database/repositories/moodEntries";
import { toLocalDate } from "@/domain/dates/localDate";
import type { Mood } from "@/domain/entities/moodEntry";
import { isHardMoment } from "@/domain/mood/hardMoment";
import { claimCelebration } from "./claimCelebration";

/** Claims the milestone that is due after a check-in. At a hard moment it waits for a later one. */
export function celebrateAfterCheckIn(
    { db, clock }: Context<"clock">,
    { mood, soughtHelpAt }: { mood: Mood; soughtHelpAt: Date | null }
): Promise<number | null> {
    const now = clock.now();
    const today = toLocalDate(now);
    return db.transaction(async tx => {
        const latest = await findLatestCheckIn(tx, today);
        if (mood === "awful" || isHardMoment({ latest, soughtHelpAt }, now))
            return null;
        return (await claimCelebration(tx, today))?.days ?? null;
    });
}
