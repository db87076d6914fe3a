import { PageHeader } from "../../../components/common/header/PageHeader";
import { Screen } from "../../../components/common/screen/Screen";
import { BreathingPlayer } from "../../../components/tabs/tools/breathing/BreathingPlayer";
import { useLastBreathingChoice } from "../../../hooks/tools/useLastBreathingChoice";
import type { ScreenProps } from "../../../navigation/routes/routes";

export function BreathingScreen({ route }: ScreenProps<"Breathing">) {
    const last = useLastBreathingChoice();
    if (!last) return <Screen header={<PageHeader close />}>{null}</Screen>;
    return <BreathingPlayer initial={{ ...last, ...route.params }} />;
}
