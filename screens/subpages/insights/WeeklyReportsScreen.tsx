import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { LockedReports } from "@/components/tabs/insights/reports/LockedReports";
import { WeekList } from "@/components/tabs/insights/reports/WeekList";
import { useAccess } from "@/hooks/pro/useAccess";

export function WeeklyReportsScreen() {
    if (!useAccess().can("reports")) return <LockedReports />;
    return (
        <Screen fixed header={<PageHeader title="Weekly reports" />}>
            <WeekList />
        </Screen>
    );
}
