import type { Queries } from "@/database/database";
import {
    countAttempts,
    findLatestAttempt,
    findProgress,
    findUnfinishedAttempt,
    hasAttempts,
    listAttemptIds,
} from "@/database/repositories/cbtProgress";
import { findSession } from "@/domain/cbt/content/catalogue";
import { isExercise } from "@/domain/cbt/content/exercises";
import type { SessionKey } from "@/domain/cbt/content/programme";
import type { Worksheet } from "@/domain/cbt/worksheet";
import type { LocalDate } from "@/domain/dates/localDate";
import type { CbtProgress, Snapshot } from "@/domain/entities/cbtProgress";
import { readSnapshot, readWorksheet } from "./readWorksheet";

/** One attempt by its id, or by how many of its session's attempts are newer. */
export type WhichAttempt =
    { attemptId: string } | (SessionKey & { age?: number });

export type PastAttempt = {
    attempt: CbtProgress;
    sheet: Worksheet;
    /**
     * As stored when the attempt was finished. For an unfinished one, it is made
     * from today's records.
     */
    snapshot: Snapshot | null;
    /** How many attempts are newer. The one under way counts as the newest. */
    age: number;
    /** Of the session's attempts. An exercise stands alone, so it counts 1. */
    count: number;
    isAloneInProgramme: boolean;
};

async function findByAge(db: Queries, key: SessionKey, age = 0) {
    const underWay = await findUnfinishedAttempt(db, key);
    const skip = underWay ? age - 1 : age;
    const attempt =
        skip < 0 ? underWay : await findLatestAttempt(db, key, skip);
    return attempt && { attempt, age };
}

async function findById(db: Queries, id: string) {
    const attempt = await findProgress(db, id);
    if (!attempt || !findSession(attempt)) return null;
    if (isExercise(attempt)) return { attempt, age: 0 };
    const underWay = await findUnfinishedAttempt(db, attempt);
    if (underWay?.id === id) return { attempt, age: 0 };
    const newer = (await listAttemptIds(db, attempt)).indexOf(id);
    return { attempt, age: underWay ? newer + 1 : newer };
}

export async function readPastAttempt(
    db: Queries,
    which: WhichAttempt,
    today: LocalDate
): Promise<PastAttempt | null> {
    const found = await ("attemptId" in which
        ? findById(db, which.attemptId)
        : findByAge(db, which, which.age));
    if (!found) return null;
    const { attempt } = found;
    const sheet = await readWorksheet(db, attempt, today);
    const hasOthers = await hasAttempts(db, attempt.programId, attempt.id);
    return {
        ...found,
        sheet,
        snapshot:
            attempt.status === "completed"
                ? attempt.snapshot
                : await readSnapshot(db, sheet, today),
        count: isExercise(attempt) ? 1 : await countAttempts(db, attempt),
        isAloneInProgramme: !hasOthers,
    };
}
