import { useNavigation } from "@react-navigation/native";
import { assessRisk, type RiskLevel } from "@/domain/risk/assessRisk";
import { useServices } from "@/hooks/contexts";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useOpenInPlace } from "@/hooks/navigation/useOpenInPlace";
import { toast } from "@/hooks/toast/toast";

/**
 * Closes a form whose text has been saved. In a crisis the crisis card takes
 * the form's place, and a concern adds a way to help to the confirmation.
 */
export function useLeaveAfterSaving(confirmation: string) {
    const navigation = useNavigation();
    const openInPlace = useOpenInPlace();
    const goBack = useGoBack();
    const { haptics } = useServices();

    return (newText: string): RiskLevel => {
        const { level, isUrgent } = assessRisk(newText);
        if (level === "crisis") {
            openInPlace("Crisis", { isUrgent });
            return level;
        }
        goBack();
        haptics.success();
        if (level === "none") toast(confirmation);
        else
            toast(`${confirmation}. Support is here if you want it.`, {
                action: {
                    label: "Crisis help",
                    onPress: () => navigation.navigate("Crisis"),
                },
            });
        return level;
    };
}
