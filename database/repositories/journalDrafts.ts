import { journalEntries } from "@/database/schema/records";
import {
    journalDraftSchema,
    type JournalForm,
} from "@/domain/journal/journalForm";
import { type RecordDraft, recordDrafts } from "./recordDrafts";

export type JournalDraft = RecordDraft<JournalForm>;

export const { draftOf: journalDraft, listDrafts: listJournalDrafts } =
    recordDrafts("journal:", journalDraftSchema, journalEntries.id);
