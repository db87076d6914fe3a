import { useFocusEffect } from "@react-navigation/native";
import { useToastStore } from "@/stores/toastStore";

export const useIsToastRaised = () => useToastStore(state => state.isRaised);

function raise() {
    useToastStore.setState({ isRaised: true });
    return () => useToastStore.setState({ isRaised: false });
}

/** For a tab with a button above the tab bar: while it is in front, toasts clear both. */
export function useRaisedToast() {
    useFocusEffect(raise);
}
