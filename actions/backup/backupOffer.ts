import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    backupOfferAnswered,
    codeOfferAnswered,
    lastBackupDay,
    recoveryCode,
} from "@/database/repositories/backupState";
import { findFirstCheckInDate } from "@/database/repositories/moodEntries";
import { addDays, addMonths, type LocalDate } from "@/domain/dates/localDate";

export type BackupOfferKind = "code" | "backup";

/**
 * Home offers the recovery code a week after the first check-in, and a backup
 * after a month. Each is offered until it is answered, to someone who lacks it.
 */
export async function findBackupOffer(
    db: Queries,
    today: LocalDate
): Promise<BackupOfferKind | null> {
    const first = await findFirstCheckInDate(db);
    if (first === null || today < addDays(first, 7)) return null;

    const isBackupDue =
        addMonths(first, 1) <= today &&
        !(await backupOfferAnswered.read(db)) &&
        !(await lastBackupDay.read(db));
    if (isBackupDue) return "backup";

    const isCodeDue =
        !(await codeOfferAnswered.read(db)) &&
        !(await recoveryCode.read(db))?.isStoredElsewhere;
    return isCodeDue ? "code" : null;
}

/** A backup comes with a code, so answering its offer answers both. */
export function answerBackupOffer({ db }: Context, kind: BackupOfferKind) {
    return db.transaction(async tx => {
        await codeOfferAnswered.write(tx, true);
        if (kind === "backup") await backupOfferAnswered.write(tx, true);
    });
}
