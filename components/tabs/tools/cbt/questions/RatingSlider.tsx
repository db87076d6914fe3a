import { MAX_RATING } from "@/domain/entities/fields";
import { StyleSheet, View } from "react-native";
import { Slider } from "@/components/common/picker/Slider";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";

type Props = {
    label: string;
    /** For a screen reader, when several sliders share a label. */
    spokenLabel?: string;
    low: string;
    high: string;
    value: number | undefined;
    color: string;
    onChange: (rating: number) => void;
};

const NOT_RATED = "Not rated";

export function RatingSlider({
    label,
    spokenLabel = label,
    low,
    high,
    value,
    color,
    onChange,
}: Props) {
    const isRated = value !== undefined;
    return (
        <View>
            <View style={[styles.row, styles.top]} aria-hidden>
                <Text variant="strong" style={styles.shrinks}>
                    {label}
                </Text>
                <Text variant="figure" soft color={isRated ? color : undefined}>
                    {value ?? "–"}
                </Text>
            </View>
            <Slider
                label={`${spokenLabel}, from ${low} to ${high}`}
                value={value ?? 0}
                valueText={
                    isRated ? `${value} out of ${MAX_RATING}` : NOT_RATED
                }
                min={0}
                max={MAX_RATING}
                step={5}
                color={color}
                onChange={onChange}
            />
            <View style={styles.row} aria-hidden>
                <Text variant="caption" soft style={styles.shrinks}>
                    {low}
                </Text>
                <Text variant="caption" soft>
                    {high}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        justifyContent: "space-between",
        gap: spacing.sm,
    },
    top: { alignItems: "center" },
    shrinks: { flexShrink: 1 },
});
