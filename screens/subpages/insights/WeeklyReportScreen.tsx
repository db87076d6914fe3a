import { LockedReports } from "@/components/tabs/insights/reports/LockedReports";
import { ReportPage } from "@/components/tabs/insights/reports/ReportPage";
import { useAccess } from "@/hooks/pro/useAccess";
import type { ScreenProps } from "@/navigation/routes";

export function WeeklyReportScreen({
    route,
    navigation,
}: ScreenProps<"WeeklyReport">) {
    const { weekStart } = route.params;
    if (!useAccess().can("reports")) return <LockedReports />;
    return (
        <ReportPage
            // Another week starts at the top of its page.
            key={weekStart}
            weekStart={weekStart}
            onStep={monday => navigation.setParams({ weekStart: monday })}
        />
    );
}
