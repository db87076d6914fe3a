import type { Queries } from "@/database/database";
import {
    findLastFinished,
    findLastFinishedWithin,
} from "@/database/repositories/cbtProgress";
import { listPractised } from "@/database/repositories/practised";
import { listSessionTallies } from "@/database/repositories/sessionTallies";
import { listNewestNights } from "@/database/repositories/sleepNights";
import { findSession } from "@/domain/cbt/content/catalogue";
import { safetyAnswersIn } from "@/domain/cbt/sleep/safetyAnswers";
import {
    SLEEP_PROGRAMME_ID,
    type SleepFacts,
    type SleepPlan,
    sleepPlanOf,
} from "@/domain/cbt/sleep/sleepPlan";
import { answersStillValid } from "@/domain/cbt/snapshot";
import { progressOf, type WeeksPractice } from "@/domain/cbt/weeksPractice";
import { practiceIn } from "@/domain/cbt/worksheet";
import {
    DAYS_PER_WEEK,
    lastDays,
    type LocalDate,
} from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { readSleepFacts } from "./sleepFacts";

/** What the user chose to practise in a finished session, while it still holds. */
function practiceOf(attempt: CbtProgress | null, sleep: SleepPlan) {
    const session = attempt && findSession(attempt);
    if (!attempt || !session) return null;
    return practiceIn(session, answersStillValid(attempt, session, sleep));
}

/** The practice from the latest session of any programme, for a week after it was finished. */
export async function findWeeksPractice(
    db: Queries,
    today: LocalDate
): Promise<WeeksPractice | null> {
    const attempt = await findLastFinishedWithin(
        db,
        lastDays(DAYS_PER_WEEK, today)
    );
    if (!attempt) return null;
    const { id: attemptId, programId } = attempt;
    const sleep = sleepPlanOf(await readSleepFacts(db, programId), today);
    const chosen = practiceOf(attempt, sleep);
    if (!chosen) return null;

    const { label: words, tool, times } = chosen;
    if (!tool) return { attemptId, programId, words, progress: null };
    const days = { from: attempt.localDate ?? today, to: today };
    const uses = await listPractised(db, tool, days, attemptId);
    const chosenAt = attempt.completedAt ?? attempt.updatedAt;
    const progress = progressOf({ tool, times }, uses, { chosenAt, today });
    return { attemptId, programId, words, progress };
}

async function hasSleepRecords(db: Queries, facts: SleepFacts) {
    if (facts.latestWindow || safetyAnswersIn(facts.standing).length > 0)
        return true;
    return (await listNewestNights(db, { limit: 1, offset: 0 })).length > 0;
}

/** All that decides the layout of a programme's page. */
export async function readProgramme(
    db: Queries,
    programId: string,
    today: LocalDate
) {
    const facts = await readSleepFacts(db, programId);
    const sleep = sleepPlanOf(facts, today);
    return {
        tallies: await listSessionTallies(db),
        practice:
            practiceOf(await findLastFinished(db, programId), sleep)?.label ??
            null,
        sleep,
        hasSleepRecords:
            programId === SLEEP_PROGRAMME_ID &&
            (await hasSleepRecords(db, facts)),
    };
}
