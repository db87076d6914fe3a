import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { type Band, riseToClear } from "@/domain/toast/riseToClear";
import { useTextRoom } from "@/hooks/layout/useTextRoom";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { dismissToast, useCurrentToast } from "@/hooks/toast/toast";
import type { Toast } from "@/stores/toastStore";
import { viewsToKeepClear } from "./ClearOfToasts";

const BRIEF_MS = 2500;
const LONG_MS = 8000;
/** Its resting place clears the tab bar. */
const LIFT = sizes.button + 2 * spacing.card;
/** What lies under a toast can scroll, load or give way to another screen. */
const LOOK_AGAIN_MS = 100;

const measure = (view: View) =>
    new Promise<Band>(resolve =>
        view.measureInWindow((_x, top, _width, height) =>
            resolve({ top, bottom: top + height })
        )
    );

/** How far above the bottom of `floor` the toast must stand to cover no `ClearOfToasts`. */
function useRise(ceiling: number) {
    const floor = useRef<View>(null);
    const toast = useRef<View>(null);
    const [rise, setRise] = useState(0);

    useEffect(() => {
        async function look() {
            if (!floor.current || !toast.current) return;
            const [{ bottom }, own, ...obstacles] = await Promise.all([
                measure(floor.current),
                measure(toast.current),
                ...viewsToKeepClear().map(async ({ view, ifRoom }) => ({
                    ...(await measure(view)),
                    ifRoom,
                })),
            ]);
            const top = bottom - (own.bottom - own.top);
            setRise(riseToClear({ top, bottom }, obstacles, ceiling));
        }
        void look();
        const timer = setInterval(() => void look(), LOOK_AGAIN_MS);
        return () => clearInterval(timer);
    }, [ceiling]);

    return { floor, toast, rise };
}

export function ToastHost() {
    const current = useCurrentToast();

    useAnnounce(current?.message);
    useEffect(() => {
        if (!current) return;
        const timer = setTimeout(
            dismissToast,
            current.tone === "problem" || current.action ? LONG_MS : BRIEF_MS
        );
        return () => clearTimeout(timer);
    }, [current]);

    return current && <ShownToast key={current.message} {...current} />;
}

function ShownToast({ message, tone, action }: Toast) {
    const { top, bottom } = useSafeAreaInsets();
    const { floor, toast, rise } = useRise(top);
    const isProblem = tone === "problem";
    const isCramped = useTextRoom() < sizes.smallPhone;
    const withAction = !isCramped && styles.oneRow;

    return (
        <KeyboardStickyView
            style={[
                styles.place,
                !action && styles.untouchable,
                { bottom: bottom + LIFT + rise },
            ]}
        >
            <View
                ref={floor}
                collapsable={false}
                style={[styles.floor, { bottom: -rise }]}
            />
            <Animated.View entering={FadeIn.duration(180)}>
                <View
                    ref={toast}
                    role="status"
                    style={[styles.toast, action ? withAction : styles.snug]}
                >
                    <View style={styles.words}>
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
                    </View>
                    {action && (
                        <TextButton
                            label={action.label}
                            style={isCramped && styles.actionBelow}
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
    // It stays at the resting place, however far the toast rises.
    floor: { position: "absolute", width: 1, height: 1, pointerEvents: "none" },
    toast: {
        paddingHorizontal: spacing.card,
        borderRadius: radius.button,
        borderWidth: 1,
        borderColor: colors.notChosen,
        backgroundColor: colors.line,
        boxShadow: `0 4px 16px ${colors.scrim}`,
    },
    snug: { alignSelf: "center", maxWidth: "100%" },
    oneRow: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: 10,
    },
    words: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 10,
    },
    // Without `minWidth`, a browser would not break a word that is too long.
    message: { flexShrink: 1, minWidth: 0, paddingVertical: spacing.card },
    actionBelow: {
        alignSelf: "flex-end",
        marginTop: -spacing.gap,
        marginBottom: spacing.xs,
    },
});
