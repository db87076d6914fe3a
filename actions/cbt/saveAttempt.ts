import type { Context } from "@/actions/context";
import type { Queries } from "@/database/database";
import {
    findProgress,
    nextAttemptNumber,
    putProgress,
    readStandingAnswers,
} from "@/database/repositories/cbtProgress";
import type { Answers } from "@/domain/cbt/answers";
import { programmeOf, sessionOf } from "@/domain/cbt/content/catalogue";
import { ongoingRecord } from "@/domain/cbt/ongoingRecord";
import {
    changeStanding,
    splitAnswers,
    STANDING_SESSION_ID,
    standingIdOf,
} from "@/domain/cbt/standing";
import { toLocalDate } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";

export type AttemptDraft = Pick<
    CbtProgress,
    "id" | "programId" | "sessionId" | "stepIndex" | "answers"
> & { isFinished?: boolean };

async function updateStanding(
    db: Queries,
    programId: string,
    changes: Answers,
    now: Date
) {
    const before = await readStandingAnswers(db, programId);
    const answers = changeStanding(before, changes);
    if (JSON.stringify(answers) === JSON.stringify(before)) return;
    const id = standingIdOf(programId);
    await putProgress(
        db,
        ongoingRecord(
            { id, programId, sessionId: STANDING_SESSION_ID, answers },
            now
        )
    );
}

/** Saving twice leaves one attempt, and a finished attempt never changes. */
export function saveAttempt(
    { db, clock }: Context<"clock">,
    { isFinished, ...draft }: AttemptDraft
): Promise<void> {
    return db.transaction(async tx => {
        const stored = await findProgress(tx, draft.id);
        if (stored?.status === "completed") return;

        const now = clock.now();
        const { own, standing } = splitAnswers(
            programmeOf(draft.programId),
            sessionOf(draft),
            draft.answers
        );
        await putProgress(tx, {
            ...draft,
            answers: own,
            attempt: stored?.attempt ?? (await nextAttemptNumber(tx, draft)),
            status: isFinished ? "completed" : "in_progress",
            localDate:
                stored && !isFinished ? stored.localDate : toLocalDate(now),
            completedAt: isFinished ? now.toISOString() : null,
            updatedAt: now.toISOString(),
        });
        await updateStanding(tx, draft.programId, standing, now);
    });
}
