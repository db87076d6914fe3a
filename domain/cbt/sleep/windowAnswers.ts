// How a session's answers and the sleep window bear on each other.
import { type Answers, chosenOptions, pickAnswers } from "@/domain/cbt/answers";
import { questionsIn, sessionOf } from "@/domain/cbt/content/catalogue";
import type { Session } from "@/domain/cbt/content/programme";
import { type Journey, questionsOnPath } from "@/domain/cbt/flow";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import type { EndReason } from "@/domain/entities/sleepWindow";
import { safetyReasonsIn, type WindowEffect } from "./sleepPlan";

export const windowQuestionOf = (session: Session) =>
    questionsIn(session.steps).find(({ kind }) => kind === "sleepWindow");

function endReasonsIn(attempt: CbtProgress): EndReason[] {
    const reasons = safetyReasonsIn(attempt.answers);
    const keepsUsualHours = questionsIn(sessionOf(attempt).steps)
        .flatMap(question => chosenOptions(question, attempt.answers))
        .some(option => option.endsWindow);
    return keepsUsualHours ? [...reasons, "usual-hours"] : reasons;
}

/** What saving an attempt over its stored copy does to the window. */
export function effectOnWindow(
    stored: CbtProgress | null,
    attempt: CbtProgress
): WindowEffect {
    const before = stored ? endReasonsIn(stored) : [];
    const after = endReasonsIn(attempt);
    // Someone who chose their usual hours and then went back to take a window keeps
    // the window, unless they finish the session with that choice.
    const isDecided =
        !before.includes("usual-hours") || attempt.status === "completed";
    return {
        ends: after.find(reason => reason === "usual-hours" && isDecided),
        takesBack: before.filter(reason => !after.includes(reason)),
    };
}

/**
 * The answers to store when a session is finished. If it asked about the sleep
 * window, the answer is the window in force.
 */
export function withWindowAnswer(journey: Journey): Answers {
    const { session, answers, sleep } = journey;
    const question = windowQuestionOf(session);
    if (!question) return answers;
    return sleep.window && questionsOnPath(journey).includes(question)
        ? { ...answers, [question.id]: sleep.window }
        : pickAnswers(answers, id => id !== question.id);
}
