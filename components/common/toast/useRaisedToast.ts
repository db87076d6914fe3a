import { useFocusEffect } from "@react-navigation/native";
import { createUiStore } from "../../../stores/createUiStore";

export const useToastPlace = createUiStore({ isRaised: false });

function raise() {
    useToastPlace.setState({ isRaised: true });
    return () => useToastPlace.setState({ isRaised: false });
}

/** For a tab with a button above the tab bar: while it is in front, toasts clear both. */
export function useRaisedToast() {
    useFocusEffect(raise);
}
