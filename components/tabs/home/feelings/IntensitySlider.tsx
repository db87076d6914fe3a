import { StyleSheet, View } from "react-native";
import { Slider } from "@/components/common/picker/Slider";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { STARTING_INTENSITY } from "@/domain/feelings/intensity";

type Props = {
    value: number | null;
    color: string;
    onChange: (intensity: number) => void;
};

const WORDS = ["barely", "a little", "somewhat", "strongly", "very strongly"];

export function IntensitySlider({ value, color, onChange }: Props) {
    const ink = value === null ? colors.textSoft : color;
    return (
        <View style={styles.row}>
            <Text variant="strong" aria-hidden>
                How strongly?
            </Text>
            <View style={styles.control}>
                <View style={styles.slider}>
                    <Slider
                        label="How strongly?"
                        value={value ?? STARTING_INTENSITY}
                        valueText={
                            value === null
                                ? "not recorded"
                                : `${value}, ${WORDS[value - 1]}`
                        }
                        min={1}
                        max={WORDS.length}
                        color={ink}
                        onChange={onChange}
                    />
                </View>
                <Text
                    variant="strong"
                    color={ink}
                    aria-hidden
                    style={styles.figure}
                >
                    {value ?? "–"}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.gap,
    },
    // With less room than this, the slider takes a line of its own.
    control: {
        flexGrow: 1,
        flexBasis: 160,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
    },
    slider: { flex: 1 },
    figure: { fontVariant: ["tabular-nums"] },
});
