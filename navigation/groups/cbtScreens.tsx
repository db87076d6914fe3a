import { ProgrammeScreen } from "../../screens/subpages/cbt/ProgrammeScreen";
import { SessionReviewScreen } from "../../screens/subpages/cbt/SessionReviewScreen";
import { SessionScreen } from "../../screens/subpages/cbt/SessionScreen";
import { SleepDiaryScreen } from "../../screens/subpages/cbt/SleepDiaryScreen";
import { RISES, Stack } from "../Stack";

export const cbtScreens = (
    <Stack.Group>
        <Stack.Screen name="Programme" component={ProgrammeScreen} />
        <Stack.Screen
            name="Session"
            component={SessionScreen}
            options={RISES}
        />
        <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
        <Stack.Screen name="SleepDiary" component={SleepDiaryScreen} />
    </Stack.Group>
);
