import type { Context } from "@/actions/context";
import {
    findProgress,
    findUnfinishedAttempt,
} from "@/database/repositories/cbtProgress";
import { findWaitingAttempt } from "@/database/repositories/exercises";
import { findCheckIn } from "@/database/repositories/moodEntries";
import type { Answers } from "@/domain/cbt/answers";
import { type ExerciseId, exerciseKey } from "@/domain/cbt/content/exercises";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { stepLeftToSort } from "@/domain/cbt/loggedWorry";
import type { SleepFacts } from "@/domain/cbt/sleep/sleepPlan";
import { openingAnswers } from "@/domain/cbt/standing";
import { carriedAnswers } from "@/domain/cbt/untangle";
import type { Worksheet } from "@/domain/cbt/worksheet";
import { addDays, toLocalDate } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { readWorksheet } from "./readWorksheet";
import { readSleepFacts } from "./sleepFacts";

export type OpenedSession = {
    id: string;
    stepIndex: number;
    sheet: Worksheet;
    sleepFacts: SleepFacts;
    /** Another attempt at this exercise, which was left today or yesterday. */
    waiting?: CbtProgress;
};

/** What the user has said already, for a thought record to start from. */
export type Carried = { checkInId?: string; thought?: string };

type Attempt = SessionKey & Pick<CbtProgress, "id" | "stepIndex" | "answers">;

const newAttempt = (
    { ids }: Context<"ids">,
    key: SessionKey,
    answers: Answers = {}
): Attempt => ({ ...key, id: ids.next(), stepIndex: 0, answers });

async function openAttempt(
    { db, clock }: Context<"clock">,
    attempt: Attempt
): Promise<OpenedSession> {
    const sheet = await readWorksheet(db, attempt, toLocalDate(clock.now()));
    const { session, answers, standing } = sheet;
    return {
        id: attempt.id,
        stepIndex: attempt.stepIndex,
        sheet: {
            ...sheet,
            answers: openingAnswers(session, answers, standing),
        },
        sleepFacts: await readSleepFacts(db, attempt.programId),
    };
}

/** The attempt that is named or under way, or else a new one. Merely opening stores nothing. */
export async function openSession(
    context: Context<"ids" | "clock">,
    { attemptId, ...key }: SessionKey & { attemptId?: string }
): Promise<OpenedSession> {
    const found = await (attemptId
        ? findProgress(context.db, attemptId)
        : findUnfinishedAttempt(context.db, key));
    const stepIndex = found && stepLeftToSort(found);
    if (found && stepIndex !== null)
        return openAttempt(context, { ...found, stepIndex });
    const isUnderWay = found && found.status !== "completed";
    return openAttempt(context, isUnderWay ? found : newAttempt(context, key));
}

/**
 * A new attempt, since there is usually a new thought or worry. One that was
 * begun from the same words is carried on instead.
 */
export async function openExercise(
    context: Context<"ids" | "clock">,
    exercise: ExerciseId,
    { checkInId, thought }: Carried = {}
): Promise<OpenedSession> {
    const { db, clock } = context;
    const checkIn = checkInId ? await findCheckIn(db, checkInId) : null;
    const answers = carriedAnswers(checkIn, thought);
    const yesterday = addDays(toLocalDate(clock.now()), -1);
    const waiting = await findWaitingAttempt(db, exercise, yesterday);

    const words = ["situation", "thought"].filter(id => id in answers);
    const isSame = (id: string) => waiting?.answers[id] === answers[id];
    if (waiting && words.length > 0 && words.every(isSame))
        return openAttempt(context, waiting);

    const attempt = newAttempt(context, exerciseKey(exercise), answers);
    return {
        ...(await openAttempt(context, attempt)),
        waiting: waiting ?? undefined,
    };
}
