import type { Queries } from "@/database/database";
import {
    insertCelebration,
    listCelebrations,
} from "@/database/repositories/celebrations";
import { listStreakRuns } from "@/database/repositories/checkInRuns";
import type { LocalDate } from "@/domain/dates/localDate";
import { type Celebration, celebrationDue } from "@/domain/streak/milestones";
import { streakFromRuns } from "@/domain/streak/streak";

/** Returns the milestone that is due, if any, and marks it as celebrated for this streak. */
export async function claimCelebration(
    tx: Queries,
    today: LocalDate
): Promise<Celebration | null> {
    const streak = streakFromRuns(await listStreakRuns(tx, today), today);
    const due = celebrationDue(streak, await listCelebrations(tx));
    if (due) await insertCelebration(tx, due);
    return due;
}
