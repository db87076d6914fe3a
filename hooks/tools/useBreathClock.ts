import { useEffect, useEffectEvent, useState } from "react";
import {
    cancelAnimation,
    Easing,
    ReduceMotion,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { type Rhythm, startOfBreath } from "@/domain/tools/breathing";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { useOnAppState } from "@/hooks/phone/useForeground";

type BreathStatus = "ready" | "running" | "paused" | "over";

/**
 * Times a session. `second` is for the words and `time`, on the UI thread, for
 * the drawing. Both measure from the start, so a late timer shifts nothing.
 */
export function useBreathClock(
    rhythm: Rhythm,
    seconds: number,
    onOver: () => void
) {
    const [status, setStatus] = useState<BreathStatus>("ready");
    const [resumedAt, setResumedAt] = useState(0);
    const [second, setSecond] = useState(0);
    const time = useSharedValue(0);

    function pause() {
        if (status === "running") setStatus("paused");
    }
    // Going to the background may suspend the app before it draws again.
    useOnAppState("background", pause);
    if (!useIsVisible()) pause();

    const end = useEffectEvent(() => {
        setStatus("over");
        onOver();
    });

    useEffect(() => {
        if (status !== "running") return;
        // Not the wall clock, which can be set while someone breathes.
        const origin = performance.now() - resumedAt * 1000;
        let timer = setTimeout(function tick() {
            const elapsed = performance.now() - origin;
            setSecond(Math.min(seconds, Math.floor(elapsed / 1000)));
            if (elapsed >= seconds * 1000) end();
            else timer = setTimeout(tick, 1000 - (elapsed % 1000));
        }, 1000);
        time.set(resumedAt);
        time.set(
            withTiming(seconds, {
                duration: (seconds - resumedAt) * 1000,
                easing: Easing.linear,
                reduceMotion: ReduceMotion.Never,
            })
        );
        return () => {
            clearTimeout(timer);
            cancelAnimation(time);
        };
    }, [resumedAt, seconds, status, time]);

    function play() {
        const from = startOfBreath(rhythm, second);
        setResumedAt(from);
        setSecond(from);
        setStatus("running");
    }

    return { status, second, time, play, pause };
}
