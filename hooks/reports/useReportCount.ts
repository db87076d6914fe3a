import { readWithFreshReports } from "@/actions/reports/refreshWeeklyReports";
import { countReports } from "@/database/repositories/weeklyReports";
import { weeklyReports } from "@/database/schema/records";
import { useServices } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

export function useReportCount() {
    const { clock } = useServices();
    return useRecords({
        key: ["reportCount"],
        from: [weeklyReports],
        read: db => readWithFreshReports({ db, clock }, countReports),
    });
}
