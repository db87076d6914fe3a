import type { Queries } from "@/database/database";
import {
    countAttempts,
    findLatestAttempt,
    findUnfinishedAttempt,
} from "@/database/repositories/cbtProgress";
import type { SessionKey } from "@/domain/cbt/content/programme";
import type { Worksheet } from "@/domain/cbt/worksheet";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { readWorksheet } from "./readWorksheet";

export type PastAttempt = {
    attempt: CbtProgress;
    sheet: Worksheet;
    /** How many attempts are newer. */
    age: number;
    count: number;
};

/** The attempt under way counts as the newest. */
export async function readPastAttempt(
    db: Queries,
    key: SessionKey,
    age: number
): Promise<PastAttempt | null> {
    const underWay = await findUnfinishedAttempt(db, key);
    const skip = underWay ? age - 1 : age;
    const attempt =
        skip < 0 ? underWay : await findLatestAttempt(db, key, skip);
    if (!attempt) return null;
    const sheet = await readWorksheet(db, attempt);
    return { attempt, sheet, age, count: await countAttempts(db, key) };
}
