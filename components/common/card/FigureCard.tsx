import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { Card } from "./Card";

type Props = { figure: string; label: string };

export function FigureCard({ figure, label }: Props) {
    return (
        <Card style={styles.card}>
            <View accessible role="img" aria-label={`${figure} ${label}`}>
                <Text variant="figure" center>
                    {figure}
                </Text>
                <Text variant="caption" soft center>
                    {label}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.gap,
    },
});
