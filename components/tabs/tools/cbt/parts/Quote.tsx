import { StyleSheet } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";

type Props = { label: string; lines: string[]; color: string };

export function Quote({ label, lines, color }: Props) {
    return (
        <Card style={[styles.quote, { borderLeftColor: color }]}>
            <Text variant="caption" soft>
                {label}
            </Text>
            {lines.map((line, index) => (
                <Text key={index} variant="medium">
                    {line}
                </Text>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    quote: {
        gap: spacing.xs,
        paddingVertical: spacing.gap,
        borderLeftWidth: 4,
        borderTopLeftRadius: spacing.sm,
        borderBottomLeftRadius: spacing.sm,
    },
});
