import { useIsFocused } from "@react-navigation/native";
import { useIsConcealed } from "@/hooks/contexts";
import { useIsForeground } from "@/hooks/phone/useForeground";

/** True while the user can see this screen. */
export function useIsVisible(): boolean {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isConcealed = useIsConcealed();
    return isFocused && isForeground && !isConcealed;
}
