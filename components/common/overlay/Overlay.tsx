import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { colors } from "@/constants/colors";
import { sizes } from "@/constants/layout";
import { useIsHiddenByLock } from "@/hooks/contexts";
import { useIsCovered } from "@/hooks/navigation/useIsCovered";
import { useTapGuard } from "@/hooks/navigation/useTapGuard";

type Props = {
    label: string;
    /** Android's Back, or Escape. */
    onClose: () => void;
    onPressOutside?: () => void;
    children: ReactNode;
};

/**
 * The dimmed layer under sheets and dialogs. A system modal would sit above the
 * lock and above any screen that opens later, so it leaves while either covers
 * its own screen. Keep typed text in the component that renders the sheet or
 * dialog, not in one inside it.
 */
export function Overlay({ label, onClose, onPressOutside, children }: Props) {
    const tapCounts = useTapGuard();
    const isCovered = useIsCovered();
    if (useIsHiddenByLock() || isCovered) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={styles.root}>
                <View style={styles.column} onAccessibilityEscape={onClose}>
                    {children}
                </View>
                <Animated.View
                    entering={FadeIn.duration(150)}
                    style={StyleSheet.absoluteFill}
                >
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={({ nativeEvent }) => {
                            if (tapCounts(nativeEvent)) onPressOutside?.();
                        }}
                        style={styles.scrim}
                    />
                </Animated.View>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, alignItems: "center" },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    column: {
        flex: 1,
        zIndex: 1,
        width: "100%",
        maxWidth: sizes.column,
        pointerEvents: "box-none",
    },
});
