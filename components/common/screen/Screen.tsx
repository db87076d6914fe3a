import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../../../constants/colors";
import { sizes, spacing } from "../../../constants/layout";

type Props = {
    header?: ReactNode;
    /** Stays at the foot, above the keyboard. */
    footer?: ReactNode;
    /** Drawn behind everything, edge to edge. */
    backdrop?: ReactNode;
    /** Does not scroll, because it holds a list of its own. */
    fixed?: boolean;
    /** Stands on the tab bar, which already clears the home bar. */
    tab?: boolean;
    /** The content starts under the status bar and has no gutters. */
    fullBleed?: boolean;
    contentStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
};

/** Owns the safe areas, scrolling and the keyboard. */
export function Screen({
    header,
    footer,
    backdrop,
    fixed,
    tab,
    fullBleed,
    contentStyle,
    children,
}: Props) {
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    const safeArea = {
        paddingTop: fullBleed ? 0 : insets.top + spacing.sm,
        paddingBottom: tab ? 0 : insets.bottom,
    };
    const content = [
        styles.content,
        !fullBleed && styles.gutters,
        contentStyle,
    ];
    const foot = footer && (
        <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
            {footer}
        </View>
    );

    return (
        <View style={styles.screen}>
            {backdrop && (
                <View style={StyleSheet.absoluteFill}>{backdrop}</View>
            )}
            <View style={[styles.column, safeArea]}>
                {header}
                {fixed ? (
                    <KeyboardAvoidingView
                        behavior="padding"
                        style={styles.fill}
                    >
                        <View style={[styles.fill, content]}>{children}</View>
                        {foot}
                    </KeyboardAvoidingView>
                ) : (
                    <>
                        <KeyboardAwareScrollView
                            tabIndex={0}
                            bottomOffset={footerHeight + spacing.section}
                            keyboardShouldPersistTaps="handled"
                            showsVerticalScrollIndicator={false}
                            contentContainerStyle={[styles.scrolled, content]}
                        >
                            {children}
                        </KeyboardAwareScrollView>
                        <KeyboardStickyView
                            offset={{ opened: safeArea.paddingBottom }}
                        >
                            {foot}
                        </KeyboardStickyView>
                    </>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: "center",
        backgroundColor: colors.background,
    },
    column: { flex: 1, width: "100%", maxWidth: sizes.column },
    fill: { flex: 1 },
    content: { gap: spacing.gap },
    gutters: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
    scrolled: { flexGrow: 1, paddingBottom: spacing.gutter },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.sm,
        paddingBottom: spacing.card,
    },
});
