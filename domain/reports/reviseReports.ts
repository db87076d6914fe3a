import {
    addDays,
    DAYS_PER_WEEK,
    type LocalDate,
    MONDAY,
    weekdayOf,
} from "@/domain/dates/localDate";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";
import { averageOfDays } from "@/domain/mood/moodScale";
import { streakOn } from "@/domain/streak/streak";
import { rankTags } from "./rankTags";
import { tidyScore, type WeekRecords } from "./week";

export function weekBefore(monday: LocalDate): LocalDate {
    return addDays(monday, -DAYS_PER_WEEK);
}

/** The week's report as if no week came before it. */
function reportAlone(week: WeekRecords, createdAt: string): WeeklyReport {
    const { weekStart, days, ...counts } = week;
    const { best, hardest } = rankTags(days);
    const nextMonday = addDays(weekStart, DAYS_PER_WEEK);
    const dates = days.map(day => day.localDate);
    return {
        weekStart,
        avgMood: tidyScore(averageOfDays(days)),
        deltaVsPrev: null,
        topTags: best.map(tag => tag.id),
        lowTags: hardest.map(tag => tag.id),
        streak: streakOn(dates, nextMonday).length,
        ...counts,
        createdAt,
    };
}

/** Fills in the two fields that depend on the week before. */
function following(
    previous: WeeklyReport | undefined,
    report: WeeklyReport
): WeeklyReport {
    const isUnbroken = report.streak >= DAYS_PER_WEEK;
    return {
        ...report,
        deltaVsPrev: previous
            ? tidyScore(report.avgMood - previous.avgMood)
            : null,
        streak: isUnbroken
            ? DAYS_PER_WEEK + (previous?.streak ?? 0)
            : report.streak,
    };
}

const byWeek = (reports: readonly WeeklyReport[]) =>
    new Map(reports.map(report => [report.weekStart, report]));

const notIn =
    (others: Map<LocalDate, WeeklyReport>) => (report: WeeklyReport) =>
        JSON.stringify(report) !== JSON.stringify(others.get(report.weekStart));

/**
 * Remakes the reports of the `changed` weeks, and carries the change of mood
 * and the streak on into later ones without their records being read.
 * `stored` holds every report from the week before the first changed one.
 */
export function reviseReports(
    stored: readonly WeeklyReport[],
    changed: readonly WeekRecords[],
    now: Date
): { outdated: WeeklyReport[]; fresh: WeeklyReport[] } {
    const reports = byWeek(
        stored.filter(report => weekdayOf(report.weekStart) === MONDAY)
    );
    for (const week of changed) {
        const createdAt =
            reports.get(week.weekStart)?.createdAt ?? now.toISOString();
        if (week.days.length === 0) reports.delete(week.weekStart);
        else reports.set(week.weekStart, reportAlone(week, createdAt));
    }
    const affected = [...reports]
        .filter(([monday]) => changed.some(week => week.weekStart <= monday))
        .sort(([a], [b]) => (a < b ? -1 : 1));
    for (const [monday, report] of affected)
        reports.set(monday, following(reports.get(weekBefore(monday)), report));
    return {
        outdated: stored.filter(notIn(reports)),
        fresh: [...reports.values()].filter(notIn(byWeek(stored))),
    };
}
