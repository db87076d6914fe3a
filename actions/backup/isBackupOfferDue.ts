import type { Queries } from "@/database/database";
import {
    backupOfferAnswered,
    lastBackupDay,
} from "@/database/repositories/backupState";
import { findFirstCheckInDate } from "@/database/repositories/moodEntries";
import { addMonths, type LocalDate } from "@/domain/dates/localDate";

/** After a month of check-ins, for someone who has no backup. */
export async function isBackupOfferDue(
    db: Queries,
    today: LocalDate
): Promise<boolean> {
    if ((await backupOfferAnswered.read(db)) || (await lastBackupDay.read(db)))
        return false;
    const first = await findFirstCheckInDate(db);
    return first !== null && addMonths(first, 1) <= today;
}
