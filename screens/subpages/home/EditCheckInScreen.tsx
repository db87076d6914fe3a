import { CheckInEditor } from "@/components/tabs/home/checkIn/CheckInEditor";
import { LoadedCheckIn } from "@/components/tabs/home/checkIn/LoadedCheckIn";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import {
    findCheckIn,
    listRecentCheckIns,
} from "@/database/repositories/moodEntries";
import type { CheckInFormOptions } from "@/hooks/checkIn/useCheckInForm";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { ScreenProps } from "@/navigation/routes";

/** Reads what the form starts with: the saved check-in, and any unsaved changes to it. */
function useCheckInToEdit(id: string) {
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

export function EditCheckInScreen({ route }: ScreenProps<"EditCheckIn">) {
    return (
        <LoadedCheckIn
            title="Edit check-in"
            query={useCheckInToEdit(route.params.id)}
        >
            {start => <CheckInEditor {...start} />}
        </LoadedCheckIn>
    );
}
