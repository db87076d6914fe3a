import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

type Props = { onHeight: (height: number) => void; children: ReactNode };

/** With the keyboard open the footer lies over the page, so it is then opaque. */
export function ScreenFooter({ onHeight, children }: Props) {
    const isLifted = useKeyboardState(keyboard => keyboard.isVisible);
    return (
        <ClearOfToasts
            style={[styles.footer, isLifted && styles.opaque]}
            onLayout={event => onHeight(event.nativeEvent.layout.height)}
        >
            {children}
        </ClearOfToasts>
    );
}

const styles = StyleSheet.create({
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.sm,
        paddingBottom: spacing.card,
    },
    opaque: { backgroundColor: colors.background },
});
