import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";
import { useLoop } from "@/hooks/layout/useLoop";
import { TypingDot } from "./TypingDot";

const WAVE_MS = 1200;
const DELAYS = [0, 0.2, 0.4];

export function TypingDots() {
    const turns = useLoop(WAVE_MS);
    return (
        <View
            accessible
            role="progressbar"
            aria-label="The coach is writing"
            style={styles.dots}
        >
            {DELAYS.map(delay => (
                <TypingDot key={delay} turns={turns} delay={delay} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    dots: { flexDirection: "row", gap: 6, paddingVertical: spacing.sm - 1 },
});
