import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { title: string; detail: string; art?: ReactNode };

export function StepHeading({ title, detail, art }: Props) {
    const isLargeText = useIsLargeText();
    return (
        <View style={styles.heading}>
            <View style={styles.words}>
                <Text variant="headline" role="heading">
                    {title}
                </Text>
                <Text soft>{detail}</Text>
            </View>
            {!isLargeText && art}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingBottom: spacing.xs,
    },
    words: { flex: 1, gap: spacing.xs },
});
