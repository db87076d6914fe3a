import { useDeferredValue, useMemo } from "react";
import {
    type CSSAnimationProperties,
    type CSSKeyframesRule,
    useReducedMotion,
} from "react-native-reanimated";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";

/**
 * A style for an `Animated.View` that repeats these keyframes, with no
 * JavaScript running from frame to frame. It rests while the screen is out of
 * sight and under Reduce Motion.
 */
export function useLoop(
    keyframes: CSSKeyframesRule,
    milliseconds: number
): CSSAnimationProperties {
    const isStill = useReducedMotion();
    // Deferred, so that a screen that is opening is drawn before the loop starts or
    // stops.
    const isMoving = useDeferredValue(useIsVisible()) && !isStill;

    return useMemo(
        () => ({
            animationName: keyframes,
            animationDuration: milliseconds,
            animationIterationCount: "infinite",
            animationTimingFunction: "ease-in-out",
            animationPlayState: isMoving ? "running" : "paused",
        }),
        [isMoving, keyframes, milliseconds]
    );
}
