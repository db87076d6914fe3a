import type { LocalDate } from "../../domain/dates/localDate";

export type ReportsRoutes = {
    WeeklyReports: undefined;
    WeeklyReport: { weekStart: LocalDate };
};
