import type { Snapshot } from "@/domain/entities/cbtProgress";
import { questionsIn } from "./content/catalogue";
import type { Step } from "./content/programme";
import { pagesOnPath } from "./flow";
import { withSnapshot } from "./snapshot";
import {
    type Answered,
    answeredAmong,
    recapOf,
    type Worksheet,
} from "./worksheet";

export type Passage = {
    step: Step;
    /** Whether the step's own text is shown above the answers. */
    isReadable: boolean;
    answered: Answered[];
};

type Transcript = {
    passages: Passage[];
    /** Answers on a branch that the user went back from. */
    setAside: Answered[];
    /** Some of the session's advice has become unsafe since, and is left out. */
    hasUnsafeAdvice: boolean;
};

/**
 * An attempt laid out for rereading, with the steps that the user went through. If
 * the session needs Pro and `isLocked`, only their answers are given.
 */
export function transcriptOf(
    sheet: Worksheet,
    snapshot: Snapshot | null,
    isLocked: boolean
): Transcript {
    const { session, answers, sleep } = sheet;
    const path = pagesOnPath(withSnapshot(sheet, snapshot));
    const isOnPath = (step: Step) => path.some(page => page.step === step);
    const isUnsafe = (step: Step) =>
        step.when === "sleepChangesSafe" && !sleep.areChangesSafe;
    const taken = session.steps.filter(isOnPath);
    const left = session.steps.filter(step => !isOnPath(step));

    return {
        passages: taken.flatMap(step => {
            const answered = answeredAmong(step.questions, answers);
            const isReadable = !isLocked && !isUnsafe(step);
            const isReading =
                step.questions.length === 0 && step.sleep !== "diary";
            const isShown =
                answered.length > 0 ||
                step.sleep === "comparison" ||
                (isReadable && isReading);
            return isShown ? { step, isReadable, answered } : [];
        }),
        setAside: answeredAmong(questionsIn(left), answers),
        hasUnsafeAdvice: taken.some(isUnsafe),
    };
}

/** The answers that make up a thought record or a worry: none of a programme's look back or sleep plan. */
export function exerciseReviewOf(sheet: Worksheet, snapshot: Snapshot | null) {
    const { shifts, answered, risk } = recapOf(withSnapshot(sheet, snapshot));
    return {
        shifts,
        risk,
        answered: answered.filter(
            ({ question }) =>
                !question.standing && question.id !== "practiceWent"
        ),
        setAside: transcriptOf(sheet, snapshot, true).setAside,
    };
}
