import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { type Tally, TEN } from "@/domain/mood/goodDays";
import type { Comparison } from "@/domain/patterns/report/comparison";
import { formatTally } from "@/domain/patterns/report/comparisonWording";
import { useIsLargeText } from "@/hooks/contexts";
import { useWidth } from "@/hooks/layout/useWidth";

type Props = {
    label: string;
    tally: Tally;
    face: Comparison["face"];
    /** Of the figure. */
    color: string;
};

const SPACE = 2;

/** Ten days as ten faces, with those of the kind being counted in colour. */
export function FacesRow({ label, tally, face, color }: Props) {
    const { width, onLayout } = useWidth();
    const isLargeText = useIsLargeText();
    const figure = `${formatTally(tally)} ${face}`;
    return (
        <View
            accessible
            role="img"
            aria-label={`${label}: ${figure}`}
            style={styles.row}
        >
            <View style={!isLargeText && styles.words}>
                <Text style={styles.label}>{label}</Text>
                <Text variant="strong" color={color} style={styles.figure}>
                    {figure}
                </Text>
            </View>
            <View style={styles.faces} onLayout={onLayout}>
                {Array.from({ length: tally.outOf }, (_, place) => (
                    <MoodFace
                        key={place}
                        mood={place < tally.count ? face : "okay"}
                        grey={place >= tally.count}
                        size={Math.max(0, width / TEN - SPACE)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.xs },
    words: {
        flexDirection: "row",
        justifyContent: "space-between",
        alignItems: "flex-end",
        columnGap: spacing.sm,
    },
    label: { flexShrink: 1 },
    figure: { flexShrink: 0 },
    faces: { flexDirection: "row", gap: SPACE, aspectRatio: TEN },
});
