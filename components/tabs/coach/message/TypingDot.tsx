import { StyleSheet } from "react-native";
import Animated, {
    type SharedValue,
    useAnimatedStyle,
} from "react-native-reanimated";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";

type Props = {
    turns: SharedValue<number>;
    /** As a fraction of a turn. */
    delay: number;
};

export function TypingDot({ turns, delay }: Props) {
    const glow = useAnimatedStyle(() => ({
        opacity: 0.65 + 0.35 * Math.cos(2 * Math.PI * (turns.get() - delay)),
    }));
    return <Animated.View style={[styles.dot, glow]} />;
}

const styles = StyleSheet.create({
    dot: {
        width: 8,
        height: 8,
        borderRadius: radius.round,
        backgroundColor: colors.textSoft,
    },
});
