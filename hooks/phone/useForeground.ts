import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

function subscribe(listener: (state: AppStateStatus) => void) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
}

export function useIsForeground(): boolean {
    return useSyncExternalStore(
        subscribe,
        () => AppState.currentState === "active"
    );
}

/** Calls `listener` each time the app enters that state. */
export function useOnAppState(
    state: "active" | "background",
    listener: () => void
) {
    const onChange = useEffectEvent((next: AppStateStatus) => {
        if (next === state) listener();
    });
    useEffect(() => subscribe(next => onChange(next)), []);
}
