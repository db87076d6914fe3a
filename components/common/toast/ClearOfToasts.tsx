import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

type Props = ViewProps & {
    /** A toast may cover it when there is nowhere else to stand. */
    ifRoom?: boolean;
};

type KeptClear = { view: View; ifRoom: boolean };

/**
 * A function for each mounted `ClearOfToasts`. It returns null while that screen
 * is behind another.
 */
const mounted = new Set<() => KeptClear | null>();

export const viewsToKeepClear = (): KeptClear[] =>
    [...mounted].flatMap(viewInFront => viewInFront() ?? []);

/** A view that no toast covers. Every way to crisis help stands in one. */
export function ClearOfToasts({ ifRoom = false, ...props }: Props) {
    const view = useRef<View>(null);
    const screen = use(NavigationContext);
    useEffect(() => {
        const viewInFront = () =>
            view.current && screen?.isFocused() !== false
                ? { view: view.current, ifRoom }
                : null;
        mounted.add(viewInFront);
        return () => void mounted.delete(viewInFront);
    }, [screen, ifRoom]);

    return <View ref={view} collapsable={false} {...props} />;
}
