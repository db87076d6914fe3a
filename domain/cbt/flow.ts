import { assessRisk } from "@/domain/risk/assessRisk";
import {
    type Answers,
    chosenOptions,
    isOnlyChoice,
    pickAnswers,
    typedText,
} from "./answers";
import {
    type Condition,
    type Session,
    type Step,
    stepSchema,
} from "./content/programme";
import type { Option, Question } from "./content/question";
import type { SleepPlan } from "./sleep/sleepPlan";

/** All that decides which steps of a session the user is led through. */
export type Journey = { session: Session; answers: Answers; sleep: SleepPlan };

/** `index` is the place in the session as written, whatever is left out. */
type Page = { index: number; step: Step };

function holds(condition: Condition, { answers, sleep }: Journey): boolean {
    if (typeof condition === "string")
        return sleep.areChangesSafe === (condition === "sleepChangesSafe");
    return "is" in condition
        ? isOnlyChoice(condition.answer, condition.is, answers)
        : !isOnlyChoice(condition.answer, condition.isNot, answers);
}

const isOffered = (option: Option, { sleep }: Journey) =>
    !option.needsWindow || sleep.window !== null;

const showsRisk = (step: Step, answers: Answers) =>
    assessRisk(typedText(step.questions, answers)).level === "crisis";

/**
 * The steps that these answers lead through. After an answer that shows risk,
 * one offer of help takes the place of every step that would challenge it.
 */
export function pagesOnPath(journey: Journey): Page[] {
    const { session, answers } = journey;
    const pages: Page[] = [];
    let isAtRisk = false;
    let hasOfferedHelp = false;
    /** Answers are read for risk only once a step depends on it. */
    const unread: Step[] = [];

    session.steps.forEach((step, index) => {
        if (step.when && !holds(step.when, journey)) return;
        if (step.challenges)
            isAtRisk ||= unread.splice(0).some(one => showsRisk(one, answers));
        if (!isAtRisk || !step.challenges) {
            pages.push({ index, step });
            unread.push(step);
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

export function questionsOnPath(journey: Journey): Question[] {
    return pagesOnPath(journey).flatMap(page => page.step.questions);
}

/**
 * The answers, less any on a branch that the user went back from and any choice
 * that is no longer offered.
 */
export function answersOnPath(journey: Journey): Answers {
    const { answers } = journey;
    const held = questionsOnPath(journey).filter(question =>
        chosenOptions(question, answers).every(one => isOffered(one, journey))
    );
    return pickAnswers(answers, id => held.some(one => one.id === id));
}

function withOfferedOptions(step: Step, journey: Journey): Step {
    const questions = step.questions.map(question => {
        if (question.kind !== "choice") return question;
        const options = question.options.filter(one => isOffered(one, journey));
        return { ...question, options };
    });
    return { ...step, questions };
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
export function placeAt(journey: Journey, stepIndex: number): Place {
    const pages = pagesOnPath(journey);
    const position = pages.filter(page => page.index < stepIndex).length;
    const step = pages[position]?.step;
    return {
        step: step ? withOfferedOptions(step, journey) : null,
        number: position + 1,
        total: pages.length + 1,
        previousIndex: pages[position - 1]?.index ?? null,
        nextIndex: pages[position + 1]?.index ?? journey.session.steps.length,
    };
}
