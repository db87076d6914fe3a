import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A function for each mounted `ClearOfToasts`. It returns the view, or null while
 * that screen is behind another.
 */
const mounted = new Set<() => View | null>();

export const viewsToKeepClear = (): View[] =>
    [...mounted].flatMap(viewInFront => viewInFront() ?? []);

/** A view that no toast covers. Every way to crisis help stands in one. */
export function ClearOfToasts(props: ViewProps) {
    const view = useRef<View>(null);
    const screen = use(NavigationContext);
    useEffect(() => {
        const viewInFront = () =>
            screen?.isFocused() === false ? null : view.current;
        mounted.add(viewInFront);
        return () => void mounted.delete(viewInFront);
    }, [screen]);

    return <View ref={view} collapsable={false} {...props} />;
}
