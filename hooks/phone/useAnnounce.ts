import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import { useIsConcealed } from "@/hooks/contexts";

/** Has the screen reader say `message` whenever it changes, unless the app is locked. */
export function useAnnounce(message: string | null | undefined) {
    const isConcealed = useIsConcealed();
    const say = useEffectEvent((text: string) => {
        if (!isConcealed) AccessibilityInfo.announceForAccessibility(text);
    });
    useEffect(() => {
        if (message) say(message);
    }, [message]);
}
