import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's Back for a screen that is outside the navigator. */
export function useBackButton(onBack: () => void) {
    const handle = useEffectEvent(onBack);
    useEffect(() => {
        if (Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                handle();
                return true;
            }
        );
        return () => subscription.remove();
    }, []);
}
