import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius, sizes } from "@/constants/layout";
import { useServices } from "@/hooks/contexts";
import { useTapGuard } from "@/hooks/navigation/useTapGuard";
import { adjustable } from "./adjustable";

type Props = {
    label: string;
    options: readonly string[];
    index: number;
    onChange: (index: number) => void;
    /** How many rows show on each side of the chosen one. */
    reach?: number;
};

const ROW = sizes.touch;
/** A flick coasts as far as it would go in this many seconds. */
const COAST = 0.15;
const CLEAR = tint(colors.background, 0);
const FADED = tint(colors.background, 0.85);

/** A wheel for a sheet. Drag it, or tap a neighbouring row. */
export function Wheel({ label, options, index, onChange, reach = 2 }: Props) {
    const { haptics } = useServices();
    const tapCounts = useTapGuard({ repeats: true });
    const position = useSharedValue(index);
    const last = options.length - 1;

    useEffect(() => position.set(withTiming(index)), [index, position]);

    function choose(next: number) {
        haptics.tick();
        onChange(next);
    }

    function settleNear(row: number) {
        "worklet";
        const next = clamp(Math.round(row), 0, last);
        position.set(withTiming(next));
        scheduleOnRN(choose, next);
    }

    const drag = Gesture.Pan()
        .activeOffsetY([-4, 4])
        .onChange(({ changeY }) =>
            position.set(clamp(position.get() - changeY / ROW, 0, last))
        )
        .onEnd(({ velocityY }) =>
            settleNear(position.get() - (velocityY * COAST) / ROW)
        );
    const tap = Gesture.Tap()
        .runOnJS(true)
        .onEnd(({ y, absoluteX, absoluteY }) => {
            if (tapCounts({ pageX: absoluteX, pageY: absoluteY }))
                settleNear(index + Math.floor(y / ROW) - reach);
        });
    const turn = useAnimatedStyle(() => ({
        transform: [{ translateY: (reach - position.get()) * ROW }],
    }));

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
            <View
                style={[styles.wheel, { height: (2 * reach + 1) * ROW }]}
                {...adjustable({
                    label,
                    value: index,
                    valueText: options[index] ?? "",
                    min: 0,
                    max: last,
                    onChange,
                })}
            >
                <View style={[styles.window, { top: reach * ROW }]} />
                <Animated.View style={turn} aria-hidden>
                    {options.map((option, row) => (
                        <View key={option} style={styles.row}>
                            <Text
                                variant="button"
                                soft={row !== index}
                                maxScale={1.4}
                            >
                                {option}
                            </Text>
                        </View>
                    ))}
                </Animated.View>
                <LinearGradient
                    colors={[FADED, CLEAR, CLEAR, FADED]}
                    style={StyleSheet.absoluteFill}
                />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    wheel: { flex: 1, overflow: "hidden" },
    window: {
        position: "absolute",
        left: 2,
        right: 2,
        height: ROW,
        borderRadius: radius.small,
        backgroundColor: colors.raised,
    },
    row: { height: ROW, alignItems: "center", justifyContent: "center" },
});
