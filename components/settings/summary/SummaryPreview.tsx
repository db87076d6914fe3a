import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Text } from "@/components/common/text/Text";
import { radius, spacing } from "@/constants/layout";
import { paperColors } from "@/constants/paper";
import type { Summary } from "@/domain/summary/summary";
import { PaperSection } from "./PaperSection";

/** Every word of the PDF, in one column that can be read on a phone. */
export function SummaryPreview({ summary }: { summary: Summary }) {
    const { title, subtitle, bands, foot } = summary;
    return (
        <View style={styles.page}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Text
                        variant="heading"
                        role="heading"
                        color={paperColors.ink}
                        maxScale={1.5}
                    >
                        {title}
                    </Text>
                    <Text variant="caption" color={paperColors.softInk}>
                        {subtitle}
                    </Text>
                </View>
                <MoodFace mood="good" size={36} />
            </View>
            {bands.flat().map(section => (
                <PaperSection key={section.title} {...section} />
            ))}
            <Text variant="caption" color={paperColors.softInk}>
                {foot}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    page: {
        gap: spacing.gap,
        padding: spacing.card,
        borderRadius: radius.small,
        backgroundColor: paperColors.page,
    },
    header: { flexDirection: "row", gap: spacing.sm },
    titles: { flex: 1 },
});
