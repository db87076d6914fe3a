import { momentOf } from "@/domain/dates/localDate";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { type Answers, pickAnswers } from "./answers";
import { questionsIn } from "./content/catalogue";
import type { Session } from "./content/programme";
import { describeAnswer } from "./describeAnswer";

/**
 * Standing answers apply to a whole programme, as the sleep safety answers do. They
 * have a record of their own under this session id. An attempt keeps a copy as
 * history, but only that record counts.
 */
export const STANDING_SESSION_ID = "standing-answers";

export const standingIdOf = (programId: string) =>
    `${programId}-${STANDING_SESSION_ID}`;

/** It is never completed, so it is never counted as a session. */
export function standingRecord(
    programId: string,
    answers: Answers,
    now: Date
): CbtProgress {
    return {
        id: standingIdOf(programId),
        programId,
        sessionId: STANDING_SESSION_ID,
        attempt: 1,
        stepIndex: 0,
        answers,
        status: "in_progress",
        ...momentOf(now),
        completedAt: null,
        updatedAt: now.toISOString(),
        snapshot: null,
    };
}

const standingQuestionsIn = (session: Session) =>
    questionsIn(session.steps).filter(question => question.standing);

/** What a session opens with: its own answers, and the standing ones that it asks to confirm. */
export function openingAnswers(
    session: Session,
    own: Answers,
    standing: Answers
): Answers {
    const asked = new Map(
        standingQuestionsIn(session).map(question => [question.id, question])
    );
    return pickAnswers(
        { ...own, ...pickAnswers(standing, id => asked.has(id)) },
        id => !asked.get(id)?.startsBlank
    );
}

/**
 * What a session's answers change in the standing ones. While a question that
 * starts blank is still blank, the answer from `before` the session holds.
 */
export function standingChanges(
    session: Session,
    answers: Answers,
    before: Answers
): Answers {
    return Object.fromEntries(
        standingQuestionsIn(session)
            .filter(({ id }) => id in answers)
            .map(question => {
                const isStillBlank =
                    question.startsBlank &&
                    describeAnswer(question, answers).length === 0;
                const { id } = question;
                return [id, isStillBlank ? before[id] : answers[id]];
            })
    );
}
