import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import { toInstant } from "@/domain/dates/localDate";
import type { Seeder } from "./sample";

/** Reports are never made up: the app works them out from the other records. */
export const seedReports: Seeder = (tx, { today }) =>
    refreshWeeklyReports({ db: tx, clock: { now: () => toInstant(today) } });
