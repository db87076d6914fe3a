import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { type Answers, answerTo } from "./answers";
import { sessionOf } from "./content/catalogue";
import { exerciseIn, isExercise } from "./content/exercises";

const FIRST_SORTING_STEP = 1;

export const isSorted = (answers: Answers) =>
    Boolean(answerTo({ id: "canAct", kind: "choice" }, answers)?.length);

/** Where to go on with a worry that was logged and not sorted to the end. Null for any other attempt. */
export function stepLeftToSort(attempt: CbtProgress): number | null {
    const { status, stepIndex, answers } = attempt;
    const isWorry = isExercise(attempt) && exerciseIn(attempt) === "worry-log";
    if (!isWorry || status !== "completed") return null;
    if (!isSorted(answers)) return FIRST_SORTING_STEP;
    return stepIndex < sessionOf(attempt).steps.length
        ? Math.max(stepIndex, FIRST_SORTING_STEP)
        : null;
}

/**
 * A worry that is sorted later stays logged, on its own day, even if the sorting
 * is left halfway. Only Finish takes it past the last step, which closes it.
 */
export function sortedLater(
    logged: CbtProgress,
    { answers, stepIndex, status, updatedAt }: CbtProgress
): CbtProgress {
    const lastStep = sessionOf(logged).steps.length - 1;
    return {
        ...logged,
        answers,
        updatedAt,
        stepIndex:
            status === "completed" ? stepIndex : Math.min(stepIndex, lastStep),
    };
}
