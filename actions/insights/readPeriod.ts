import type { Queries } from "@/database/database";
import { readRecentRecords } from "@/database/repositories/insights";
import type { LocalDate } from "@/domain/dates/localDate";
import {
    openingLength,
    type PeriodLength,
    type PeriodSummary,
    recentRange,
    summarisePeriod,
} from "@/domain/insights/period";

/**
 * Sums up the last `length` days. Without a length, `openingLength` chooses one.
 * Null if the user has never checked in.
 */
export async function readPeriod(
    db: Queries,
    today: LocalDate,
    length?: PeriodLength
): Promise<PeriodSummary | null> {
    const read = (days: PeriodLength) =>
        readRecentRecords(db, recentRange(days, today));
    let recent = await read(length ?? 30);
    // Ninety days are read only if the first read does not settle on a month.
    if (recent && !length && openingLength(recent.checkIns, today) !== 30)
        recent = await read(90);
    return (
        recent &&
        summarisePeriod(
            recent,
            length ?? openingLength(recent.checkIns, today),
            today
        )
    );
}
