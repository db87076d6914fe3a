import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { ProgressBar } from "@/components/common/progress/ProgressBar";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

type Reading = {
    label: string;
    figure: string;
    /** From 0 to 1. */
    fraction: number;
};
type Props = { title: string; before: Reading; after: Reading; color: string };

export function BeforeAndAfter({ title, before, after, color }: Props) {
    const spoken = [before, after].map(
        ({ label, figure }) => `${label} ${figure}`
    );
    return (
        <View
            accessible
            role="img"
            aria-label={`${title}: ${spoken.join(", ")}`}
        >
            <Card>
                <Text variant="strong">{title}</Text>
                {[before, after].map(reading => (
                    <View key={reading.label} style={styles.reading}>
                        <View style={styles.words}>
                            <Text variant="small" soft>
                                {reading.label}
                            </Text>
                            <Text variant="strong">{reading.figure}</Text>
                        </View>
                        <ProgressBar
                            label={reading.label}
                            fraction={reading.fraction}
                            color={reading === after ? color : colors.notChosen}
                        />
                    </View>
                ))}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    reading: { gap: spacing.xs },
    words: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
});
