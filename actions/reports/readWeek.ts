import type { Context } from "@/actions/context";
import { listExperiments } from "@/actions/experiments/readExperiments";
import { readGoalWeeks } from "@/actions/goals/readGoals";
import type { Queries } from "@/database/database";
import { listTags } from "@/database/repositories/activityTags";
import { listHealthDays } from "@/database/repositories/healthDaily";
import {
    findNeighbours,
    findReport,
} from "@/database/repositories/weeklyReports";
import { readWeekDays } from "@/database/repositories/weekRecords";
import { type LocalDate, toLocalDate, weekOf } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { HealthDaily } from "@/domain/entities/healthDaily";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";
import { findOpen, type TaggedExperiment } from "@/domain/experiments/plan";
import type { GoalProgress } from "@/domain/goals/goalWeeks";
import { type RankedTag, rankTags } from "@/domain/reports/rankTags";
import { weekBefore } from "@/domain/reports/reviseReports";
import type { ReportDay } from "@/domain/reports/week";
import { weekStoryOf, type WeekStory } from "@/domain/reports/weekStory";
import { streakThrough, type WeekStreak } from "@/domain/reports/weekStreak";
import { awaitAll } from "@/domain/work/awaitAll";
import { readWithFreshReports } from "./refreshWeeklyReports";

export type NamedTag = RankedTag & Pick<ActivityTag, "name" | "icon">;

/** A report with all that its page shows. */
export type Week = {
    report: WeeklyReport;
    days: ReportDay[];
    /** How many days of the week before have a check-in. */
    daysBefore: number;
    story: WeekStory;
    bestTags: NamedTag[];
    hardestTags: NamedTag[];
    streak: WeekStreak;
    health: HealthDaily[];
    goals: GoalProgress[];
    earlier: LocalDate | null;
    later: LocalDate | null;
};

/** To rank the tag of an open experiment on its days would give a running result. */
function withoutTagOnTest(days: ReportDay[], all: TaggedExperiment[]) {
    const open = findOpen(all)?.experiment;
    if (!open || days.every(day => day.localDate < open.since)) return days;
    return days.map(day => ({
        ...day,
        tagIds: day.tagIds.filter(id => id !== open.tagId),
    }));
}

/** What a report says of the week's moods and tags, which is all that its card for the coach needs. */
async function readMoodsAndTags(tx: Queries, weekStart: LocalDate) {
    const [report, [days = []], experiments] = await Promise.all([
        findReport(tx, weekStart),
        readWeekDays(tx, [weekStart]),
        listExperiments(tx),
    ]);
    if (!report) return null;

    const { best, hardest } = rankTags(withoutTagOnTest(days, experiments));
    const ids = [...best, ...hardest].map(({ id }) => id);
    const tags = await listTags(tx, ids);
    const named = (ranked: RankedTag) => {
        const tag = tags.find(({ id }) => id === ranked.id);
        return tag ? { ...ranked, name: tag.name, icon: tag.icon } : [];
    };
    return {
        report,
        days,
        story: weekStoryOf(days),
        bestTags: best.flatMap(named),
        hardestTags: hardest.flatMap(named),
    };
}

/** Like `readWeek`, with only its moods and tags. */
export function readWeekInBrief(
    context: Context<"clock">,
    weekStart: LocalDate
) {
    return readWithFreshReports(context, tx => readMoodsAndTags(tx, weekStart));
}

/** Null for a week that has no check-in, or has not ended. */
export function readWeek(
    context: Context<"clock">,
    weekStart: LocalDate
): Promise<Week | null> {
    const today = toLocalDate(context.clock.now());
    return readWithFreshReports(context, async tx => {
        const { brief, before, neighbours, ...records } = await awaitAll({
            brief: readMoodsAndTags(tx, weekStart),
            before: readWeekDays(tx, [weekBefore(weekStart)]),
            neighbours: findNeighbours(tx, weekStart),
            health: listHealthDays(tx, weekOf(weekStart)),
            goals: readGoalWeeks(tx, weekOf(weekStart), today),
        });
        if (!brief) return null;

        const { earlier, later } = neighbours;
        const carriedIn =
            earlier?.weekStart === weekBefore(weekStart) ? earlier.streak : 0;
        return {
            ...brief,
            ...records,
            daysBefore: before.flat().length,
            streak: streakThrough({ weekStart, days: brief.days }, carriedIn),
            earlier: earlier?.weekStart ?? null,
            later: later?.weekStart ?? null,
        };
    });
}
