import { useEffect, useEffectEvent } from "react";
import { mustRelock } from "@/domain/lock/relock";
import { useServices } from "@/hooks/contexts";
import { useIsForeground, useOnAppState } from "@/hooks/phone/useForeground";
import { useSettings } from "@/hooks/records/useSettings";
import { useLockStore } from "@/stores/lockStore";

/** Watches the app come and go, and says what may be shown. */
export function useLockState() {
    const { clock, screenCover } = useServices();
    const { lockEnabled } = useSettings();
    const { isUnlocked, leftAt, prompt } = useLockStore();
    const isForeground = useIsForeground();

    useOnAppState("background", () =>
        useLockStore.setState(state => ({
            leftAt: state.leftAt ?? clock.now(),
        }))
    );
    const comeBack = () =>
        useLockStore.setState(state => ({
            leftAt: null,
            ...(state.leftAt &&
                mustRelock(state.leftAt, clock.now()) && {
                    isUnlocked: state.isUnlocked === null ? null : false,
                    failures: 0,
                    wasCancelled: false,
                }),
        }));
    useOnAppState("active", comeBack);
    // Android remounts the app for a new text size, and has reported the return
    // before anything listens.
    const onMount = useEffectEvent(() => {
        if (isForeground) comeBack();
    });
    useEffect(() => onMount(), []);
    useEffect(() => {
        // The app's own cover still goes up if the system refuses this one.
        screenCover.setEnabled(lockEnabled).catch(() => {});
    }, [lockEnabled, screenCover]);

    // In the iOS switcher the app is only inactive, and the system's blur lies
    // under any open sheet or dialog.
    const isInactive = !isForeground && prompt === null;
    return {
        mayMount: !lockEnabled || isUnlocked !== null,
        isLocked: lockEnabled && !isUnlocked,
        /** Covered from the moment of leaving, so no frame shows on return. */
        isAway: lockEnabled && (leftAt !== null || isInactive),
    };
}
