import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import {
    type Comparison,
    type Tally,
    TEN,
} from "@/domain/patterns/report/comparison";
import { formatTally } from "@/domain/patterns/report/comparisonWording";
import { useWidth } from "@/hooks/layout/useWidth";

type Props = {
    label: string;
    tally: Tally;
    face: Comparison["face"];
    /** The row that the other is set against. */
    isBaseline?: boolean;
};

const SPACE = 2;

/** Ten days as ten faces, with those of the kind being counted in colour. */
export function FacesRow({ label, tally, face, isBaseline }: Props) {
    const { width, onLayout } = useWidth();
    const figure = `${formatTally(tally)} ${face}`;
    return (
        <View
            accessible
            role="img"
            aria-label={`${label}: ${figure}`}
            style={styles.row}
        >
            <View style={styles.words}>
                <Text style={styles.label}>{label}</Text>
                <Text
                    variant="strong"
                    color={isBaseline ? colors.textSoft : moodColors[face]}
                >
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
        flexWrap: "wrap",
        justifyContent: "space-between",
        alignItems: "baseline",
        columnGap: spacing.sm,
    },
    label: { flexShrink: 1 },
    faces: { flexDirection: "row", gap: SPACE, aspectRatio: TEN },
});
