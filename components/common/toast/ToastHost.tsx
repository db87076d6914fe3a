import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { dismissToast, useCurrentToast } from "@/hooks/toast/toast";
import { useIsToastRaised } from "@/hooks/toast/useRaisedToast";

const BRIEF_MS = 2500;
const LONG_MS = 8000;
/** Clears the tab bar or a screen's main button. */
const LIFT = sizes.button + 2 * spacing.card;
const RAISED_LIFT = LIFT + sizes.button + spacing.gap;

export function ToastHost() {
    const current = useCurrentToast();
    const { bottom } = useSafeAreaInsets();
    const lift = useIsToastRaised() ? RAISED_LIFT : LIFT;
    const isProblem = current?.tone === "problem";

    useAnnounce(current?.message);
    useEffect(() => {
        if (!current) return;
        const timer = setTimeout(
            dismissToast,
            isProblem || current.action ? LONG_MS : BRIEF_MS
        );
        return () => clearTimeout(timer);
    }, [current, isProblem]);

    if (!current) return null;
    const { message, action } = current;
    return (
        <KeyboardStickyView
            style={[
                styles.place,
                { bottom: bottom + lift },
                !action && styles.untouchable,
            ]}
        >
            <Animated.View key={message} entering={FadeInDown.duration(180)}>
                <View
                    role="status"
                    style={[styles.toast, !action && styles.snug]}
                >
                    <Icon
                        name={isProblem ? "alert-circle" : "check-circle"}
                        color={isProblem ? colors.rose : colors.mint}
                    />
                    <Text
                        variant="smallMedium"
                        maxScale={1.6}
                        style={styles.message}
                    >
                        {message}
                    </Text>
                    {action && (
                        <TextButton
                            label={action.label}
                            onPress={() => {
                                dismissToast();
                                action.onPress();
                            }}
                        />
                    )}
                </View>
            </Animated.View>
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    place: {
        position: "absolute",
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.column,
        paddingHorizontal: spacing.gutter,
    },
    untouchable: { pointerEvents: "none" },
    toast: {
        flexDirection: "row",
        alignItems: "center",
        gap: 10,
        paddingHorizontal: spacing.card,
        borderRadius: radius.button,
        borderWidth: 1,
        borderColor: colors.notChosen,
        backgroundColor: colors.line,
        boxShadow: `0 4px 16px ${colors.scrim}`,
    },
    snug: { alignSelf: "center", maxWidth: "100%" },
    message: {
        flexShrink: 1,
        marginRight: "auto",
        paddingVertical: spacing.card,
    },
});
