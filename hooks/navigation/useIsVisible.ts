import { useIsFocused } from "@react-navigation/native";
import { useIsHiddenByLock } from "@/hooks/contexts";
import { useIsForeground } from "@/hooks/phone/useForeground";

/** True while the user can see this screen. */
export function useIsVisible(): boolean {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isHiddenByLock = useIsHiddenByLock();
    return isFocused && isForeground && !isHiddenByLock;
}
