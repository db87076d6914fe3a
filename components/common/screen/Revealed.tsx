import { type ComponentRef, use, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { RevealContext } from "@/hooks/layout/useReveal";

/** Scrolls into sight when it appears: for the answer to a tap near the foot of the screen. */
export function Revealed(props: ViewProps) {
    const reveal = use(RevealContext);
    const part = useRef<ComponentRef<typeof View>>(null);
    const hasAppeared = useRef(false);

    function revealOnce() {
        if (part.current && !hasAppeared.current) reveal?.(part.current);
        hasAppeared.current = true;
    }

    return <View ref={part} onLayout={revealOnce} {...props} />;
}
