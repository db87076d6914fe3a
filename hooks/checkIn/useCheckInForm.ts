import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { saveCheckIn } from "@/actions/checkIn/saveCheckIn";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import {
    type CheckInDraft,
    type CheckInForm,
    checkInFormSchema,
    hasUnsavedWork,
    momentOf,
    noteLimitFor,
} from "@/domain/checkIn/checkInForm";
import { type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useLeaveAfterSaving } from "@/hooks/crisis/useLeaveAfterSaving";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";
import { useOnAppState } from "@/hooks/phone/useForeground";
import { useKeepDraft } from "@/hooks/records/useDraft";
import { useCelebration } from "@/hooks/streak/useCelebration";

export type CheckInFormOptions = {
    initial: CheckInDraft & Omit<CheckInForm, "mood">;
    /** The check-in that is being edited. */
    saved?: MoodEntry;
    /** No day was asked for, so the form follows the clock until it is begun. */
    isForNow?: boolean;
    /** It starts from a draft. */
    isRestored: boolean;
    /** The day of another check-in, which was begun and never saved. */
    unfinishedDay?: LocalDate;
    /** Changes with each tap on the reminder, which may find the form open. */
    remindedAt?: number;
};

export function useCheckInForm({
    initial,
    saved,
    isForNow,
    isRestored,
    remindedAt,
}: CheckInFormOptions) {
    const navigation = useNavigation();
    const openInPlace = useOpenInPlace();
    const { clock } = useServices();
    const help = useHelp();
    const leave = useLeaveAfterSaving("Check-in saved");
    const celebration = useCelebration();
    const keepDraft = useKeepDraft(
        useMemo(() => checkInDraft(initial.id), [initial.id])
    );
    const noteLimit = noteLimitFor(saved ?? null);
    const { control, formState, getValues, handleSubmit, reset, subscribe } =
        useForm<CheckInForm>({
            defaultValues: initial,
            resolver: zodResolver(checkInFormSchema(noteLimit)),
        });

    const [hasWork, setHasWork] = useState(isRestored);
    const guard = useLeaveGuard(hasWork);
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback({ values, name }) {
                    if (!name) return;
                    const isWork = hasUnsavedWork(values, saved);
                    setHasWork(isWork);
                    void keepDraft(isWork ? values : null);
                },
            }),
        [keepDraft, saved, subscribe]
    );

    const { dirtyFields } = formState;
    useOnAppState("active", () => {
        const isDated = dirtyFields.localDate || dirtyFields.localTime;
        if (isForNow && !hasWork && !isDated)
            reset({ ...getValues(), ...momentOf(clock.now()) });
    });

    const makeWayForToday = useEffectEvent(() => {
        if (getValues("localDate") !== toLocalDate(clock.now()))
            openInPlace("CheckIn", undefined);
    });
    useEffect(() => {
        if (remindedAt) makeWayForToday();
    }, [remindedAt]);

    function afterSaving(form: CheckInForm) {
        // A keystroke's draft can reach a busy database after the save.
        keepDraft(null);
        guard.lift();
        if (leave() === "none") celebration.considerAfter(form.mood);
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
        save() {
            // The button can still be tapped while the saved form slides away.
            if (!navigation.isFocused()) return;
            if (getValues("note") !== saved?.note) help.offer();
            void handleSubmit(saving.run)();
        },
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
