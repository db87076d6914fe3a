import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { JournalType } from "@/domain/entities/journalEntry";
import { useEntriesLeft } from "./useEntriesLeft";
import { useJournalDrafts, useJournalEntries } from "./useJournal";

export function useJournalTab() {
    const navigation = useNavigation();
    const [type, setType] = useState<JournalType | null>(null);
    const entriesLeft = useEntriesLeft();
    const drafts = (useJournalDrafts().data ?? []).filter(
        draft => draft.isNew && draft.type === (type ?? draft.type)
    );
    const entries = useJournalEntries(type);

    /** Carries on with the draft in view, if there is one. */
    function write() {
        if (entriesLeft === 0)
            navigation.navigate("Paywall", { reason: "unlimitedJournal" });
        else
            navigation.navigate("JournalEditor", {
                id: drafts[0]?.id,
                type: type ?? undefined,
            });
    }

    return {
        type,
        setType,
        entries,
        entriesLeft,
        drafts,
        write,
        search: () => navigation.navigate("Search", { opensKeyboard: true }),
    };
}
