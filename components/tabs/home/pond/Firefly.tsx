import { StyleSheet } from "react-native";
import Animated, {
    type SharedValue,
    useAnimatedStyle,
} from "react-native-reanimated";
import Glow from "@/assets/art/firefly.svg";

type Props = {
    x: number;
    y: number;
    phase: number;
    turns: SharedValue<number>;
};

const SIZE = 20;

export function Firefly({ x, y, phase, turns }: Props) {
    const drift = useAnimatedStyle(() => {
        const angle = 2 * Math.PI * (turns.get() + phase);
        return {
            opacity: 0.8 + 0.2 * Math.sin(4 * angle),
            transform: [
                { translateX: 7 * Math.sin(angle) },
                { translateY: 4 * Math.sin(2 * angle) },
            ],
        };
    });
    return (
        <Animated.View
            aria-hidden
            style={[
                styles.firefly,
                { left: x - SIZE / 2, top: y - SIZE / 2 },
                drift,
            ]}
        >
            <Glow width={SIZE} height={SIZE} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    firefly: { position: "absolute" },
});
