import { useEffect } from "react";
import {
    cancelAnimation,
    Easing,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";

/**
 * Goes round once in `duration` ms on the UI thread; its fraction is the
 * phase. It rests while the screen is out of sight and under Reduce Motion.
 */
export function useLoop(duration: number) {
    const turns = useSharedValue(0);
    const isStill = useReducedMotion();
    const isMoving = useIsVisible() && !isStill;

    useEffect(() => {
        if (!isMoving) return;
        turns.set(
            withRepeat(
                withTiming(turns.get() + 1, {
                    duration,
                    easing: Easing.linear,
                }),
                -1
            )
        );
        return () => cancelAnimation(turns);
    }, [duration, isMoving, turns]);

    return turns;
}
