import type { Queries } from "@/database/database";
import {
    findLatestAttempt,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import { listNights } from "@/database/repositories/sleepNights";
import type { Answers } from "@/domain/cbt/answers";
import { collectionOf, sessionOf } from "@/domain/cbt/content/catalogue";
import { isExercise } from "@/domain/cbt/content/exercises";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { comparedDays } from "@/domain/cbt/sleep/diary";
import { sleepPlanOf } from "@/domain/cbt/sleep/sleepPlan";
import {
    answersStillValid,
    comparesWeeks,
    snapshotOf,
} from "@/domain/cbt/snapshot";
import type { Worksheet } from "@/domain/cbt/worksheet";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Snapshot } from "@/domain/entities/cbtProgress";
import { readSleepFacts } from "./sleepFacts";

/** Reads what an attempt needs from the rest of its programme, as that is today. */
export async function readWorksheet(
    db: Queries,
    attempt: SessionKey & { answers: Answers },
    today: LocalDate
): Promise<Worksheet> {
    const { programId, answers } = attempt;
    const programme = collectionOf(programId);
    const session = sessionOf(attempt);
    const standing = await readStandingAnswers(db, programId);
    const sleep = sleepPlanOf(await readSleepFacts(db, programId), today);

    const earlier: Worksheet["earlier"] = {};
    for (const past of programme.sessions) {
        if (past === session || isExercise(attempt)) break;
        const latest = await findLatestAttempt(db, {
            programId,
            sessionId: past.id,
        });
        if (latest) earlier[past.id] = answersStillValid(latest, past, sleep);
    }
    return { programme, session, answers, earlier, standing, sleep };
}

export async function readSnapshot(
    db: Queries,
    sheet: Worksheet,
    today: LocalDate
): Promise<Snapshot | null> {
    const diary = comparesWeeks(sheet.session)
        ? await listNights(db, comparedDays(today))
        : [];
    return snapshotOf(sheet, diary);
}
