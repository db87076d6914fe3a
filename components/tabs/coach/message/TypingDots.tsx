import { StyleSheet, View } from "react-native";
import Animated, { css } from "react-native-reanimated";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { useLoop } from "@/hooks/layout/useLoop";

const WAVE_MS = 1200;
const DELAYS_MS = [0, -960, -720];

const GLOW = css.keyframes({
    from: { opacity: 1 },
    "50%": { opacity: 0.3 },
    to: { opacity: 1 },
});

export function TypingDots() {
    const glow = useLoop(GLOW, WAVE_MS);

    return (
        <View
            accessible
            role="progressbar"
            aria-label="The coach is writing"
            style={styles.dots}
        >
            {DELAYS_MS.map(animationDelay => (
                <Animated.View
                    key={animationDelay}
                    style={[styles.dot, glow, { animationDelay }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    dots: { flexDirection: "row", gap: 6, paddingVertical: spacing.sm - 1 },
    dot: {
        width: 8,
        height: 8,
        borderRadius: radius.round,
        backgroundColor: colors.textSoft,
    },
});
