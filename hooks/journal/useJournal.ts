import { useIsFocused } from "@react-navigation/native";
import { listJournalDrafts } from "@/database/repositories/journalDrafts";
import {
    findJournalEntry,
    listJournalEntries,
} from "@/database/repositories/journalEntries";
import { drafts, journalEntries } from "@/database/schema/records";
import type { JournalType } from "@/domain/entities/journalEntry";
import { usePagedRecords, useRecords } from "@/hooks/records/useRecords";

export function useJournalEntries(type: JournalType | null) {
    return usePagedRecords({
        key: ["journalEntries", type],
        from: [journalEntries],
        read: (db, page) => listJournalEntries(db, type, page),
        keepPrevious: true,
    });
}

/** Its data is null until an entry with this id is saved. */
export function useJournalEntry(id: string) {
    return useRecords({
        key: ["journalEntry", id],
        from: [journalEntries],
        read: db => findJournalEntry(db, id),
    });
}

export function useJournalDrafts() {
    return useRecords({
        key: ["journalDrafts"],
        from: [drafts],
        read: listJournalDrafts,
        // Without this, every keystroke in the editor would redraw the list behind
        // it.
        renews: useIsFocused(),
    });
}
