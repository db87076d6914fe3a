import { PaywallScreen } from "../../screens/subpages/pro/PaywallScreen";
import { SupportScreen } from "../../screens/subpages/pro/SupportScreen";
import { RISES, Stack } from "../Stack";

export const proScreens = (
    <Stack.Group>
        <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={RISES}
        />
        <Stack.Screen name="Support" component={SupportScreen} />
    </Stack.Group>
);
