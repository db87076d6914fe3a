import { PaywallScreen } from "../../screens/subpages/pro/PaywallScreen";
import { RISES, Stack } from "../Stack";

export const proScreens = (
    <Stack.Group>
        <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={RISES}
        />
    </Stack.Group>
);
