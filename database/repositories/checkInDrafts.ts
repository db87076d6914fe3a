import { moodEntries } from "@/database/schema/records";
import { checkInDraftSchema } from "@/domain/checkIn/checkInForm";
import { recordDrafts } from "./recordDrafts";

export const { draftOf: checkInDraft, listDrafts: listCheckInDrafts } =
    recordDrafts("checkIn:", checkInDraftSchema, moodEntries.id);
