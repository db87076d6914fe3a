import type { Queries } from "@/database/database";
import {
    findJournalSpan,
    listTimedCheckIns,
} from "@/database/repositories/longView";
import type { LocalDate } from "@/domain/dates/localDate";
import { type LongView, longViewOf } from "@/domain/insights/longView";

export async function readLongView(
    db: Queries,
    today: LocalDate
): Promise<LongView> {
    const journal = await findJournalSpan(db, today);
    return longViewOf(
        journal ? await listTimedCheckIns(db, journal) : [],
        today
    );
}
