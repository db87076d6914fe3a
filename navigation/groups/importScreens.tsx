import { ImportScreen } from "../../screens/subpages/import/ImportScreen";
import { Stack } from "../Stack";

export const importScreens = (
    <Stack.Group>
        <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Group>
);
