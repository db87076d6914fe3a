import type { Context } from "@/actions/context";
import type { Page } from "@/database/page";
import { listReports } from "@/database/repositories/weeklyReports";
import { readWeekDays } from "@/database/repositories/weekRecords";
import { weekStoryOf } from "@/domain/reports/weekStory";
import type { Week } from "./readWeek";
import { readWithFreshReports } from "./refreshWeeklyReports";

export type WeekSummary = Pick<Week, "report" | "days" | "story">;

/** Newest first. */
export function listWeeks(
    context: Context<"clock">,
    page: Page
): Promise<WeekSummary[]> {
    return readWithFreshReports(context, async tx => {
        const reports = await listReports(tx, page);
        const mondays = reports.map(report => report.weekStart);
        const weeks = await readWeekDays(tx, mondays);
        return weeks.flatMap((days, index) => {
            const report = reports[index];
            return report ? { report, days, story: weekStoryOf(days) } : [];
        });
    });
}
