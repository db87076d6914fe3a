import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Slider } from "@/components/common/picker/Slider";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { STARTING_INTENSITY } from "@/domain/feelings/intensity";

type Props = { value: number | null; onChange: (intensity: number) => void };

const WORDS = ["barely", "a little", "somewhat", "quite a lot", "very much"];

export function IntensityCard({ value, onChange }: Props) {
    const reading =
        value === null ? "not recorded" : `${value} · ${WORDS[value - 1]}`;
    const color = value === null ? colors.textSoft : colors.mint;
    return (
        <Card style={styles.card}>
            <View style={styles.words} aria-hidden>
                <Text variant="strong">How strongly?</Text>
                <Text variant="medium" color={color}>
                    {reading}
                </Text>
            </View>
            <Slider
                label="How strongly?"
                value={value ?? STARTING_INTENSITY}
                valueText={reading}
                min={1}
                max={WORDS.length}
                color={color}
                onChange={onChange}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: spacing.sm },
    words: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
});
