import { LoadedPage } from "@/components/common/states/LoadedPage";
import { BreathingPlayer } from "@/components/tabs/tools/breathing/BreathingPlayer";
import { useLastBreathingChoice } from "@/hooks/tools/useLastBreathingChoice";
import type { ScreenProps } from "@/navigation/routes";

export function BreathingScreen({ route }: ScreenProps<"Breathing">) {
    const last = useLastBreathingChoice();
    return (
        <LoadedPage close query={{ data: last, isError: false }}>
            {choice => (
                <BreathingPlayer initial={{ ...choice, ...route.params }} />
            )}
        </LoadedPage>
    );
}
