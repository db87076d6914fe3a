import type { Queries } from "@/database/database";
import { findLastFinished } from "@/database/repositories/cbtProgress";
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
import { answersStillHeld } from "@/domain/cbt/snapshot";
import { practiceIn } from "@/domain/cbt/worksheet";
import type { LocalDate } from "@/domain/dates/localDate";
import { readSleepFacts } from "./sleepFacts";

/** What the user chose to practise in the session that they finished last, while it still holds. */
async function readPractice(db: Queries, programId: string, sleep: SleepPlan) {
    const attempt = await findLastFinished(db, programId);
    const session = attempt && findSession(attempt);
    if (!attempt || !session) return null;
    return practiceIn(session, answersStillHeld(attempt, session, sleep));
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
        practice: await readPractice(db, programId, sleep),
        sleep,
        hasSleepRecords:
            programId === SLEEP_PROGRAMME_ID &&
            (await hasSleepRecords(db, facts)),
    };
}
