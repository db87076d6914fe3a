import {
    DarkTheme,
    NavigationContainer,
    type Theme,
} from "@react-navigation/native";
import { CrashBoundary } from "../components/common/states/CrashBoundary";
import { colors } from "../constants/colors";
import { useSettings } from "../hooks/records/useSettings";
import { OnboardingScreen } from "../screens/gates/OnboardingScreen";
import { cbtScreens } from "./groups/cbtScreens";
import { coachScreens } from "./groups/coachScreens";
import { dataScreens } from "./groups/dataScreens";
import { homeScreens } from "./groups/homeScreens";
import { importScreens } from "./groups/importScreens";
import { insightsScreens } from "./groups/insightsScreens";
import { journalScreens } from "./groups/journalScreens";
import { proScreens } from "./groups/proScreens";
import { reportsScreens } from "./groups/reportsScreens";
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
                screenLayout={({ navigation, children }) => (
                    <CrashBoundary
                        onBack={
                            navigation.canGoBack()
                                ? navigation.goBack
                                : undefined
                        }
                    >
                        {children}
                    </CrashBoundary>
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
                {cbtScreens}
                {coachScreens}
                {dataScreens}
                {homeScreens}
                {importScreens}
                {insightsScreens}
                {journalScreens}
                {proScreens}
                {reportsScreens}
                {toolsScreens}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
