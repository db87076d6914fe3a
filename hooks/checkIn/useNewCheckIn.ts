import { listCheckInDrafts } from "@/database/repositories/checkInDrafts";
import { blankCheckIn } from "@/domain/checkIn/checkInForm";
import { useServices } from "@/hooks/contexts";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { Routes } from "@/navigation/routes";
import type { CheckInFormOptions } from "./useCheckInForm";

/** How the form starts. A draft is resumed whole, or only offered if another day or face was chosen. */
export function useNewCheckIn({ mood, date }: Routes["CheckIn"] = {}) {
    const { clock, ids } = useServices();
    return useReadOnce<CheckInFormOptions>("newCheckIn", async db => {
        const blank = { ...blankCheckIn(clock.now(), date), id: ids.next() };
        const drafts = (await listCheckInDrafts(db)).filter(each => each.isNew);
        const draft = drafts.find(
            each =>
                each.localDate === blank.localDate &&
                (!mood || each.mood === mood)
        );
        return {
            initial: draft ?? { ...blank, mood },
            isRestored: draft !== undefined,
            isForNow: !draft && !date,
            unfinishedDay: draft ? undefined : drafts[0]?.localDate,
        };
    });
}
