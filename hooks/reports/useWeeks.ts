import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { listWeeks } from "@/actions/reports/listWeeks";
import { markReportSeen } from "@/actions/reports/newReport";
import { readWeek } from "@/actions/reports/readWeek";
import { REPORT_SOURCES } from "@/database/repositories/weekRecords";
import {
    activityTags,
    experiments,
    goals,
    healthDaily,
} from "@/database/schema/records";
import type { LocalDate } from "@/domain/dates/localDate";
import { useActionContext, useServices, useToday } from "@/hooks/contexts";
import { usePagedRecords, useRecords } from "@/hooks/records/useRecords";

/** Past weeks with their titles, newest first. */
export function useWeeks() {
    const { clock } = useServices();
    return usePagedRecords({
        key: ["weeks", useToday()],
        from: REPORT_SOURCES,
        enabled: useIsFocused(),
        read: (db, page) => listWeeks({ db, clock }, page),
    });
}

/** One week's report. Once it has loaded, Home stops announcing it. */
export function useWeek(weekStart: LocalDate) {
    const context = useActionContext();
    const week = useRecords({
        key: ["week", weekStart, useToday()],
        from: [
            ...REPORT_SOURCES,
            activityTags,
            healthDaily,
            goals,
            experiments,
        ],
        read: () => readWeek(context, weekStart),
    });
    const shown = week.data?.report.weekStart;
    useEffect(() => {
        // If this fails, Home only suggests the report again, so no error is shown.
        if (shown) markReportSeen(context, shown).catch(() => {});
    }, [context, shown]);
    return week;
}
