import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Eyelids from "@/assets/art/frog-eyelids.svg";
import { useLoop } from "@/hooks/layout/useLoop";
import { Frog, FROG_ASPECT, type FrogPose } from "./Frog";

type Props = { pose: FrogPose; size: number };

const BREATH_MS = 5000;
const BLINK_FROM = 0.97;
const OPEN_EYED: FrogPose[] = ["good", "okay", "low"];

/** The frog, breathing and blinking. */
export function LivingFrog({ pose, size }: Props) {
    const turns = useLoop(BREATH_MS);
    const breath = useAnimatedStyle(() => {
        const swell = 0.025 * Math.sin(Math.PI * turns.get()) ** 2;
        // It rises by half of what it grows, so its feet stay on the pad.
        return {
            transform: [
                { translateY: (-swell * size * FROG_ASPECT) / 2 },
                { scaleY: 1 + swell },
            ],
        };
    });
    const blink = useAnimatedStyle(() => ({
        opacity: turns.get() % 1 > BLINK_FROM ? 1 : 0,
    }));

    return (
        <Animated.View style={breath} aria-hidden>
            <Frog pose={pose} size={size} />
            {OPEN_EYED.includes(pose) && (
                <Animated.View style={[StyleSheet.absoluteFill, blink]}>
                    <Eyelids width={size} height={size * FROG_ASPECT} />
                </Animated.View>
            )}
        </Animated.View>
    );
}
