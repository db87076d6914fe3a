import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState, useSyncExternalStore } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import type { Context } from "@/actions/context";
import { saveJournalEntry } from "@/actions/journal/saveJournalEntry";
import { journalDraft } from "@/database/repositories/journalDrafts";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import { entryText } from "@/domain/journal/entryText";
import {
    differsFromEntry,
    formOfEntry,
    type JournalForm,
    journalFormSchema,
} from "@/domain/journal/journalForm";
import { useAction } from "@/hooks/actions/useAction";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useLeaveAfterSaving } from "@/hooks/crisis/useLeaveAfterSaving";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useDraft } from "@/hooks/records/useDraft";
import { useEntriesLeft } from "./useEntriesLeft";

export type EntryFormOptions = {
    id: string;
    saved: JournalEntry | null;
    /** The draft that was waiting when the editor opened. */
    unsaved: JournalForm | null;
    blank: JournalForm;
};

type Save = { values: JournalForm; next: (entry: JournalEntry) => void };

export function useEntryForm({ id, saved, unsaved, blank }: EntryFormOptions) {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const help = useHelp();
    const leave = useLeaveAfterSaving("Entry saved");
    const isOverQuota = useEntriesLeft() === 0 && !saved;
    const stored = saved ? formOfEntry(saved) : blank;
    const initial = unsaved ?? stored;
    const form = useForm<JournalForm>({
        defaultValues: initial,
        resolver: zodResolver(journalFormSchema),
    });
    const { control, getValues, handleSubmit, reset, setFocus, setValue } =
        form;

    // A ref, because `saved` is updated only a moment after each save.
    const lastSaved = useRef(saved);
    const [hasSaved, setHasSaved] = useState(saved !== null);
    const draft = useDraft({
        keepIn: journalDraft(id),
        initial,
        isResumed: unsaved !== null,
        isChanged: values => differsFromEntry(values, lastSaved.current),
        form,
    });
    const [isResumed, setIsResumed] = useState(
        saved !== null && draft.hasChanges
    );
    if (isResumed && !draft.hasChanges) setIsResumed(false);

    const isRewritten = useSyncExternalStore(
        callback => form.subscribe({ formState: { values: true }, callback }),
        () => entryText(getValues()) !== entryText(stored)
    );

    const saving = useAction(
        (context: Context<"clock" | "secrets">, { values }: Save) =>
            saveJournalEntry(context, { id, form: values }),
        {
            inline: true,
            failure:
                "Your entry couldn't be saved. It's all still here, so please try again.",
            onDone(entry, { next }) {
                lastSaved.current = entry;
                setHasSaved(true);
                // Typing may have gone on while it was being saved.
                draft.change(() => getValues());
                next(entry);
            },
        }
    );

    function saveThen(next: Save["next"]) {
        Keyboard.dismiss();
        // An imported entry can be longer than the form would accept.
        if (saved && !draft.hasChanges) return next(saved);
        void handleSubmit(values => {
            // Nothing is sold to someone at risk: the save's refusal explains the limit.
            if (isOverQuota && help.assess().level === "none")
                navigation.navigate("Paywall", { reason: "unlimitedJournal" });
            else saving.run({ values, next });
        })();
    }

    return {
        control,
        guard: draft.guard,
        isOverQuota,
        isResumed,
        isRewritten,
        hasWords: hasSaved || draft.hasChanges,
        isSaving: saving.isRunning,
        problem: saving.problem,
        /** If the crisis card opens, the entry is saved and `send` waits for another tap. */
        saveAndSend: (send: Save["next"]) =>
            saveThen(help.offer() ? () => {} : send),
        saveAndLeave() {
            if (isRewritten) help.offer();
            saveThen(() => {
                draft.guard.lift();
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
            draft.finish();
            goBack();
        },
        discardChanges() {
            reset(stored);
            draft.change(() => stored);
        },
    };
}
