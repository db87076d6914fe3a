import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { saveCheckIn } from "@/actions/checkIn/saveCheckIn";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import {
    type CheckInDraft,
    type CheckInForm,
    checkInFormSchema,
    differsFrom,
    type Moment,
    noteLimitFor,
    type OpenCheckIn,
    type RecentCheckIn,
} from "@/domain/checkIn/checkInForm";
import { momentOf } from "@/domain/dates/localDate";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useLeaveAfterSaving } from "@/hooks/crisis/useLeaveAfterSaving";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";
import { useOfferNextStep } from "@/hooks/nextStep/useOfferNextStep";
import { useOnAppState } from "@/hooks/phone/useForeground";
import { useDraft } from "@/hooks/records/useDraft";
import { useCelebration } from "@/hooks/streak/useCelebration";

export type CheckInFormOptions = {
    initial: OpenCheckIn & { id: string };
    /** The latest check-ins, newest first. */
    recent: RecentCheckIn[];
    /** The check-in that is being edited. */
    saved?: MoodEntry;
    /**
     * No day was asked for, so the form keeps to the present time until the user
     * changes something.
     */
    isForNow?: boolean;
    /** It starts from a draft. */
    isResumed: boolean;
    /** Another check-in, which was begun and never saved. */
    unfinished?: Moment & { id: string };
    /** Changes with each tap on the reminder, which may find the form open. */
    remindedAt?: number;
};

export function useCheckInForm({
    initial,
    saved,
    isForNow,
    isResumed,
    remindedAt,
}: CheckInFormOptions) {
    const openInPlace = useOpenInPlace();
    const { clock } = useServices();
    const help = useHelp();
    const leave = useLeaveAfterSaving("Check-in saved");
    const celebration = useCelebration();
    const offerNextStep = useOfferNextStep();
    const noteLimit = noteLimitFor(saved ?? null);
    const form = useForm<CheckInForm>({
        defaultValues: initial,
        resolver: zodResolver(checkInFormSchema(noteLimit)),
    });
    const { control, formState, getValues, handleSubmit, reset } = form;
    const [start, setStart] = useState(initial);

    function isChanged(values: CheckInDraft) {
        if (saved)
            return differsFrom(values, { ...saved, note: saved.note ?? "" });
        // Tapping a face is how a new form is opened, so the face alone is not a
        // change.
        return (
            isResumed || differsFrom(values, { ...start, mood: values.mood })
        );
    }

    const draft = useDraft<CheckInDraft>({
        keepIn: checkInDraft(initial.id),
        initial,
        isResumed,
        isChanged,
        form,
        alwaysAsks: true,
    });

    useOnAppState("active", () => {
        if (!isForNow || draft.hasChanges) return;
        const forNow = { ...getValues(), ...momentOf(clock.now()) };
        setStart(forNow);
        reset(forNow);
    });

    // The new form resumes this one's draft, or offers it if its time has passed.
    const makeWayForNewForm = useEffectEvent(() => {
        if (!draft.hasFailed) draft.guard.lift();
        openInPlace("CheckIn", undefined);
    });
    const [openedBy] = useState(remindedAt);
    useEffect(() => {
        if (remindedAt !== openedBy) makeWayForNewForm();
    }, [remindedAt, openedBy]);

    const saving = useAction(saveCheckIn, {
        inline: true,
        failure:
            "Your check-in couldn't be saved. It's all still here, so please try again.",
        onDone(_, checkIn) {
            draft.finish();
            const risk = leave();
            // A milestone waits for a later check-in rather than share the moment.
            if (!saved && offerNextStep(checkIn)) return;
            if (risk === "none") celebration.considerAfter(checkIn.mood);
        },
    });

    return {
        control,
        noteLimit,
        /**
         * The form's day and time when the user first changed it. Null for a form
         * that is not for now.
         */
        begunAt: isForNow && draft.hasChanges ? start : null,
        save() {
            const { note, feelings } = getValues();
            const hasNewWords =
                note !== saved?.note ||
                feelings.some(word => !saved.feelings.includes(word));
            if (hasNewWords) help.offer();
            void handleSubmit(saving.run)();
        },
        hasChanges: draft.hasChanges,
        isSaving: saving.isRunning,
        problem:
            formState.errors.mood?.message ??
            formState.errors.note?.message ??
            saving.problem,
        isAskingToLeave: draft.guard.isAsking,
        stay: draft.guard.stay,
        discard() {
            draft.finish();
            draft.guard.leave();
        },
    };
}
