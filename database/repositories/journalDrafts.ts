import {
    journalDraftSchema,
    type JournalForm,
} from "../../domain/journal/journalForm";
import { journalEntries } from "../schema/records";
import { type RecordDraft, recordDrafts } from "./recordDrafts";

export type JournalDraft = RecordDraft<JournalForm>;

export const { draftOf: journalDraft, listDrafts: listJournalDrafts } =
    recordDrafts("journal:", journalDraftSchema, journalEntries.id);
