import { ChatScreen } from "../../screens/subpages/coach/ChatScreen";
import { CrisisBeforeSendingScreen } from "../../screens/subpages/coach/CrisisBeforeSendingScreen";
import { RISES, Stack } from "../Stack";

export const coachScreens = (
    <Stack.Group>
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen
            name="CrisisBeforeSending"
            component={CrisisBeforeSendingScreen}
            options={RISES}
        />
    </Stack.Group>
);
