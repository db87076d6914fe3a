import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { assessRisk } from "@/domain/risk/assessRisk";

/**
 * Opens the crisis card over this screen if a text calls for it, and says
 * whether it did. The same text passes the second time, so that a false alarm
 * costs one tap.
 */
export function useCrisisCheck(): (text: string) => boolean {
    const navigation = useNavigation();
    const shownFor = useRef(new Set<string>());

    return text => {
        if (shownFor.current.has(text)) return false;
        const { level, isUrgent } = assessRisk(text);
        if (level !== "crisis") return false;
        shownFor.current.add(text);
        navigation.navigate("Crisis", { isUrgent });
        return true;
    };
}
