import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useForm } from "react-hook-form";
import { saveCheckIn } from "../../actions/checkIn/saveCheckIn";
import { checkInDraft } from "../../database/repositories/checkInDrafts";
import {
    type CheckInDraft,
    type CheckInForm,
    checkInFormSchema,
    momentOf,
    noteLimitFor,
} from "../../domain/checkIn/checkInForm";
import type { LocalDate } from "../../domain/dates/localDate";
import type { MoodEntry } from "../../domain/entities/moodEntry";
import { useServices } from "../app/contexts";
import { useAction } from "../app/useAction";
import { useOnAppState } from "../app/useForeground";
import { useLeaveGuard } from "../app/useLeaveGuard";
import { useLeaveAfterSaving } from "../crisis/useLeaveAfterSaving";
import { useCelebration } from "../home/useCelebration";
import { useKeepDraft } from "../records/useDraft";

export type CheckInFormOptions = {
    initial: CheckInDraft & Omit<CheckInForm, "mood">;
    /** The check-in that is being edited. */
    saved?: MoodEntry;
    /** No day was asked for, so the form follows the clock until it is begun. */
    isForNow?: boolean;
    /** It starts from a draft. */
    isRestored: boolean;
    /** Another day, whose check-in was begun and never saved. */
    unfinishedDay?: LocalDate;
};

export function useCheckInForm({
    initial,
    saved,
    isForNow,
    isRestored,
}: CheckInFormOptions) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const leave = useLeaveAfterSaving("Check-in saved");
    const celebration = useCelebration();
    const keepDraft = useKeepDraft(
        useMemo(() => checkInDraft(initial.id), [initial.id])
    );
    const noteLimit = noteLimitFor(saved ?? null);
    const { control, formState, handleSubmit, reset, subscribe } =
        useForm<CheckInForm>({
            defaultValues: initial,
            resolver: zodResolver(checkInFormSchema(noteLimit)),
        });

    const { isDirty, dirtyFields } = formState;
    const guard = useLeaveGuard(
        isRestored ||
            (saved ? isDirty : Boolean(dirtyFields.note || dirtyFields.tagIds))
    );

    useOnAppState("active", () => {
        if (isForNow && !isDirty)
            reset({ ...initial, ...momentOf(clock.now()) });
    });

    const savedNote = saved?.note?.trim() ?? "";
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values, name }) =>
                    name &&
                    keepDraft(values.note.trim() === savedNote ? null : values),
            }),
        [keepDraft, savedNote, subscribe]
    );

    function afterSaving(form: CheckInForm) {
        // A keystroke's draft can reach a busy database after the save.
        keepDraft(null);
        guard.lift();
        const risk = leave(form.note === saved?.note ? "" : form.note);
        if (risk === "none") celebration.considerAfter(form.mood);
    }

    const saving = useAction(saveCheckIn, {
        inline: true,
        failure:
            "Your check-in couldn't be saved. It's all still here, so please try again.",
        onDone: (_, form) => afterSaving(form),
    });

    return {
        control,
        noteLimit,
        // The button can still be tapped while the saved form slides away.
        save: () => void (navigation.isFocused() && handleSubmit(saving.run)()),
        isSaving: saving.isRunning,
        problem:
            formState.errors.mood?.message ??
            formState.errors.note?.message ??
            saving.problem,
        isAskingToLeave: guard.isAsking,
        stay: guard.stay,
        discard() {
            keepDraft(null);
            guard.leave();
        },
    };
}
