import type { Answers } from "./answers";
import type { Step } from "./content/programme";
import { pagesOnPath } from "./flow";
import { type Answered, answeredAmong, type Worksheet } from "./worksheet";

type Passage = { step: Step; isReadable: boolean; answered: Answered[] };

/**
 * An attempt to reread. Every answer that it holds is there, but a step's own
 * text only if the session is unlocked and the step would still be offered.
 */
export function transcriptOf(
    sheet: Worksheet,
    given: Answers,
    isLocked: boolean
): Passage[] {
    const offered = pagesOnPath(sheet.session, sheet.answers).map(
        page => page.step
    );
    return sheet.session.steps.flatMap(step => {
        const answered = answeredAmong(step.questions, given);
        const isReadable = !isLocked && offered.includes(step);
        const isReading = step.questions.length === 0 && !step.sleep;
        return answered.length > 0 || (isReadable && isReading)
            ? { step, isReadable, answered }
            : [];
    });
}
