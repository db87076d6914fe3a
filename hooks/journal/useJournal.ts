import { useIsFocused } from "@react-navigation/native";
import type { Queries } from "@/database/database";
import type { Page } from "@/database/page";
import { listJournalDrafts } from "@/database/repositories/journalDrafts";
import {
    findJournalEntry,
    listJournalEntries,
} from "@/database/repositories/journalEntries";
import { drafts, journalEntries } from "@/database/schema/records";
import type { JournalType } from "@/domain/entities/journalEntry";
import { usePagedRecords, useRecords } from "@/hooks/records/useRecords";

export const journalEntriesRead = (type: JournalType | null) => ({
    key: ["journalEntries", type],
    from: [journalEntries],
    read: (db: Queries, page: Page) => listJournalEntries(db, type, page),
    keepPrevious: true,
});

export function useJournalEntries(type: JournalType | null) {
    return usePagedRecords(journalEntriesRead(type));
}

/** Its data is null until an entry with this id is saved. */
export function useJournalEntry(id: string) {
    return useRecords({
        key: ["journalEntry", id],
        from: [journalEntries],
        read: db => findJournalEntry(db, id),
    });
}

export const journalDraftsRead = {
    key: ["journalDrafts"],
    from: [drafts],
    read: listJournalDrafts,
};

export function useJournalDrafts() {
    return useRecords({
        ...journalDraftsRead,
        // Without this, every keystroke in the editor would redraw the list behind
        // it.
        renews: useIsFocused(),
    });
}
