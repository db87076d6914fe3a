import { SLIDE_FROM_BOTTOM, Stack } from "@/navigation/Stack";
import { BreathingScreen } from "@/screens/subpages/tools/BreathingScreen";
import { EditSafetyPlanScreen } from "@/screens/subpages/tools/EditSafetyPlanScreen";
import { GroundingScreen } from "@/screens/subpages/tools/GroundingScreen";
import { PastExerciseScreen } from "@/screens/subpages/tools/PastExerciseScreen";
import { PastExercisesScreen } from "@/screens/subpages/tools/PastExercisesScreen";
import { PastToolScreen } from "@/screens/subpages/tools/PastToolScreen";
import { PastToolsScreen } from "@/screens/subpages/tools/PastToolsScreen";
import { ProgrammeScreen } from "@/screens/subpages/tools/ProgrammeScreen";
import { SafetyPlanScreen } from "@/screens/subpages/tools/SafetyPlanScreen";
import { SessionReviewScreen } from "@/screens/subpages/tools/SessionReviewScreen";
import {
    SessionScreen,
    UntangleScreen,
    WorryLogScreen,
} from "@/screens/subpages/tools/SessionScreen";
import { SleepDiaryScreen } from "@/screens/subpages/tools/SleepDiaryScreen";
import { SleepRecordsScreen } from "@/screens/subpages/tools/SleepRecordsScreen";
import { ToolFinishedScreen } from "@/screens/subpages/tools/ToolFinishedScreen";

export const toolsScreens = (
    <Stack.Group>
        <Stack.Screen
            name="Breathing"
            component={BreathingScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen
            name="Grounding"
            component={GroundingScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen
            name="ToolFinished"
            component={ToolFinishedScreen}
            options={{ ...SLIDE_FROM_BOTTOM, animation: "fade" }}
        />
        <Stack.Screen name="PastTools" component={PastToolsScreen} />
        <Stack.Screen name="PastTool" component={PastToolScreen} />
        <Stack.Screen
            name="Untangle"
            component={UntangleScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen
            name="WorryLog"
            component={WorryLogScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen name="PastExercises" component={PastExercisesScreen} />
        <Stack.Screen name="PastExercise" component={PastExerciseScreen} />
        <Stack.Screen name="SafetyPlan" component={SafetyPlanScreen} />
        <Stack.Screen
            name="EditSafetyPlan"
            component={EditSafetyPlanScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen name="Programme" component={ProgrammeScreen} />
        <Stack.Screen
            name="Session"
            component={SessionScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
        <Stack.Screen name="SleepDiary" component={SleepDiaryScreen} />
        <Stack.Screen name="SleepRecords" component={SleepRecordsScreen} />
    </Stack.Group>
);
