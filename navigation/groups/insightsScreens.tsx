import { Stack } from "@/navigation/Stack";
import { AllPatternsScreen } from "@/screens/subpages/insights/AllPatternsScreen";
import { ExperimentScreen } from "@/screens/subpages/insights/ExperimentScreen";
import { ExperimentsScreen } from "@/screens/subpages/insights/ExperimentsScreen";
import { FeelingScreen } from "@/screens/subpages/insights/FeelingScreen";
import { FeelingsScreen } from "@/screens/subpages/insights/FeelingsScreen";
import { HowPatternsWorkScreen } from "@/screens/subpages/insights/HowPatternsWorkScreen";
import { NewExperimentScreen } from "@/screens/subpages/insights/NewExperimentScreen";
import { PatternChecksScreen } from "@/screens/subpages/insights/PatternChecksScreen";
import { PatternDaysScreen } from "@/screens/subpages/insights/PatternDaysScreen";
import { PatternScreen } from "@/screens/subpages/insights/PatternScreen";
import { RhythmsScreen } from "@/screens/subpages/insights/RhythmsScreen";
import { WeeklyReportScreen } from "@/screens/subpages/insights/WeeklyReportScreen";
import { WeeklyReportsScreen } from "@/screens/subpages/insights/WeeklyReportsScreen";
import { YearsScreen } from "@/screens/subpages/insights/YearsScreen";

export const insightsScreens = (
    <Stack.Group>
        <Stack.Screen name="Pattern" component={PatternScreen} />
        <Stack.Screen name="PatternDays" component={PatternDaysScreen} />
        <Stack.Screen name="AllPatterns" component={AllPatternsScreen} />
        <Stack.Screen name="PatternChecks" component={PatternChecksScreen} />
        <Stack.Screen
            name="HowPatternsWork"
            component={HowPatternsWorkScreen}
        />
        <Stack.Screen name="Years" component={YearsScreen} />
        <Stack.Screen name="Rhythms" component={RhythmsScreen} />
        <Stack.Screen name="Feelings" component={FeelingsScreen} />
        <Stack.Screen name="Feeling" component={FeelingScreen} />
        <Stack.Screen name="Experiments" component={ExperimentsScreen} />
        <Stack.Screen name="Experiment" component={ExperimentScreen} />
        <Stack.Screen name="NewExperiment" component={NewExperimentScreen} />
        <Stack.Screen name="WeeklyReports" component={WeeklyReportsScreen} />
        <Stack.Screen name="WeeklyReport" component={WeeklyReportScreen} />
    </Stack.Group>
);
