import { type ComponentRef, createContext, useCallback, useRef } from "react";
import type { ScrollViewProps, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "@/constants/layout";

type Reveal = (part: ComponentRef<typeof View>) => void;

export const RevealContext = createContext<Reveal | null>(null);

/** A way to scroll down until a part of the page is in sight, or as much of it as fits. */
export function useReveal() {
    const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
    const offset = useRef(0);
    const animated = !useReducedMotion();
    const reveal = useCallback<Reveal>(
        part => {
            const page = scrollView.current;
            const frame = page?.getNativeScrollRef()?.getBoundingClientRect();
            if (!frame) return;
            const { top, bottom } = part.getBoundingClientRect();
            const distance = Math.min(
                bottom + spacing.gap - frame.bottom,
                top - frame.top
            );
            if (distance > 0)
                page?.scrollTo({
                    y: offset.current + distance,
                    animated,
                });
        },
        [animated]
    );
    const onScroll: ScrollViewProps["onScroll"] = ({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
    };
    return { reveal, scrollProps: { ref: scrollView, onScroll } };
}
