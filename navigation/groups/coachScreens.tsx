import { ChatScreen } from "../../screens/subpages/coach/ChatScreen";
import { CoachMemoryScreen } from "../../screens/subpages/coach/CoachMemoryScreen";
import { CrisisBeforeSendingScreen } from "../../screens/subpages/coach/CrisisBeforeSendingScreen";
import { PrivacyScreen } from "../../screens/subpages/home/PrivacyScreen";
import { RISES, Stack } from "../Stack";

export const coachScreens = (
    <Stack.Group>
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen
            name="CrisisBeforeSending"
            component={CrisisBeforeSendingScreen}
            options={RISES}
        />
        <Stack.Screen name="CoachMemory" component={CoachMemoryScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Group>
);
