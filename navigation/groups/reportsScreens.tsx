import { HealthLinkScreen } from "../../screens/subpages/health/HealthLinkScreen";
import { WeeklyReportScreen } from "../../screens/subpages/reports/WeeklyReportScreen";
import { WeeklyReportsScreen } from "../../screens/subpages/reports/WeeklyReportsScreen";
import { Stack } from "../Stack";

export const reportsScreens = (
    <Stack.Group>
        <Stack.Screen name="HealthLink" component={HealthLinkScreen} />
        <Stack.Screen name="WeeklyReports" component={WeeklyReportsScreen} />
        <Stack.Screen name="WeeklyReport" component={WeeklyReportScreen} />
    </Stack.Group>
);
