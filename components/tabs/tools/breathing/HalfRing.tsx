import { StyleSheet, View } from "react-native";
import Animated, {
    clamp,
    type DerivedValue,
    useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/constants/colors";

type Props = {
    size: number;
    /** How far round the whole ring is drawn, from the top. */
    degrees: DerivedValue<number>;
    startsAt: 0 | 180;
};

export const RING_WIDTH = 3;

/** An arc that turns into view from behind an edge, so no frame redraws a path. */
export function HalfRing({ size, degrees, startsAt }: Props) {
    const half = size / 2;
    const reach = half - RING_WIDTH / 2;
    const turn = useAnimatedStyle(() => {
        const shown = clamp(degrees.get() - startsAt, 0, 180);
        return { transform: [{ rotate: `${shown}deg` }] };
    });
    return (
        <View
            style={[
                StyleSheet.absoluteFill,
                { transform: [{ rotate: `${startsAt}deg` }] },
            ]}
        >
            <View style={[styles.window, { width: half }]}>
                <Animated.View
                    style={[
                        { width: size, height: size, marginLeft: -half },
                        turn,
                    ]}
                >
                    <Svg width={size} height={size}>
                        <Path
                            d={`M${half} ${half + reach}a${reach} ${reach} 0 0 1 0 ${-2 * reach}`}
                            fill="none"
                            stroke={colors.moon}
                            strokeWidth={RING_WIDTH}
                        />
                    </Svg>
                </Animated.View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    window: { alignSelf: "flex-end", overflow: "hidden" },
});
