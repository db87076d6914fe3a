import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { MOODS } from "@/domain/entities/moodEntry";
import { capitalise } from "@/domain/text/wording";
import { useIsLargeText } from "@/hooks/contexts";

/** Names the colours of a chart that shows no faces. */
export function MoodKey() {
    const isLargeText = useIsLargeText();
    return (
        <View aria-hidden style={[styles.key, isLargeText && styles.wrapped]}>
            {MOODS.map(mood => (
                <View key={mood} style={styles.item}>
                    <MoodFace mood={mood} size={16} />
                    <Text variant="caption" soft>
                        {capitalise(mood)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    key: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        gap: spacing.xs,
    },
    wrapped: { justifyContent: "flex-start", columnGap: spacing.gap },
    item: { flexDirection: "row", alignItems: "center", gap: 2 },
});
