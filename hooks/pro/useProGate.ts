import { useNavigation } from "@react-navigation/native";
import type { Feature } from "@/domain/pro/feature";
import { useAccess } from "./useAccess";

/** For a tap that needs Pro: it goes ahead, or else opens the paywall. */
export function useProGate(feature: Feature) {
    const navigation = useNavigation();
    const isLocked = !useAccess().can(feature);
    return {
        isLocked,
        pass(proceed: () => void) {
            if (isLocked) navigation.navigate("Paywall", { reason: feature });
            else proceed();
        },
    };
}
