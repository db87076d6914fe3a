import { Stack } from "@/navigation/Stack";
import { JournalEditorScreen } from "@/screens/subpages/journal/JournalEditorScreen";

export const journalScreens = (
    <Stack.Group>
        <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
    </Stack.Group>
);
