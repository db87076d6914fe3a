import { useState } from "react";
import type { OpenedSession } from "@/actions/cbt/openSession";
import { type AttemptDraft, saveAttempt } from "@/actions/cbt/saveAttempt";
import type { Context } from "@/actions/context";
import { hasOverlongAnswer } from "@/domain/cbt/answerLimit";
import type { Question } from "@/domain/cbt/content/question";
import { placeAt } from "@/domain/cbt/flow";
import { useAction } from "@/hooks/actions/useAction";
import { useActionContext } from "@/hooks/contexts";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useDraft } from "@/hooks/records/useDraft";
import { useReadOnce } from "@/hooks/records/useRecords";
import { useWorksheetFor } from "./useWorksheetFor";

/** The session as the screen found it, read once. */
export function useOpenedSession(
    open: (context: Context<"ids" | "clock">) => Promise<OpenedSession>
) {
    const context = useActionContext();
    return useReadOnce("openedSession", () => open(context));
}

export type SessionControls = ReturnType<typeof useSessionPlayer>;

export function useSessionPlayer(opened: OpenedSession) {
    const { id, stepIndex, sheet } = opened;
    const worksheetFor = useWorksheetFor(opened);
    const {
        value: draft,
        change,
        hasFailed: isUnsaved,
        retry,
        guard,
        finish,
    } = useDraft<AttemptDraft>({
        keepIn: saveAttempt,
        initial: {
            id,
            programId: sheet.programme.id,
            sessionId: sheet.session.id,
            stepIndex,
            answers: sheet.answers,
            standingBefore: sheet.standing,
        },
    });
    // Kept rather than derived: finding it assesses every answer for risk,
    // which no keystroke should pay for.
    const [place, setPlace] = useState(() => placeAt(sheet, stepIndex));
    const [isFinished, setIsFinished] = useState(false);
    const finishing = useAction(saveAttempt, {
        onDone() {
            finish();
            setIsFinished(true);
        },
    });
    const help = useHelp();

    const questions = place.step?.questions ?? [];

    function goTo(index: number) {
        setPlace(placeAt(worksheetFor(draft.answers), index));
        change(latest => ({ ...latest, stepIndex: index }));
    }

    function moveOn(isToNextStep: boolean) {
        if (help.offer()) return;
        if (hasOverlongAnswer(questions, draft.answers)) return;
        if (isToNextStep) goTo(place.nextIndex);
        else finishing.run({ ...draft, isFinished: true });
    }

    return {
        sheet: worksheetFor(draft.answers),
        place,
        guard,
        isUnsaved,
        retry,
        isFinishing: finishing.isRunning,
        isFinished,
        answer(question: Question, value: unknown) {
            const answers = { ...draft.answers, [question.id]: value };
            change(latest => ({ ...latest, answers }));
            if (question.kind !== "choice") return;
            // A choice can change the path ahead, but never the page that it is made on.
            const { step } = place;
            setPlace({
                ...placeAt(worksheetFor(answers), draft.stepIndex),
                step,
            });
        },
        back: () => goTo(place.previousIndex ?? 0),
        next: () => moveOn(place.step !== null),
        finishHere: () => moveOn(false),
        close: useGoBack(),
    };
}
