import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { Highlight } from "@/components/tabs/tools/cbt/parts/Highlight";
import { tint } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { Example } from "@/domain/cbt/content/programme";

type Props = { example: Example; color: string };

export function ExampleCard({ example, color }: Props) {
    return (
        <Highlight
            icon="lightbulb-on-outline"
            label="For example"
            color={color}
        >
            <Text>{example.text}</Text>
            {example.rows.map(({ label, text }) => (
                <View
                    key={label}
                    style={[styles.row, { borderTopColor: tint(color, 0.2) }]}
                >
                    <Text variant="smallStrong" color={color}>
                        {label}
                    </Text>
                    <Text>{text}</Text>
                </View>
            ))}
        </Highlight>
    );
}

const styles = StyleSheet.create({
    row: { gap: 2, marginTop: 2, paddingTop: spacing.gap, borderTopWidth: 1 },
});
