import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's Back for a page that the navigator does not know. */
export function useBackButton(onBack: () => void) {
    const handle = useEffectEvent(onBack);
    const navigation = use(NavigationContext);
    useEffect(() => {
        if (Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                if (navigation?.isFocused() === false) return false;
                handle();
                return true;
            }
        );
        return () => subscription.remove();
    }, [navigation]);
}
