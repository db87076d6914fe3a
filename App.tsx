import { DatabaseGate } from "@/app/DatabaseGate";
import { LockGate } from "@/app/LockGate";
import { Providers } from "@/app/Providers";
import { ShareSheetCloser } from "@/app/ShareSheetCloser";
import { Upkeep } from "@/app/Upkeep";
import { ToastHost } from "@/components/common/toast/ToastHost";
import { MilestoneDialog } from "@/components/tabs/home/streak/MilestoneDialog";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/services";

export function createApp(services: Services) {
    return function App() {
        return (
            <Providers services={services}>
                <DatabaseGate>
                    <LockGate>
                        <RootNavigator />
                        <MilestoneDialog />
                        <ToastHost />
                        <ShareSheetCloser />
                        <Upkeep />
                    </LockGate>
                </DatabaseGate>
            </Providers>
        );
    };
}
