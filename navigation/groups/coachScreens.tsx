import { SLIDE_FROM_BOTTOM, Stack } from "@/navigation/Stack";
import { ChatScreen } from "@/screens/subpages/coach/ChatScreen";
import { CrisisBeforeSendingScreen } from "@/screens/subpages/coach/CrisisBeforeSendingScreen";

export const coachScreens = (
    <Stack.Group>
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen
            name="CrisisBeforeSending"
            component={CrisisBeforeSendingScreen}
            options={SLIDE_FROM_BOTTOM}
        />
    </Stack.Group>
);
