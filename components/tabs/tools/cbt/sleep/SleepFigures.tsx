import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { efficiencyOf, type Sleep } from "@/domain/cbt/sleep/night";
import { formatMinutes } from "@/domain/dates/minutes";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { sleep: Sleep };

export function SleepFigures({ sleep }: Props) {
    const isRow = !useIsLargeText();
    const figures = {
        "In bed": formatMinutes(sleep.inBed),
        Asleep: formatMinutes(sleep.asleep),
        Efficiency: `${efficiencyOf(sleep)}%`,
    };
    return (
        <View style={[styles.figures, isRow && styles.row]}>
            {Object.entries(figures).map(([label, figure]) => (
                <View key={label} accessible>
                    <Text variant="caption" soft>
                        {label}
                    </Text>
                    <Text variant="strong">{figure}</Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { gap: spacing.gap },
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
    },
});
