import type { Queries } from "../../database/database";
import {
    backupOfferAnswered,
    recoveryCode,
} from "../../database/repositories/backupState";
import { findFirstCheckInDate } from "../../database/repositories/firstCheckIn";
import { addMonths, type LocalDate } from "../../domain/dates/localDate";

/** After a month of check-ins, for someone who has not met backups yet. */
export async function isBackupOfferDue(
    db: Queries,
    today: LocalDate
): Promise<boolean> {
    if ((await backupOfferAnswered.read(db)) || (await recoveryCode.read(db)))
        return false;
    const first = await findFirstCheckInDate(db);
    return first !== null && addMonths(first, 1) <= today;
}
