import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import type { Period } from "@/domain/history/period";
import { useRoomForWeek } from "@/hooks/layout/useRoomForWeek";

type Props = {
    period: Period;
    title: string;
    hasNext: boolean;
    onTurn: (steps: -1 | 1) => void;
    onJump: () => void;
    children: ReactNode;
};

/** How far a swipe goes before it turns the page. */
const TURNING_POINT = 48;
/** A longer title, such as "26 Sep – 2 Oct", is set smaller to keep to one line. */
const SHORT_TITLE = 12;

/** A calendar's card. It turns by a swipe or by its arrows. */
export function PeriodPager({
    period,
    title,
    hasNext,
    onTurn,
    onJump,
    children,
}: Props) {
    const room = useRoomForWeek();
    const shift = useSharedValue(0);
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: shift.get() }],
    }));
    const swipe = Gesture.Pan()
        .activeOffsetX([-16, 16])
        .failOffsetY([-16, 16])
        .onUpdate(({ translationX }) => shift.set(translationX / 2))
        .onEnd(({ translationX }) => {
            if (
                translationX > TURNING_POINT ||
                (hasNext && translationX < -TURNING_POINT)
            ) {
                scheduleOnRN(onTurn, translationX > 0 ? -1 : 1);
                shift.set(-shift.get()); // the new page comes in from the other side
            }
            shift.set(withSpring(0));
        });

    return (
        <Card style={[styles.card, room]}>
            <View style={styles.header}>
                <Touchable
                    label={`${title}. Jump to another month`}
                    onPress={onJump}
                    style={styles.jump}
                >
                    <Text
                        variant={
                            title.length > SHORT_TITLE ? "voice" : "heading"
                        }
                        maxScale={1.1}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                    <Icon name="chevron-down" />
                </Touchable>
                <IconButton
                    repeats
                    icon="chevron-left"
                    color={colors.textSoft}
                    label={`Previous ${period}`}
                    onPress={() => onTurn(-1)}
                />
                <IconButton
                    repeats
                    icon="chevron-right"
                    color={colors.textSoft}
                    label={`Next ${period}`}
                    disabled={!hasNext}
                    onPress={() => onTurn(1)}
                />
            </View>
            <GestureDetector gesture={swipe} touchAction="pan-y">
                <Animated.View style={slide}>{children}</Animated.View>
            </GestureDetector>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.xs,
        overflow: "hidden",
        padding: spacing.sm,
        paddingTop: spacing.xs,
    },
    header: { flexDirection: "row", alignItems: "center" },
    jump: {
        flex: 1,
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: 2,
        paddingLeft: spacing.sm,
    },
    title: { flexShrink: 1 },
});
