import { SLIDE_FROM_BOTTOM, Stack } from "@/navigation/Stack";
import { AmountsScreen } from "@/screens/subpages/settings/AmountsScreen";
import { BackupScreen } from "@/screens/subpages/settings/BackupScreen";
import { CoachMemoryScreen } from "@/screens/subpages/settings/CoachMemoryScreen";
import { EditAmountScreen } from "@/screens/subpages/settings/EditAmountScreen";
import { HealthLinkScreen } from "@/screens/subpages/settings/HealthLinkScreen";
import { ImportScreen } from "@/screens/subpages/settings/ImportScreen";
import { PaywallScreen } from "@/screens/subpages/settings/PaywallScreen";
import { PrivacyScreen } from "@/screens/subpages/settings/PrivacyScreen";
import { RecoveryCodeScreen } from "@/screens/subpages/settings/RecoveryCodeScreen";
import { SettingsScreen } from "@/screens/subpages/settings/SettingsScreen";
import { SummaryScreen } from "@/screens/subpages/settings/SummaryScreen";
import { SupportScreen } from "@/screens/subpages/settings/SupportScreen";
import { TagsScreen } from "@/screens/subpages/settings/TagsScreen";
import { YourDataScreen } from "@/screens/subpages/settings/YourDataScreen";

export const settingsScreens = (
    <Stack.Group>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Tags" component={TagsScreen} />
        <Stack.Screen name="Amounts" component={AmountsScreen} />
        <Stack.Screen name="EditAmount" component={EditAmountScreen} />
        <Stack.Screen name="CoachMemory" component={CoachMemoryScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="HealthLink" component={HealthLinkScreen} />
        <Stack.Screen name="YourData" component={YourDataScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={SLIDE_FROM_BOTTOM}
        />
        <Stack.Screen name="Support" component={SupportScreen} />
    </Stack.Group>
);
