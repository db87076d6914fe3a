import { Stack } from "@/navigation/Stack";
import { JournalEditorScreen } from "@/screens/subpages/journal/JournalEditorScreen";
import { JournalSearchScreen } from "@/screens/subpages/journal/JournalSearchScreen";

export const journalScreens = (
    <Stack.Group>
        <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
        <Stack.Screen name="JournalSearch" component={JournalSearchScreen} />
    </Stack.Group>
);
