import { moodEntries } from "@/database/schema/records";
import { recordDrafts } from "./recordDrafts";

export const { draftOf: checkInDraft, listDrafts: listCheckInDrafts } =
    recordDrafts("checkIn", moodEntries.id);
