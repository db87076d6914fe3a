import { StyleSheet, View } from "react-native";
import { spacing } from "../../../constants/layout";
import { efficiencyOf, type Sleep } from "../../../domain/cbt/sleep/night";
import { formatMinutes } from "../../../domain/dates/minutes";
import { Text } from "../../common/text/Text";

type Props = { sleep: Sleep };

export function SleepFigures({ sleep }: Props) {
    const figures = {
        "In bed": formatMinutes(sleep.inBed),
        Asleep: formatMinutes(sleep.asleep),
        Efficiency: `${efficiencyOf(sleep)}%`,
    };
    return (
        <View style={styles.figures}>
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
    figures: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        gap: spacing.gap,
    },
});
