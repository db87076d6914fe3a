import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    name: string;
    samples: string;
    /** A line under the samples, such as what the column is split on. */
    remark?: string;
    choice: string;
    color: string;
    /** Set for a row that stands for several columns, and shows or hides them. */
    isOpen?: boolean;
    onPress: () => void;
};

export function ColumnRow({
    name,
    samples,
    remark,
    choice,
    color,
    isOpen,
    onPress,
}: Props) {
    const isLargeText = useIsLargeText();
    return (
        <Touchable
            label={[name, choice, remark, samples].filter(Boolean).join(", ")}
            aria-expanded={isOpen}
            onPress={onPress}
            style={[styles.row, isLargeText && styles.stacked]}
        >
            <View style={isLargeText ? styles.wordsAbove : styles.words}>
                <Text variant="strong" numberOfLines={2}>
                    {name}
                </Text>
                <Text variant="caption" soft numberOfLines={1}>
                    {samples}
                </Text>
                {remark ? (
                    <Text variant="caption" color={color}>
                        {remark}
                    </Text>
                ) : null}
            </View>
            <View style={[styles.pill, { backgroundColor: tint(color) }]}>
                <Text variant="smallStrong" color={color} style={styles.choice}>
                    {choice}
                </Text>
                <Icon
                    name={isOpen ? "chevron-up" : "chevron-down"}
                    size={18}
                    color={color}
                />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.card,
        paddingVertical: 10,
    },
    stacked: { flexDirection: "column", alignItems: "flex-start" },
    words: { flex: 1, gap: 1 },
    wordsAbove: { alignSelf: "stretch" },
    pill: {
        minHeight: 40,
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingLeft: 14,
        paddingRight: 10,
        borderRadius: radius.sheet,
    },
    choice: { flexShrink: 1 },
});
