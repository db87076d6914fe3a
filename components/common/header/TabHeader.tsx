import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";

type Props = { title: string; subtitle?: string; right?: ReactNode };

export function TabHeader({ title, subtitle, right }: Props) {
    return (
        <View style={styles.header}>
            <View style={styles.words}>
                <Text variant="title" role="heading" maxScale={1.4}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="small" soft maxScale={1.4}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 60,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.gap,
        paddingBottom: spacing.xs,
    },
    words: { flex: 1 },
});
