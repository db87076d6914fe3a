import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";
import { Text } from "./Text";

type Props = { title: string; right?: ReactNode };

export function SectionTitle({ title, right }: Props) {
    return (
        <View style={styles.row}>
            <Text variant="heading" role="heading" style={styles.title}>
                {title}
            </Text>
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
        marginTop: spacing.xs,
    },
    title: { flexShrink: 1, minWidth: 0 },
});
