import { z } from "zod";
import { localDateField } from "@/domain/entities/fields";
import { stateValue } from "./storedValue";

/**
 * The recovery code is kept in the encrypted database. Anyone who can read it there
 * can already read the records, and it is erased together with them.
 */
export const recoveryCode = stateValue(
    "recoveryCode",
    z.object({ code: z.string(), isStoredElsewhere: z.boolean() })
);

/** A code that was shown as the replacement, and has not been confirmed yet. */
export const nextRecoveryCode = stateValue("nextRecoveryCode", z.string());

export const lastBackupDay = stateValue("lastBackupDay", localDateField);

/** Written by release 1.0, when its offer of a backup was opened or dismissed. */
export const backupOfferAnswered = stateValue(
    "backupOfferAnswered",
    z.boolean()
);
