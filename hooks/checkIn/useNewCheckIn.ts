import { listCheckInDrafts } from "@/database/repositories/checkInDrafts";
import { listRecentCheckIns } from "@/database/repositories/recentCheckIns";
import { blankCheckIn, isSameSitting } from "@/domain/checkIn/checkInForm";
import { useServices } from "@/hooks/contexts";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { Routes } from "@/navigation/routes";
import type { CheckInFormOptions } from "./useCheckInForm";

/**
 * How the form starts. A draft keeps its own time and face, so it is resumed
 * only if it is asked for or fits this form. Any other draft is only offered.
 */
export function useNewCheckIn({ mood, date, draftId }: Routes["CheckIn"] = {}) {
    const { clock, ids } = useServices();
    return useReadOnce<CheckInFormOptions>("newCheckIn", async db => {
        const blank = { ...blankCheckIn(clock.now(), date), id: ids.next() };
        const drafts = (await listCheckInDrafts(db)).filter(each => each.isNew);
        const resumed = drafts.find(draft =>
            draftId
                ? draft.id === draftId
                : isSameSitting(draft, blank) && (!mood || draft.mood === mood)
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
