import { listExperiments } from "@/actions/experiments/readExperiments";
import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { listAmounts, listHeldValues } from "@/database/repositories/amounts";
import { listHealthDays } from "@/database/repositories/healthDaily";
import { listScoredCheckIns } from "@/database/repositories/insights";
import {
    activityTags,
    amounts,
    experiments,
    healthDaily,
    moodEntries,
} from "@/database/schema/records";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import { findOpen } from "@/domain/experiments/plan";
import { withoutUnfinishedSteps } from "@/domain/health/healthDays";
import { withBackDatedDays } from "@/domain/patterns/backDating";
import { withDailyValues } from "@/domain/patterns/patternInput";

/** The tables that patterns are found in. */
export const PATTERN_TABLES = [
    moodEntries,
    activityTags,
    amounts,
    healthDaily,
    experiments,
];

/**
 * The whole journal or a range of it, as the engine takes it. The reads share one
 * turn, so no write comes between them.
 */
export async function readPatternRecords(
    db: Queries,
    today: LocalDate,
    range?: DateRange
) {
    const [entries, tags, health, tracked, held, tried] = await Promise.all([
        listScoredCheckIns(db, range),
        listTags(db),
        listHealthDays(db, range),
        listAmounts(db),
        listHeldValues(db, range),
        listExperiments(db),
    ]);
    const testedTagId = findOpen(tried)?.tag.id;
    return {
        entries,
        // A pattern for it would be a running result. Like an archived tag, it can still explain another.
        tags: withBackDatedDays(tags, entries).map(tag =>
            tag.id === testedTagId ? { ...tag, archived: true } : tag
        ),
        /** The tag of the open experiment. */
        testedTagId,
        health: withoutUnfinishedSteps(health, today),
        numbers: withDailyValues(tracked, held),
    };
}

export type PatternRecords = Awaited<ReturnType<typeof readPatternRecords>>;
