import {
    DarkTheme,
    NavigationContainer,
    type Theme,
} from "@react-navigation/native";
import { CrashBoundary } from "@/components/common/states/CrashBoundary";
import { HelpProvider } from "@/components/crisis/HelpProvider";
import { colors } from "@/constants/colors";
import { useSettings } from "@/hooks/records/useSettings";
import { OnboardingScreen } from "@/screens/gates/OnboardingScreen";
import { coachScreens } from "./groups/coachScreens";
import { homeScreens } from "./groups/homeScreens";
import { insightsScreens } from "./groups/insightsScreens";
import { journalScreens } from "./groups/journalScreens";
import { settingsScreens } from "./groups/settingsScreens";
import { toolsScreens } from "./groups/toolsScreens";
import { Stack } from "./Stack";
import { TabNavigator } from "./TabNavigator";

const THEME: Theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootNavigator() {
    const { disclaimerAccepted } = useSettings();
    return (
        <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
            <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={({ navigation, route, children }) => (
                    <HelpProvider routeKey={route.key}>
                        <CrashBoundary
                            onBack={
                                navigation.canGoBack()
                                    ? navigation.goBack
                                    : undefined
                            }
                        >
                            {children}
                        </CrashBoundary>
                    </HelpProvider>
                )}
            >
                {disclaimerAccepted ? (
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                ) : (
                    <Stack.Screen
                        name="Onboarding"
                        component={OnboardingScreen}
                    />
                )}
                {homeScreens}
                {coachScreens}
                {journalScreens}
                {toolsScreens}
                {insightsScreens}
                {settingsScreens}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
