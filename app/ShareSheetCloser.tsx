import { Platform, StyleSheet } from "react-native";
import { ScreenStack, ScreenStackItem } from "react-native-screens";
import { useShareSheetStore } from "@/stores/shareSheetStore";

const NO_HEADER = { hidden: true };

/**
 * On iOS the share sheet lies above the lock, and no sharing library can close
 * it. But react-native-screens closes any system sheet before it shows a modal
 * of its own, so this shows an empty one and takes it straight away again.
 */
export function ShareSheetCloser() {
    const { closing } = useShareSheetStore();
    if (Platform.OS !== "ios" || closing === "neverAsked") return null;

    // The stack stays afterwards, since it is what takes the modal away.
    return (
        <ScreenStack style={styles.unseen}>
            <ScreenStackItem screenId="base" headerConfig={NO_HEADER} />
            {closing === "underWay" && (
                <ScreenStackItem
                    screenId="closer"
                    stackPresentation="transparentModal"
                    stackAnimation="none"
                    headerConfig={NO_HEADER}
                    onAppear={() =>
                        useShareSheetStore.setState({ closing: "done" })
                    }
                />
            )}
        </ScreenStack>
    );
}

const styles = StyleSheet.create({
    unseen: { position: "absolute", width: 0, height: 0 },
});
