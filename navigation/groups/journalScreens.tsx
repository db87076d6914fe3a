import { Stack } from "@/navigation/Stack";
import { EditGoalScreen } from "@/screens/subpages/journal/EditGoalScreen";
import { GoalScreen } from "@/screens/subpages/journal/GoalScreen";
import { JournalEditorScreen } from "@/screens/subpages/journal/JournalEditorScreen";

export const journalScreens = (
    <Stack.Group>
        <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
        <Stack.Screen name="Goal" component={GoalScreen} />
        <Stack.Screen name="EditGoal" component={EditGoalScreen} />
    </Stack.Group>
);
