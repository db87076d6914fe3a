import type { Queries } from "../../database/database";
import {
    findProgress,
    listAttemptIds,
} from "../../database/repositories/cbtProgress";
import type { SessionKey } from "../../domain/cbt/content/programme";
import type { Worksheet } from "../../domain/cbt/worksheet";
import type { CbtProgress } from "../../domain/entities/cbtProgress";
import { readWorksheet } from "./readWorksheet";

export type PastAttempt = {
    attempt: CbtProgress;
    sheet: Worksheet;
    /** How many attempts are newer. */
    age: number;
    count: number;
};

export async function readPastAttempt(
    db: Queries,
    key: SessionKey,
    age: number
): Promise<PastAttempt | null> {
    const ids = await listAttemptIds(db, key);
    const id = ids[age];
    const attempt = id ? await findProgress(db, id) : null;
    if (!attempt) return null;
    const sheet = await readWorksheet(db, attempt);
    return { attempt, sheet, age, count: ids.length };
}
