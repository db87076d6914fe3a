import { useEffect } from "react";
import { refreshWeeklyReports } from "@/actions/reports/refreshWeeklyReports";
import { REPORT_SOURCES } from "@/database/repositories/weekRecords";
import { useActionContext, useToday } from "@/hooks/contexts";
import { afterWrites } from "@/hooks/records/afterWrites";

/** Lets the screen's own reads go first, and gathers a burst of writes into one refresh. */
const SETTLE_MS = 400;

/** Keeps the stored reports up to date: at launch, as days turn, and after each write. */
export function useReportUpkeep() {
    const context = useActionContext();
    const today = useToday();

    useEffect(() => {
        // After a failure the weeks stay marked, so the next refresh makes up for it.
        const refresh = () =>
            void refreshWeeklyReports(context).catch(() => {});
        return afterWrites(context.db, REPORT_SOURCES, SETTLE_MS, refresh);
    }, [context, today]);
}
