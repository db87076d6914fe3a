import { StyleSheet, View } from "react-native";
import Animated, {
    interpolate,
    type SharedValue,
    useAnimatedStyle,
    useDerivedValue,
    useReducedMotion,
    withTiming,
} from "react-native-reanimated";
import { Frog } from "@/components/common/art/Frog";
import { tint } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { breathAt, type Rhythm } from "@/domain/tools/breathing";
import { SessionRing } from "./SessionRing";

type Props = {
    size: number;
    color: string;
    rhythm: Rhythm;
    /** Seconds into the session. */
    time: SharedValue<number>;
    seconds: number;
    isRunning: boolean;
};

const SETTLE_MS = 900;

/** The frog and its ripples swell with each breath. Under Reduce Motion they only glow. */
export function BreathCircle({
    size,
    color,
    rhythm,
    time,
    seconds,
    isRunning,
}: Props) {
    const isStill = useReducedMotion();
    // A pause lets the breath out gently, wherever it was.
    const depth = useDerivedValue(() =>
        withTiming(isRunning ? 1 : 0, { duration: SETTLE_MS })
    );
    const fullness = useDerivedValue(
        () => depth.get() * breathAt(rhythm, time.get()).fullness
    );

    const swell = useDerivedValue(() => (isStill ? 1 : fullness.get()));
    const ripples = useAnimatedStyle(() => ({
        opacity: interpolate(fullness.get(), [0, 1], [0.6, 1]),
        transform: [{ scale: interpolate(swell.get(), [0, 1], [0.7, 1]) }],
    }));
    const frog = useAnimatedStyle(() => ({
        transform: [{ scale: interpolate(swell.get(), [0, 1], [0.82, 1]) }],
    }));

    const disc = (share: number, opacity: number) => [
        styles.disc,
        {
            width: size * share,
            height: size * share,
            backgroundColor: tint(color, opacity),
        },
    ];

    return (
        <View
            style={[styles.circle, { width: size, height: size }]}
            aria-hidden
        >
            <View style={disc(1, 0.07)} />
            <Animated.View style={[disc(0.92, 0.14), ripples]}>
                <View style={disc(0.72, 0.2)} />
            </Animated.View>
            <Animated.View style={frog} testID="breathing-frog">
                <Frog pose="calm" size={size * 0.41} />
            </Animated.View>
            <SessionRing size={size} time={time} seconds={seconds} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: "center", justifyContent: "center" },
    disc: {
        position: "absolute",
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
    },
});
