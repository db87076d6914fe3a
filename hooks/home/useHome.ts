import { HOME_TABLES, readHome } from "@/actions/home/readHome";
import { isHardMoment } from "@/domain/mood/hardMoment";
import { callsForBreathing } from "@/domain/tools/breathingOffer";
import { useToday } from "@/hooks/contexts";
import { useNow } from "@/hooks/dates/useNow";
import { useAccess } from "@/hooks/pro/useAccess";
import { useRecords } from "@/hooks/records/useRecords";
import { useMomentStore } from "@/stores/momentStore";

/** Home's records, and what it offers at this moment. */
export function useHome() {
    const today = useToday();
    const now = useNow();
    const canOpenReports = useAccess().can("reports");
    const soughtHelpAt = useMomentStore(state => state.soughtHelpAt);
    const { data, isError, isPending, refetch } = useRecords({
        key: ["home", today],
        from: HOME_TABLES,
        keepPrevious: true,
        read: db => readHome(db, today),
    });
    const status = { isError, isPending, refetch };
    // A failed read may hide a hard moment, so help comes first then too.
    if (!data || isError)
        return { ...status, data: null, offers: null, isHardMoment: isError };

    const { latest, lastToolAt, breathingDeclinedAfter } = data;
    const isHard = isHardMoment({ latest, soughtHelpAt }, now);
    const offersBreathing =
        latest &&
        latest.id !== breathingDeclinedAfter &&
        callsForBreathing(latest, lastToolAt, now);
    return {
        ...status,
        data,
        isHardMoment: isHard,
        offers: {
            breathingAfter: offersBreathing ? latest.id : null,
            reportWeek: canOpenReports && !isHard ? data.newReportWeek : null,
            backup: isHard ? null : data.backupOffer,
        },
    };
}
