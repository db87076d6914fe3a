import type { Context } from "@/actions/context";
import { listExperiments } from "@/actions/experiments/readExperiments";
import { readGoalWeeks } from "@/actions/goals/readGoals";
import { listTags } from "@/database/repositories/activityTags";
import { listHealthDays } from "@/database/repositories/healthDaily";
import {
    findNeighbours,
    findReport,
} from "@/database/repositories/weeklyReports";
import { readWeekRecords } from "@/database/repositories/weekRecords";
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

/** Null for a week that has no check-in, or has not ended. */
export function readWeek(
    context: Context<"clock">,
    weekStart: LocalDate
): Promise<Week | null> {
    return readWithFreshReports(context, async tx => {
        const report = await findReport(tx, weekStart);
        const [before, records] = await readWeekRecords(tx, [
            weekBefore(weekStart),
            weekStart,
        ]);
        if (!report || !records) return null;

        const tags = await listTags(tx);
        const named = (ranked: RankedTag) => {
            const tag = tags.find(({ id }) => id === ranked.id);
            return tag ? { ...ranked, name: tag.name, icon: tag.icon } : [];
        };
        const { best, hardest } = rankTags(
            withoutTagOnTest(records.days, await listExperiments(tx))
        );
        const { earlier, later } = await findNeighbours(tx, weekStart);
        const carriedIn =
            earlier?.weekStart === weekBefore(weekStart) ? earlier.streak : 0;
        return {
            report,
            days: records.days,
            daysBefore: before?.days.length ?? 0,
            story: weekStoryOf(records.days),
            bestTags: best.flatMap(named),
            hardestTags: hardest.flatMap(named),
            streak: streakThrough(records, carriedIn),
            health: await listHealthDays(tx, weekOf(weekStart)),
            goals: await readGoalWeeks(
                tx,
                weekOf(weekStart),
                toLocalDate(context.clock.now())
            ),
            earlier: earlier?.weekStart ?? null,
            later: later?.weekStart ?? null,
        };
    });
}
