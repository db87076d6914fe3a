import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import { useIsHiddenByLock } from "@/hooks/contexts";

/** Has the screen reader say `message` whenever it changes, unless the app is locked. */
export function useAnnounce(message: string | null | undefined) {
    const isHiddenByLock = useIsHiddenByLock();
    const say = useEffectEvent((text: string) => {
        if (!isHiddenByLock) AccessibilityInfo.announceForAccessibility(text);
    });
    useEffect(() => {
        if (message) say(message);
    }, [message]);
}
