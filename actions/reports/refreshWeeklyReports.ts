import type { Queries } from "@/database/database";
import {
    clearStaleWeeks,
    listStaleWeeks,
} from "@/database/repositories/staleWeeks";
import {
    deleteReports,
    insertReports,
    listReportsFrom,
} from "@/database/repositories/weeklyReports";
import { readWeekRecords } from "@/database/repositories/weekRecords";
import { toLocalDate, weekOf } from "@/domain/dates/localDate";
import { reviseReports, weekBefore } from "@/domain/reports/reviseReports";
import type { Clock } from "@/services/clock/clock";

export type ReportContext = { db: Queries; clock: Clock };

/**
 * Makes the stored reports agree with the records: one for every finished week
 * with a check-in, and no other. It reads only the weeks that have changed.
 */
export function refreshWeeklyReports({
    db,
    clock,
}: ReportContext): Promise<void> {
    return db.transaction(async tx => {
        const now = clock.now();
        const thisMonday = weekOf(toLocalDate(now)).from;
        // Flying west, or setting the clock back, can reopen a finished week.
        await deleteReports(tx, await listReportsFrom(tx, thisMonday));

        const stale = await listStaleWeeks(tx, thisMonday);
        if (stale[0] === undefined) return;
        const { outdated, fresh } = reviseReports(
            await listReportsFrom(tx, weekBefore(stale[0])),
            await readWeekRecords(tx, stale),
            now
        );
        await deleteReports(tx, outdated);
        await insertReports(tx, fresh);
        await clearStaleWeeks(tx, thisMonday);
    });
}
