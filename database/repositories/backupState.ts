import { z } from "zod";
import { localDateField } from "@/domain/entities/fields";
import { stateValue } from "./storedValue";

/**
 * The code opens nothing that this database does not hold, so it is kept
 * here, where it lasts exactly as long as the journal does.
 */
export const recoveryCode = stateValue(
    "recoveryCode",
    z.object({ code: z.string(), isStoredElsewhere: z.boolean() })
);

export const lastBackupDay = stateValue("lastBackupDay", localDateField);

export const backupOfferAnswered = stateValue(
    "backupOfferAnswered",
    z.boolean()
);
