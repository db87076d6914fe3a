import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { CrashBoundary } from "@/components/common/states/CrashBoundary";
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
        <Tab.Navigator
            tabBar={props => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => (
                <CrashBoundary>{children}</CrashBoundary>
            )}
        >
            <Tab.Screen name="Home" component={HomeTab} />
            <Tab.Screen name="Coach" component={CoachTab} />
            <Tab.Screen name="Journal" component={JournalTab} />
            <Tab.Screen name="Tools" component={ToolsTab} />
            <Tab.Screen name="Insights" component={InsightsTab} />
        </Tab.Navigator>
    );
}
