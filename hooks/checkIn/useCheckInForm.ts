import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { saveCheckIn } from "../../actions/checkIn/saveCheckIn";
import {
    type CheckInDraft,
    type CheckInForm,
    checkInFormSchema,
    noteLimitFor,
} from "../../domain/checkIn/checkInForm";
import type { MoodEntry } from "../../domain/entities/moodEntry";
import { useAction } from "../app/useAction";
import { useLeaveGuard } from "../app/useLeaveGuard";
import { useCelebration } from "../home/useCelebration";
import { useLeaveAfterSaving } from "../safety/useLeaveAfterSaving";

export type CheckInFormOptions = {
    initial: CheckInDraft & Omit<CheckInForm, "mood">;
    /** The check-in that is being edited. */
    saved?: MoodEntry;
    keepDraft?: (draft: CheckInDraft | null) => unknown;
};

export function useCheckInForm({
    initial,
    saved,
    keepDraft,
}: CheckInFormOptions) {
    const navigation = useNavigation();
    const leave = useLeaveAfterSaving("Check-in saved");
    const celebration = useCelebration();
    const noteLimit = noteLimitFor(saved ?? null);
    const { control, formState, handleSubmit, subscribe } =
        useForm<CheckInForm>({
            defaultValues: initial,
            resolver: zodResolver(checkInFormSchema(noteLimit)),
        });

    const { note, tagIds } = formState.dirtyFields;
    const guard = useLeaveGuard(
        saved ? formState.isDirty : Boolean(note || tagIds || initial.note)
    );

    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values, name }) =>
                    name && keepDraft?.(values.note.trim() ? values : null),
            }),
        [keepDraft, subscribe]
    );

    function afterSaving(form: CheckInForm) {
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
            keepDraft?.(null);
            guard.leave();
        },
    };
}
