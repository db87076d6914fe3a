import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import { stateValue } from "@/database/repositories/storedValue";
import { listReports } from "@/database/repositories/weeklyReports";
import {
    daysBetween,
    DAYS_PER_WEEK,
    type LocalDate,
} from "@/domain/dates/localDate";
import { localDateField } from "@/domain/entities/fields";

/**
 * The weeks whose reports were seen. If only the latest were kept, a clock that was
 * once set ahead would hide the reports of the weeks in between.
 */
export const seenWeeks = stateValue("reports.seen", localDateField.array());

/** From its Monday: the week itself, and the two after it. */
const NEW_FOR_DAYS = 3 * DAYS_PER_WEEK;

/** The Monday of the newest report, until it has been opened, put away or grown old. */
export async function findNewReport(
    db: Queries,
    today: LocalDate
): Promise<LocalDate | null> {
    const [[newest], seen] = await Promise.all([
        listReports(db, { limit: 1, offset: 0 }),
        seenWeeks.read(db),
    ]);
    return newest &&
        daysBetween(newest.weekStart, today) < NEW_FOR_DAYS &&
        !seen?.includes(newest.weekStart)
        ? newest.weekStart
        : null;
}

export function markReportSeen(
    { db }: Context,
    weekStart: LocalDate
): Promise<void> {
    return db.transaction(async tx => {
        const seen = (await seenWeeks.read(tx)) ?? [];
        if (!seen.includes(weekStart))
            await seenWeeks.write(tx, [...seen, weekStart]);
    });
}
