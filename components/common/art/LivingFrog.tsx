import { StyleSheet } from "react-native";
import Animated, { css } from "react-native-reanimated";
import Eyelids from "@/assets/art/frog-eyelids.svg";
import { useLoop } from "@/hooks/layout/useLoop";
import { Frog, FROG_ASPECT, type FrogPose } from "./Frog";

type Props = { pose: FrogPose; size: number };

const BREATH_MS = 5000;
const OPEN_EYED: FrogPose[] = ["good", "okay", "low"];

const BREATH = css.keyframes({
    from: { transform: [{ scaleY: 1 }] },
    "50%": { transform: [{ scaleY: 1.025 }] },
    to: { transform: [{ scaleY: 1 }] },
});

/** The eyes shut for a moment at the end of each breath. */
const BLINK = css.keyframes({
    from: { opacity: 0 },
    "96.9%": { opacity: 0 },
    "97%": { opacity: 1 },
    to: { opacity: 1 },
});

/** The frog, breathing and blinking. */
export function LivingFrog({ pose, size }: Props) {
    const breath = useLoop(BREATH, BREATH_MS);
    const blink = useLoop(BLINK, BREATH_MS);

    return (
        <Animated.View style={[styles.frog, breath]} aria-hidden>
            <Frog pose={pose} size={size} />
            {OPEN_EYED.includes(pose) && (
                <Animated.View style={[styles.eyelids, blink]}>
                    <Eyelids width={size} height={size * FROG_ASPECT} />
                </Animated.View>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    // It swells upwards, so its feet stay on the pad.
    frog: { transformOrigin: "bottom" },
    eyelids: { ...StyleSheet.absoluteFill, opacity: 0 },
});
