import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

/** True while another screen is in front of this one. Unlike `useIsFocused`, it also works outside the navigator. */
export function useIsCovered(): boolean {
    const navigation = use(NavigationContext);
    const subscribe = useCallback(
        (onChange: () => void) => {
            const stops = [
                navigation?.addListener("focus", onChange),
                navigation?.addListener("blur", onChange),
            ];
            return () => stops.forEach(stop => stop?.());
        },
        [navigation]
    );
    return useSyncExternalStore(
        subscribe,
        () => navigation?.isFocused() === false
    );
}
