import { assessRisk } from "@/domain/risk/assessRisk";
import { type Answers, answerTo, typedText } from "./answers";
import {
    type Condition,
    type Session,
    type Step,
    stepSchema,
} from "./content/programme";
import { NONE, type Question } from "./content/question";

/** `index` is the place in the session as written, whatever is left out. */
type Page = { index: number; step: Step };

const chosenFor = (id: string, answers: Answers) =>
    answerTo({ id, kind: "choice" }, answers);

function isOnlyChoice(id: string, optionId: string, answers: Answers): boolean {
    const chosen = chosenFor(id, answers);
    return chosen?.length === 1 && chosen[0] === optionId;
}

/** An answer that cannot be read counts as a warning sign. */
export function hasSleepWarningSign(answers: Answers): boolean {
    const signs = chosenFor("sleepWarningSigns", {
        sleepWarningSigns: [],
        ...answers,
    });
    return !signs?.every(sign => sign === NONE);
}

/**
 * Whether getting up at night and a sleep window may be offered. Skipping the
 * question about conditions counts as no.
 */
export function areSleepChangesSafe(answers: Answers): boolean {
    return (
        isOnlyChoice("sleepConditions", NONE, answers) &&
        !hasSleepWarningSign(answers)
    );
}

function holds(condition: Condition, answers: Answers): boolean {
    if (typeof condition === "string")
        return (
            areSleepChangesSafe(answers) === (condition === "sleepChangesSafe")
        );
    return "is" in condition
        ? isOnlyChoice(condition.answer, condition.is, answers)
        : !isOnlyChoice(condition.answer, condition.isNot, answers);
}

const showsRisk = (step: Step, answers: Answers) =>
    assessRisk(typedText(step.questions, answers)).level === "crisis";

/**
 * The steps that these answers lead through. After an answer that shows risk,
 * one offer of help takes the place of every step that would challenge it.
 */
export function pagesOnPath(session: Session, answers: Answers): Page[] {
    const pages: Page[] = [];
    let isAtRisk = false;
    let hasOfferedHelp = false;

    session.steps.forEach((step, index) => {
        if (step.when && !holds(step.when, answers)) return;
        if (!isAtRisk || !step.challenges) {
            pages.push({ index, step });
            isAtRisk ||= showsRisk(step, answers);
        } else if (!hasOfferedHelp) {
            pages.push({
                index,
                step: stepSchema.parse({ use: "pause-for-help" }),
            });
            hasOfferedHelp = true;
        }
    });
    return pages;
}

export function questionsOnPath(
    session: Session,
    answers: Answers
): Question[] {
    return pagesOnPath(session, answers).flatMap(page => page.step.questions);
}

export type Place = {
    /** Null on the recap, which follows the last step. */
    step: Step | null;
    number: number;
    total: number;
    previousIndex: number | null;
    nextIndex: number;
};

/** Where a stored step index lands: on the first page at or after it. */
export function placeAt(
    session: Session,
    answers: Answers,
    stepIndex: number
): Place {
    const pages = pagesOnPath(session, answers);
    const position = pages.filter(page => page.index < stepIndex).length;
    return {
        step: pages[position]?.step ?? null,
        number: position + 1,
        total: pages.length + 1,
        previousIndex: pages[position - 1]?.index ?? null,
        nextIndex: pages[position + 1]?.index ?? session.steps.length,
    };
}
