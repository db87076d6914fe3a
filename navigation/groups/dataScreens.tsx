import { BackupScreen } from "../../screens/subpages/data/BackupScreen";
import { YourDataScreen } from "../../screens/subpages/data/YourDataScreen";
import { Stack } from "../Stack";

export const dataScreens = (
    <Stack.Group>
        <Stack.Screen name="YourData" component={YourDataScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Group>
);
