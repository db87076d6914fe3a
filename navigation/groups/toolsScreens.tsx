import { BreathingScreen } from "../../screens/subpages/tools/BreathingScreen";
import { GroundingScreen } from "../../screens/subpages/tools/GroundingScreen";
import { ToolFinishedScreen } from "../../screens/subpages/tools/ToolFinishedScreen";
import { RISES, Stack } from "../Stack";

export const toolsScreens = (
    <Stack.Group screenOptions={RISES}>
        <Stack.Screen name="Breathing" component={BreathingScreen} />
        <Stack.Screen name="Grounding" component={GroundingScreen} />
        <Stack.Screen
            name="ToolFinished"
            component={ToolFinishedScreen}
            options={{ animation: "fade" }}
        />
    </Stack.Group>
);
