import { checkInDraftSchema } from "../../domain/checkIn/checkInForm";
import { moodEntries } from "../schema/records";
import { recordDrafts } from "./recordDrafts";

export const { draftOf: checkInDraft, listDrafts: listCheckInDrafts } =
    recordDrafts("checkIn:", checkInDraftSchema, moodEntries.id);
