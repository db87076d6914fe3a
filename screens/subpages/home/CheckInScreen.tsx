import { CheckInEditor } from "@/components/tabs/home/checkIn/CheckInEditor";
import { LoadedCheckIn } from "@/components/tabs/home/checkIn/LoadedCheckIn";
import { listCheckInDrafts } from "@/database/repositories/checkInDrafts";
import { listRecentCheckIns } from "@/database/repositories/moodEntries";
import { blankCheckIn, isWithinAnHour } from "@/domain/checkIn/checkInForm";
import type { CheckInFormOptions } from "@/hooks/checkIn/useCheckInForm";
import { useServices } from "@/hooks/contexts";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { Routes, ScreenProps } from "@/navigation/routes";

/**
 * Reads what a new form starts with. It carries on with a draft that `draftId`
 * names, or that has the same day and face and is from within an hour. Any other
 * draft is passed on as `unfinished`, which the form offers to open.
 */
function useNewCheckIn({ mood, date, draftId, tagId }: Routes["CheckIn"] = {}) {
    const { clock, ids } = useServices();
    return useReadOnce<CheckInFormOptions>("newCheckIn", async db => {
        const blank = { ...blankCheckIn(clock.now(), date), id: ids.next() };
        const drafts = (await listCheckInDrafts(db)).filter(each => each.isNew);
        const resumed = drafts.find(draft =>
            draftId
                ? draft.id === draftId
                : isWithinAnHour(draft, blank) && (!mood || draft.mood === mood)
        );
        const offered =
            drafts.find(draft => draft.localDate === blank.localDate) ??
            drafts[0];
        const initial = { ...blank, ...(resumed ?? { mood }) };
        if (tagId) initial.tagIds = [...new Set([...initial.tagIds, tagId])];
        return {
            initial,
            recent: await listRecentCheckIns(db),
            isResumed: resumed !== undefined,
            isForNow: !date && !draftId,
            unfinished: resumed ? undefined : offered,
        };
    });
}

export function CheckInScreen({ route }: ScreenProps<"CheckIn">) {
    return (
        <LoadedCheckIn title="Check in" query={useNewCheckIn(route.params)}>
            {start => (
                <CheckInEditor
                    {...start}
                    remindedAt={route.params?.remindedAt}
                />
            )}
        </LoadedCheckIn>
    );
}
