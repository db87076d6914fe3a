import type { Page } from "@/database/page";
import { listReports } from "@/database/repositories/weeklyReports";
import { readWeekRecords } from "@/database/repositories/weekRecords";
import { tellWeek } from "@/domain/reports/weekStory";
import type { Week } from "./readWeek";
import {
    refreshWeeklyReports,
    type ReportContext,
} from "./refreshWeeklyReports";

export type WeekSummary = Pick<Week, "report" | "days" | "story">;

/** Newest first. */
export function listWeeks(
    { db, clock }: ReportContext,
    page: Page
): Promise<WeekSummary[]> {
    return db.transaction(async tx => {
        await refreshWeeklyReports({ db: tx, clock });
        const reports = await listReports(tx, page);
        const mondays = reports.map(report => report.weekStart);
        const weeks = await readWeekRecords(tx, mondays);
        return weeks.flatMap(({ days }, index) => {
            const report = reports[index];
            return report ? { report, days, story: tellWeek(days) } : [];
        });
    });
}
