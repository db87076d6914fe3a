import { countReports } from "@/database/repositories/weeklyReports";
import { weeklyReports } from "@/database/schema/records";
import { useRecords } from "@/hooks/records/useRecords";

export function useReportCount() {
    return useRecords({
        key: ["reportCount"],
        from: [weeklyReports],
        read: countReports,
    });
}
