import { findNewReport, markReportSeen } from "@/actions/reports/newReport";
import { appState } from "@/database/schema/internal";
import { weeklyReports } from "@/database/schema/records";
import { useAction } from "@/hooks/actions/useAction";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { useAccess } from "@/hooks/pro/useAccess";
import { useRecords } from "@/hooks/records/useRecords";

/** The report that Home should announce now, if there is one. */
export function useNewReport() {
    const canOpen = useAccess().can("reports");
    const isHardMoment = useIsHardMoment();
    const { data: weekStart } = useRecords({
        key: ["newReport"],
        from: [weeklyReports, appState],
        enabled: canOpen,
        read: findNewReport,
    });
    const marking = useAction(markReportSeen);
    if (!weekStart || !canOpen || isHardMoment) return null;
    return { weekStart, dismiss: () => marking.run(weekStart) };
}
