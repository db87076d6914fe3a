import type { Queries } from "@/database/database";
import {
    findJournalSpan,
    listFeltCheckIns,
} from "@/database/repositories/longView";
import { lastDays, type LocalDate } from "@/domain/dates/localDate";
import {
    type Feelings,
    summariseFeelings,
} from "@/domain/insights/feelingDays";
import {
    type PeriodLength,
    rangeOf,
    withPeriodBefore,
} from "@/domain/insights/periodLength";

export async function readFeelings(
    db: Queries,
    today: LocalDate,
    length: PeriodLength
): Promise<Feelings> {
    const journal = (await findJournalSpan(db, today)) ?? lastDays(1, today);
    const range = rangeOf(length, today, journal);
    const checkIns = await listFeltCheckIns(
        db,
        withPeriodBefore(range, length)
    );
    return summariseFeelings(checkIns, length, range);
}
