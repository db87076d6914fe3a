import { formatCount } from "../text/wording";
import { type Answers, typedPieces } from "./answers";
import type { Question } from "./content/question";

/** For one typed answer, or one row of a list. */
const ANSWER_LIMIT = 2000;
const COUNT_FROM = ANSWER_LIMIT * 0.9;

const isTooLong = (text: string) => text.length > ANSWER_LIMIT;

/** What a field says about its length: the limit once it is near, and a refusal past it. */
export function lengthNotice(text: string) {
    return {
        limit: text.length >= COUNT_FROM ? ANSWER_LIMIT : undefined,
        error: isTooLong(text)
            ? `An answer holds up to ${formatCount(ANSWER_LIMIT)} characters.`
            : null,
    };
}

/** Such an answer is still saved whole. It only holds back the next step. */
export function hasOverlongAnswer(
    questions: Question[],
    answers: Answers
): boolean {
    return typedPieces(questions, answers).some(isTooLong);
}
