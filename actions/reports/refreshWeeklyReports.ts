import type { Context } from "@/actions/context";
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
import { staleWeeks } from "@/database/schema/internal";
import { weeklyReports } from "@/database/schema/records";
import { toLocalDate, weekOf } from "@/domain/dates/localDate";
import { reviseReports, weekBefore } from "@/domain/reports/reviseReports";
import type { Clock } from "@/services/clock/clock";

async function remakeStaleReports(tx: Queries, now: Date) {
    const thisMonday = weekOf(toLocalDate(now)).from;
    // Flying west, or setting the clock back, can reopen a finished week.
    const [reopened, stale] = await Promise.all([
        listReportsFrom(tx, thisMonday),
        listStaleWeeks(tx, thisMonday),
    ]);
    await deleteReports(tx, reopened);

    if (stale[0] === undefined) return;
    const { outdated, fresh } = reviseReports(
        await listReportsFrom(tx, weekBefore(stale[0])),
        await readWeekRecords(tx, stale),
        now
    );
    await deleteReports(tx, outdated);
    await insertReports(tx, fresh);
    await clearStaleWeeks(tx, thisMonday);
}

/**
 * Makes the stored reports agree with the records: one for every finished week
 * with a check-in, and no other. It reads only the weeks that have changed.
 */
export function refreshWeeklyReports({
    db,
    clock,
}: {
    db: Queries;
    clock: Clock;
}): Promise<void> {
    return db.transaction(tx => remakeStaleReports(tx, clock.now()));
}

/**
 * Runs `read` in one transaction in which the reports agree with the records.
 * If they cannot be stored, as on a full disk, they are remade in memory.
 */
export function readWithFreshReports<Result>(
    { db, clock }: Context<"clock">,
    read: (tx: Queries) => Promise<Result>
): Promise<Result> {
    async function remakeThenRead(tx: Queries) {
        await remakeStaleReports(tx, clock.now());
        return read(tx);
    }
    return db
        .transaction(remakeThenRead)
        .catch(() => db.inMemory([weeklyReports, staleWeeks], remakeThenRead));
}
