import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { LivingFrog } from "@/components/common/art/LivingFrog";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { TodayWords } from "@/domain/experiments/wording";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

export function TodayBanner({ when, title, detail }: TodayWords) {
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    return (
        <LinearGradient
            colors={[colors.water, colors.card]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.banner}
        >
            {!isLargeText && (
                <LivingFrog pose="good" size={isNarrow ? 48 : 64} />
            )}
            <View style={styles.words}>
                <Text variant="small">{when}</Text>
                <Text variant="heading" role="heading" maxScale={1.6}>
                    {title}
                </Text>
                {detail ? <Text variant="small">{detail}</Text> : null}
            </View>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        padding: spacing.card,
        borderRadius: radius.card,
    },
    words: { flex: 1 },
});
