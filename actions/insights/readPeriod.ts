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

/** The last `length` days, or whichever length suits the journal best. Null if it has no check-in. */
export async function readPeriod(
    db: Queries,
    today: LocalDate,
    length?: PeriodLength
): Promise<PeriodSummary | null> {
    const read = (days: PeriodLength) =>
        readRecentRecords(db, recentRange(days, today));
    let recent = await read(length ?? 30);
    // Only a new or quiet journal needs a longer look before it is chosen.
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
