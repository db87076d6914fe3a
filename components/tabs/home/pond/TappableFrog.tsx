import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from "react-native-reanimated";
import type { FrogPose } from "@/components/common/art/Frog";
import { LivingFrog } from "@/components/common/art/LivingFrog";
import { Touchable } from "@/components/common/buttons/Touchable";

type Props = {
    pose: FrogPose;
    size: number;
    name: string | null;
    onPress: () => void;
};

/** It hops at a tap, unless it is keeping someone company. */
export function TappableFrog({ pose, size, name, onPress }: Props) {
    const lift = useSharedValue(0);
    const hop = useAnimatedStyle(() => ({
        transform: [{ translateY: -lift.get() }],
    }));

    function answer() {
        if (pose !== "close" && pose !== "calm")
            lift.set(
                withSequence(
                    withTiming(7, { duration: 130 }),
                    withTiming(0, { duration: 190 })
                )
            );
        onPress();
    }

    return (
        <Touchable
            label={name ? `${name}, the frog` : "The frog"}
            accessibilityHint="Says something else"
            repeats
            onPress={answer}
        >
            <Animated.View style={hop}>
                <LivingFrog pose={pose} size={size} />
            </Animated.View>
        </Touchable>
    );
}
