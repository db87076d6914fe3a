import { journalEntries } from "@/database/schema/records";
import type { JournalForm } from "@/domain/journal/journalForm";
import { type RecordDraft, recordDrafts } from "./recordDrafts";

export type JournalDraft = RecordDraft<JournalForm>;

export const { draftOf: journalDraft, listDrafts: listJournalDrafts } =
    recordDrafts("journal", journalEntries.id);
