import { SLIDE_FROM_BOTTOM, Stack } from "@/navigation/Stack";
import { CheckInScreen } from "@/screens/subpages/home/CheckInScreen";
import { CrisisScreen } from "@/screens/subpages/home/CrisisScreen";
import { EditCheckInScreen } from "@/screens/subpages/home/EditCheckInScreen";
import { HistoryScreen } from "@/screens/subpages/home/HistoryScreen";
import { PondScreen } from "@/screens/subpages/home/PondScreen";
import { SearchScreen } from "@/screens/subpages/home/SearchScreen";
import { SeeingSomeoneScreen } from "@/screens/subpages/home/SeeingSomeoneScreen";

export const homeScreens = (
    <Stack.Group>
        <Stack.Screen
            name="CheckIn"
            component={CheckInScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen
            name="EditCheckIn"
            component={EditCheckInScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen
            name="Crisis"
            component={CrisisScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Pond" component={PondScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="SeeingSomeone" component={SeeingSomeoneScreen} />
    </Stack.Group>
);
