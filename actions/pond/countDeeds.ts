import { GOAL_TABLES, readGoalWeeks } from "@/actions/goals/readGoals";
import type { Queries } from "@/database/database";
import { DEED_COUNTERS } from "@/database/repositories/deeds";
import { findFirstCheckInDate } from "@/database/repositories/moodEntries";
import {
    cbtProgress,
    journalEntries,
    toolSessions,
} from "@/database/schema/records";
import { daysBetween, type LocalDate } from "@/domain/dates/localDate";
import type { Visitor } from "@/domain/entities/visitor";
import { meansLessCare } from "@/domain/goals/goalSafety";
import { lastWeeks } from "@/domain/goals/goalWeeks";
import { mostNeeded, stillToCome } from "@/domain/pond/arrivals";
import type { Deed, DeedCounts } from "@/domain/pond/visitorKind";

export const DEED_TABLES = [
    ...GOAL_TABLES,
    journalEntries,
    toolSessions,
    cbtProgress,
];

const GOAL_WEEKS_COUNTED = 26;

async function countKeptWeeks(db: Queries, today: LocalDate) {
    const range = lastWeeks(GOAL_WEEKS_COUNTED, today);
    const kept = (await readGoalWeeks(db, range, today))
        .filter(({ goal, tag }) => !meansLessCare(tag.name, goal.direction))
        .flatMap(({ weeks }) => weeks.filter(week => week.outcome === "kept"));
    return new Set(kept.map(week => week.weekStart)).size;
}

async function countDeed(
    db: Queries,
    deed: Deed,
    enough: number,
    today: LocalDate
) {
    if (deed === "goalWeeks") return countKeptWeeks(db, today);
    if (deed === "daysSinceFirst")
        return daysBetween((await findFirstCheckInDate(db)) ?? today, today);
    return DEED_COUNTERS[deed](db, { enough, today });
}

/** Counts only what a visitor is still waiting for, so a full pond reads nothing. */
export async function countDeeds(
    db: Queries,
    met: readonly Visitor[],
    today: LocalDate
): Promise<DeedCounts> {
    const counts = [...mostNeeded(stillToCome(met))].map(
        async ([deed, enough]) =>
            [deed, await countDeed(db, deed, enough, today)] as const
    );
    return Object.fromEntries(await Promise.all(counts));
}
