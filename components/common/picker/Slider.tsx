import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { colors } from "@/constants/colors";
import { radius, sizes } from "@/constants/layout";
import { useServices } from "@/hooks/contexts";
import { useWidth } from "@/hooks/layout/useWidth";
import { useTapGuard } from "@/hooks/navigation/useTapGuard";
import { adjustable } from "./adjustable";

type Props = Parameters<typeof adjustable>[0] & { color?: string };

const THUMB = 28;

export function Slider({ color = colors.mint, ...range }: Props) {
    const { value, min, max, step = 1, onChange } = range;
    const { haptics } = useServices();
    const tapCounts = useTapGuard({ repeats: true });
    const { width, onLayout } = useWidth();
    const reach = `${((value - min) / (max - min)) * 100}%` as const;

    function valueAt(x: number) {
        const fraction = Math.min(
            1,
            Math.max(0, (x - THUMB / 2) / (width - THUMB))
        );
        return min + Math.round((fraction * (max - min)) / step) * step;
    }

    function choose(next: number) {
        haptics.tick();
        onChange(next);
    }

    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .failOffsetY([-12, 12])
        .onUpdate(({ x }) => {
            if (valueAt(x) !== value) choose(valueAt(x));
        });
    const tap = Gesture.Tap()
        .runOnJS(true)
        .onEnd(({ x, absoluteX, absoluteY }) => {
            if (tapCounts({ pageX: absoluteX, pageY: absoluteY }))
                choose(valueAt(x));
        });

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
            <View
                onLayout={onLayout}
                style={styles.slider}
                {...adjustable(range)}
            >
                <View style={styles.track}>
                    <View
                        style={[
                            styles.track,
                            { width: reach, backgroundColor: color },
                        ]}
                    />
                </View>
                <View style={styles.rail}>
                    <View style={[styles.thumb, { left: reach }]} />
                </View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    slider: { height: sizes.touch, justifyContent: "center" },
    track: {
        height: 6,
        borderRadius: radius.round,
        backgroundColor: colors.line,
    },
    rail: { position: "absolute", left: 0, right: THUMB },
    thumb: {
        width: THUMB,
        height: THUMB,
        borderRadius: radius.round,
        backgroundColor: colors.text,
    },
});
