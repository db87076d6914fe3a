import { listCheckInDrafts } from "@/database/repositories/checkInDrafts";
import { listRecentCheckIns } from "@/database/repositories/recentCheckIns";
import { blankCheckIn, isWithinAnHour } from "@/domain/checkIn/checkInForm";
import { useServices } from "@/hooks/contexts";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { Routes } from "@/navigation/routes";
import type { CheckInFormOptions } from "./useCheckInForm";

/**
 * Reads what a new form starts with. It carries on with a draft that `draftId`
 * names, or that has the same day and face and is from within an hour. Any other
 * draft is passed on as `unfinished`, which the form offers to open.
 */
export function useNewCheckIn({ mood, date, draftId }: Routes["CheckIn"] = {}) {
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
        return {
            initial: { ...blank, ...(resumed ?? { mood }) },
            recent: await listRecentCheckIns(db),
            isResumed: resumed !== undefined,
            isForNow: !date && !draftId,
            unfinished: resumed ? undefined : offered,
        };
    });
}
