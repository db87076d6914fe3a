import { StyleSheet, View } from "react-native";
import Animated, {
    type SharedValue,
    useAnimatedStyle,
    useDerivedValue,
    useReducedMotion,
} from "react-native-reanimated";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { HalfRing, RING_WIDTH } from "./HalfRing";

type Props = { size: number; time: SharedValue<number>; seconds: number };

const FIREFLY = 14;

/** A firefly that draws one ring in the course of a session. */
export function SessionRing({ size, time, seconds }: Props) {
    const isStill = useReducedMotion();
    const degrees = useDerivedValue(
        () => (360 * (isStill ? Math.floor(time.get()) : time.get())) / seconds
    );
    const orbit = useAnimatedStyle(() => ({
        transform: [{ rotate: `${degrees.get()}deg` }],
    }));
    return (
        <>
            <HalfRing size={size} degrees={degrees} startsAt={0} />
            <HalfRing size={size} degrees={degrees} startsAt={180} />
            <Animated.View style={[styles.hand, orbit]}>
                <View style={styles.firefly} />
            </Animated.View>
        </>
    );
}

const styles = StyleSheet.create({
    hand: { position: "absolute", top: 0, bottom: 0 },
    firefly: {
        width: FIREFLY,
        height: FIREFLY,
        marginTop: (RING_WIDTH - FIREFLY) / 2,
        borderRadius: radius.round,
        backgroundColor: colors.moon,
    },
});
