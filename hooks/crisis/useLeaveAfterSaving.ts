import type { RiskLevel } from "@/domain/risk/assessRisk";
import { useServices } from "@/hooks/contexts";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { toast } from "@/hooks/toast/toast";
import { useHelp } from "./useHelp";

/**
 * Closes a form that has been saved, and returns the risk in its words. Behind
 * the crisis card it closes silently. Any other risk adds a way to help to the
 * confirmation.
 */
export function useLeaveAfterSaving(confirmation: string) {
    const help = useHelp();
    const goBack = useGoBack();
    const { haptics } = useServices();

    return (): RiskLevel => {
        if (help.closeBehindCard()) return "crisis";
        const risk = help.assess();
        goBack();
        haptics.success();
        if (risk.level === "none") toast(confirmation);
        else
            toast(`${confirmation}. Support is here if you want it.`, {
                action: {
                    label: "Crisis help",
                    onPress: () => help.openCard(risk),
                },
            });
        return risk.level;
    };
}
