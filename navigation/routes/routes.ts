import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CbtRoutes } from "./cbt";
import type { CoachRoutes } from "./coach";
import type { DataRoutes } from "./data";
import type { HomeRoutes } from "./home";
import type { ImportRoutes } from "./import";
import type { InsightsRoutes } from "./insights";
import type { JournalRoutes } from "./journal";
import type { ProRoutes } from "./pro";
import type { ReportsRoutes } from "./reports";
import type { ToolsRoutes } from "./tools";

export type TabRoutes = {
    Home: undefined;
    Coach: undefined;
    Journal: undefined;
    Tools: undefined;
    Insights: undefined;
};

export type Routes = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & CbtRoutes &
    CoachRoutes &
    DataRoutes &
    HomeRoutes &
    ImportRoutes &
    InsightsRoutes &
    JournalRoutes &
    ProRoutes &
    ReportsRoutes &
    ToolsRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
    Routes,
    Name
>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends Routes {}
    }
}
