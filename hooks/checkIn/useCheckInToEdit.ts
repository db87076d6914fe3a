import { checkInDraft } from "@/database/repositories/checkInDrafts";
import { findCheckIn } from "@/database/repositories/moodEntries";
import { listRecentCheckIns } from "@/database/repositories/recentCheckIns";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { CheckInFormOptions } from "./useCheckInForm";

/** Reads what the form starts with: the saved check-in, and any unsaved changes to it. */
export function useCheckInToEdit(id: string) {
    return useReadOnce<CheckInFormOptions>(`checkIn:${id}`, async db => {
        const saved = await findCheckIn(db, id);
        if (!saved) throw new Error("No such check-in");
        const draft = await checkInDraft(id).read(db);
        return {
            initial: { ...saved, note: saved.note ?? "", ...draft },
            recent: await listRecentCheckIns(db),
            isResumed: draft !== null,
            saved,
        };
    });
}
