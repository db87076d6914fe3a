import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    deleteProgress,
    findProgress,
    nextAttemptNumber,
    putProgress,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import type { Answers } from "@/domain/cbt/answers";
import { sessionOf } from "@/domain/cbt/content/catalogue";
import { isExercise } from "@/domain/cbt/content/exercises";
import { NONE } from "@/domain/cbt/content/question";
import { sortedLater, stepLeftToSort } from "@/domain/cbt/loggedWorry";
import { SLEEP_PROGRAMME_ID } from "@/domain/cbt/sleep/sleepPlan";
import {
    effectOnWindow,
    withWindowAnswer,
} from "@/domain/cbt/sleep/windowAnswers";
import { standingChanges, standingRecord } from "@/domain/cbt/standing";
import { isBlank } from "@/domain/cbt/worksheet";
import { momentOf } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { readSnapshot, readWorksheet } from "./readWorksheet";
import { changeSleepFacts } from "./sleepFacts";

export type AttemptDraft = Pick<
    CbtProgress,
    "id" | "programId" | "sessionId" | "stepIndex" | "answers"
> & {
    /** The programme's standing answers when the session was opened. */
    standingBefore?: Answers;
    isFinished?: boolean;
};

async function updateStanding(
    db: Queries,
    programId: string,
    changes: Answers,
    now: Date
) {
    const before = await readStandingAnswers(db, programId);
    const answers = { ...before, ...changes };
    if (JSON.stringify(answers) === JSON.stringify(before)) return;
    await putProgress(db, standingRecord(programId, answers, now));
}

/** Adds all that the attempt's review will show from outside its own answers. */
async function keepForReview(tx: Queries, attempt: CbtProgress) {
    const sheet = await readWorksheet(tx, attempt, attempt.localDate);
    await putProgress(tx, {
        ...attempt,
        answers: withWindowAnswer(sheet),
        snapshot: await readSnapshot(tx, sheet, attempt.localDate),
    });
}

/**
 * Saving twice leaves one attempt. A finished attempt never changes, except for a
 * worry that is still to be sorted. An exercise with no answers is not kept.
 */
export function saveAttempt(
    { db, clock }: Context<"clock">,
    { isFinished, standingBefore = {}, ...draft }: AttemptDraft
): Promise<void> {
    return db.transaction(async tx => {
        const stored = await findProgress(tx, draft.id);
        const finished = stored?.status === "completed" ? stored : null;
        if (finished && stepLeftToSort(finished) === null) return;

        const now = clock.now();
        const { localDate, localTime } =
            stored && !isFinished ? stored : momentOf(now);
        const attempt: CbtProgress = {
            ...draft,
            // A question that starts blank keeps its earlier answer until it gets a new one.
            answers: { ...stored?.answers, ...draft.answers },
            attempt: stored?.attempt ?? (await nextAttemptNumber(tx, draft)),
            status: isFinished ? "completed" : "in_progress",
            localDate,
            localTime,
            completedAt: isFinished ? now.toISOString() : null,
            updatedAt: now.toISOString(),
            snapshot: null,
        };
        const session = sessionOf(draft);
        if (isExercise(draft) && isBlank(session, attempt.answers))
            return deleteProgress(tx, draft.id);
        if (finished) return putProgress(tx, sortedLater(finished, attempt));
        const changes = standingChanges(session, draft.answers, standingBefore);

        async function write() {
            await putProgress(tx, attempt);
            await updateStanding(tx, draft.programId, changes, now);
        }
        await (draft.programId === SLEEP_PROGRAMME_ID
            ? changeSleepFacts(tx, now, write, effectOnWindow(stored, attempt))
            : write());
        if (isFinished) await keepForReview(tx, attempt);
    });
}

/**
 * Answers "None of these" to the warning signs without a session, since the
 * sessions that ask may be locked or finished. No ended window comes back.
 */
export function clearWarningSigns({ db, clock }: Context<"clock">) {
    const now = clock.now();
    const answer = { sleepWarningSigns: [NONE] };
    return db.transaction(tx =>
        changeSleepFacts(tx, now, () =>
            updateStanding(tx, SLEEP_PROGRAMME_ID, answer, now)
        )
    );
}
