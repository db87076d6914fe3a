import { lengthOf } from "@/domain/text/length";
import { formatCount } from "@/domain/text/wording";
import { type Answers, typedPieces } from "./answers";
import type { Question } from "./content/question";

/** For one typed answer, or one row of a list. */
export const ANSWER_LIMIT = 2000;

const isTooLong = (text: string) => lengthOf(text) > ANSWER_LIMIT;

export function lengthProblem(text: string): string | null {
    return isTooLong(text)
        ? `An answer holds up to ${formatCount(ANSWER_LIMIT)} characters.`
        : null;
}

/**
 * An answer over the limit is still saved whole. It only stops the user from going
 * to the next step.
 */
export function hasOverlongAnswer(
    questions: Question[],
    answers: Answers
): boolean {
    return typedPieces(questions, answers).some(isTooLong);
}
