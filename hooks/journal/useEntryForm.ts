import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import type { Context } from "@/actions/context";
import { saveJournalEntry } from "@/actions/journal/saveJournalEntry";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import {
    formOfEntry,
    type JournalForm,
    journalFormSchema,
    type Unsaved,
    unsavedIn,
} from "@/domain/journal/journalForm";
import { useAction } from "@/hooks/actions/useAction";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useLeaveAfterSaving } from "@/hooks/crisis/useLeaveAfterSaving";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { useEntriesLeft } from "./useEntriesLeft";

export type EntryFormOptions = {
    id: string;
    saved: JournalEntry | null;
    /** The draft that was waiting when the editor opened. */
    unsaved: JournalForm | null;
    blank: JournalForm;
    keepDraft: (draft: JournalForm | null) => Promise<boolean>;
};

type Save = { form: JournalForm; next: (entry: JournalEntry) => void };

export function useEntryForm({
    id,
    saved,
    unsaved,
    blank,
    keepDraft,
}: EntryFormOptions) {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const help = useHelp();
    const leave = useLeaveAfterSaving("Entry saved");
    const isOverQuota = useEntriesLeft() === 0 && !saved;
    const stored = saved ? formOfEntry(saved) : blank;
    const {
        control,
        getValues,
        handleSubmit,
        reset,
        setFocus,
        setValue,
        subscribe,
    } = useForm<JournalForm>({
        defaultValues: unsaved ?? stored,
        resolver: zodResolver(journalFormSchema),
    });

    const [changed, setChanged] = useState<Unsaved>(
        unsaved ? unsavedIn(unsaved, saved) : "nothing"
    );
    const [isResumed, setIsResumed] = useState(
        saved !== null && changed !== "nothing"
    );
    // `saved` arrives a moment after the first save.
    const [hasSaved, setHasSaved] = useState(saved !== null);
    const [isDraftSafe, setIsDraftSafe] = useState(true);
    // Back asks no question unless the draft could not be written.
    const guard = useLeaveGuard(!isDraftSafe && changed !== "nothing");

    function keepUnsaved(form: JournalForm, entry = saved) {
        const change = unsavedIn(form, entry);
        setChanged(change);
        if (change === "nothing") setIsResumed(false);
        void keepDraft(change === "nothing" ? null : form).then(setIsDraftSafe);
    }

    const onChange = useEffectEvent(keepUnsaved);
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values, name }) => name && onChange(values),
            }),
        [subscribe]
    );

    const saving = useAction(
        (context: Context<"clock" | "secrets">, { form }: Save) =>
            saveJournalEntry(context, { id, form }),
        {
            inline: true,
            failure:
                "Your entry couldn't be saved. It's all still here, so please try again.",
            onDone(entry, { next }) {
                setHasSaved(true);
                // Typing may have gone on while it was being saved.
                keepUnsaved(getValues(), entry);
                next(entry);
            },
        }
    );

    function saveThen(next: Save["next"]) {
        Keyboard.dismiss();
        // An imported entry can be longer than the form would accept.
        if (saved && changed === "nothing") return next(saved);
        void handleSubmit(form => {
            // Nothing is sold to someone at risk: the save's refusal explains the limit.
            if (isOverQuota && help.assess().level === "none")
                navigation.navigate("Paywall", { reason: "unlimitedJournal" });
            else saving.run({ form, next });
        })();
    }

    return {
        control,
        guard,
        isOverQuota,
        isResumed,
        hasWords: hasSaved || changed !== "nothing",
        isRewritten: changed === "text",
        isSaving: saving.isRunning,
        problem: saving.problem,
        /** If the crisis card opens, the entry is saved and `send` waits for another tap. */
        saveAndSend(send: Save["next"]) {
            if (!navigation.isFocused()) return;
            saveThen(help.offer() ? () => {} : send);
        },
        saveAndLeave() {
            // The button can still be tapped while the saved form slides away.
            if (!navigation.isFocused()) return;
            if (changed === "text") help.offer();
            saveThen(() => {
                guard.lift();
                leave();
            });
        },
        focusBody: () => setFocus("body"),
        startFrom(prompt: string) {
            setValue("title", prompt);
            setFocus("body");
        },
        /** Closes the editor once its entry has been deleted. */
        abandon() {
            void keepDraft(null);
            guard.lift();
            goBack();
        },
        discardChanges() {
            reset(stored);
            keepUnsaved(stored);
        },
    };
}
