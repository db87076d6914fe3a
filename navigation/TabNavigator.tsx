import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { CrashBoundary } from "@/components/common/states/CrashBoundary";
import { LazyTab, PreloadedTabs } from "@/components/navigation/PreloadedTabs";
import { TabBar } from "@/components/navigation/TabBar";
import { CoachTab } from "@/screens/tabs/CoachTab";
import { HomeTab } from "@/screens/tabs/HomeTab";
import { InsightsTab } from "@/screens/tabs/InsightsTab";
import { JournalTab } from "@/screens/tabs/JournalTab";
import { ToolsTab } from "@/screens/tabs/ToolsTab";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
    return (
        <PreloadedTabs>
            <Tab.Navigator
                tabBar={props => <TabBar {...props} />}
                screenOptions={{ headerShown: false, lazy: false }}
                screenLayout={({ route, children }) => (
                    <LazyTab name={route.name}>
                        <CrashBoundary>{children}</CrashBoundary>
                    </LazyTab>
                )}
            >
                <Tab.Screen name="Home" component={HomeTab} />
                <Tab.Screen name="Coach" component={CoachTab} />
                <Tab.Screen name="Journal" component={JournalTab} />
                <Tab.Screen name="Tools" component={ToolsTab} />
                <Tab.Screen name="Insights" component={InsightsTab} />
            </Tab.Navigator>
        </PreloadedTabs>
    );
}
