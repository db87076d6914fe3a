import { LoadedPage } from "@/components/common/states/LoadedPage";
import { BreathingPlayer } from "@/components/tabs/tools/breathing/BreathingPlayer";
import {
    type BreathingChoice,
    lastBreathingChoice,
} from "@/database/repositories/toolSessions";
import { useStateValue } from "@/hooks/records/useStateValue";
import type { ScreenProps } from "@/navigation/routes";

const FIRST_CHOICE: BreathingChoice = {
    kind: "box",
    minutes: 1,
    vibrates: true,
    hasTones: false,
    hasRain: false,
};

export function BreathingScreen({ route }: ScreenProps<"Breathing">) {
    const { data, isPending } = useStateValue(lastBreathingChoice);
    // Breathing works even if the last choice cannot be read.
    const last = isPending ? undefined : (data ?? FIRST_CHOICE);
    return (
        <LoadedPage close query={{ data: last, isError: false }}>
            {choice => (
                <BreathingPlayer
                    initial={{
                        ...choice,
                        kind: route.params?.kind ?? choice.kind,
                        minutes: route.params?.minutes ?? choice.minutes,
                    }}
                />
            )}
        </LoadedPage>
    );
}
