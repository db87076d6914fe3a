import { useIsFocused } from "@react-navigation/native";
import { useIsConcealed } from "./contexts";
import { useIsForeground } from "./useForeground";

/** True while the user can see this screen. */
export function useIsVisible(): boolean {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isConcealed = useIsConcealed();
    return isFocused && isForeground && !isConcealed;
}
