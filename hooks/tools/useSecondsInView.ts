import { useEffect, useRef } from "react";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";

/** Gives a function that says how long this screen has been in sight. */
export function useSecondsInView(): () => number {
    const isVisible = useIsVisible();
    const earlierMs = useRef(0);
    const since = useRef<number | null>(null);

    useEffect(() => {
        if (!isVisible) return;
        const start = performance.now();
        since.current = start;
        return () => {
            earlierMs.current += performance.now() - start;
            since.current = null;
        };
    }, [isVisible]);

    return () => {
        const now = performance.now();
        return Math.round(
            (earlierMs.current + now - (since.current ?? now)) / 1000
        );
    };
}
