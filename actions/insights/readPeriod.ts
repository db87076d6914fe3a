import type { Queries } from "@/database/database";
import {
    findJournalSpan,
    listLoggedDays,
} from "@/database/repositories/longView";
import type { LocalDate } from "@/domain/dates/localDate";
import { type PeriodSummary, summarisePeriod } from "@/domain/insights/period";
import {
    openingLength,
    type PeriodLength,
    rangeOf,
    withPeriodBefore,
} from "@/domain/insights/periodLength";

/**
 * Sums up a period, reading only its days and those of the one before. Without a
 * length, `openingLength` chooses one. Null if the user has never checked in.
 */
export async function readPeriod(
    db: Queries,
    today: LocalDate,
    chosen?: PeriodLength
): Promise<PeriodSummary | null> {
    const journal = await findJournalSpan(db, today);
    if (!journal) return null;
    const length = chosen ?? openingLength(journal, today);
    const range = rangeOf(length, today, journal);
    const days = await listLoggedDays(db, withPeriodBefore(range, length));
    return summarisePeriod(days, length, range);
}
