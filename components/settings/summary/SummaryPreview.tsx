import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Text } from "@/components/common/text/Text";
import { radius, spacing } from "@/constants/layout";
import { paperColors } from "@/constants/paper";
import type { Summary } from "@/domain/summary/summary";
import { PaperSection } from "./PaperSection";

type Props = {
    summary: Summary;
    /** Sets short sections side by side, as the PDF does. */
    hasColumns?: boolean;
};

/** Every word of the PDF. */
export function SummaryPreview({ summary, hasColumns }: Props) {
    const { title, subtitle, bands, foot } = summary;
    return (
        <View style={styles.page}>
            <View style={styles.header}>
                <View style={styles.fill}>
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
            {bands.map(band => (
                <View
                    key={band[0]?.title}
                    style={[styles.band, hasColumns && styles.columns]}
                >
                    {band.map(section => (
                        <View
                            key={section.title}
                            style={hasColumns && styles.fill}
                        >
                            <PaperSection {...section} />
                        </View>
                    ))}
                </View>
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
    band: { gap: spacing.gap },
    columns: { flexDirection: "row", gap: spacing.card },
    fill: { flex: 1 },
});
