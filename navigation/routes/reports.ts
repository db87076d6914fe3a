import type { LocalDate } from "../../domain/dates/localDate";

export type ReportsRoutes = {
    HealthLink: undefined;
    WeeklyReports: undefined;
    WeeklyReport: { weekStart: LocalDate };
};
