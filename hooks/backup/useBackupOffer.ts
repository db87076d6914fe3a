import { isBackupOfferDue } from "@/actions/backup/isBackupOfferDue";
import { backupOfferAnswered } from "@/database/repositories/backupState";
import { appState } from "@/database/schema/internal";
import { moodEntries } from "@/database/schema/records";
import { useAction } from "@/hooks/actions/useAction";
import { useToday } from "@/hooks/contexts";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { useRecords } from "@/hooks/records/useRecords";

export function useBackupOffer() {
    const today = useToday();
    const isHardMoment = useIsHardMoment();
    const { data: isDue = false } = useRecords({
        key: ["backupOffer", today],
        from: [moodEntries, appState],
        read: db => isBackupOfferDue(db, today),
    });
    const answer = useAction(({ db }) => backupOfferAnswered.write(db, true));

    return { isShown: isDue && !isHardMoment, putAway: () => answer.run() };
}
