import { StyleSheet, View } from "react-native";
import { colors, moodColors } from "@/constants/colors";
import type { MoodMix } from "@/domain/mood/moodMix";

type Props = { mix: MoodMix; height: number };

/** One bar, shared out among the moods. The words beside it carry its meaning. */
export function MixBar({ mix, height }: Props) {
    const felt = mix.filter(({ count }) => count > 0);
    return (
        <View
            aria-hidden
            style={[styles.bar, felt.length === 0 && styles.empty, { height }]}
        >
            {felt.map(({ mood, count }) => (
                <View
                    key={mood}
                    style={[
                        styles.share,
                        { flexGrow: count, backgroundColor: moodColors[mood] },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row", gap: 2, overflow: "hidden", borderRadius: 8 },
    empty: { backgroundColor: colors.raised },
    share: { minWidth: 3 },
});
