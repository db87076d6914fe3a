import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { RECORD_TYPE_LABELS, type RecordType } from "@/domain/export/scope";
import { formatCount } from "@/domain/text/wording";

type Props = {
    type: RecordType;
    count: number;
    isIncluded: boolean;
    onChange: (isIncluded: boolean) => void;
};

export function RecordTypeRow({ type, count, isIncluded, onChange }: Props) {
    const label = RECORD_TYPE_LABELS[type];
    return (
        <Touchable
            role="checkbox"
            label={`${label}, ${formatCount(count)}`}
            aria-checked={isIncluded}
            onPress={() => onChange(!isIncluded)}
            style={styles.row}
        >
            <Icon
                name={isIncluded ? "checkbox-marked" : "checkbox-blank-outline"}
                color={isIncluded ? colors.mint : colors.textSoft}
            />
            <View style={styles.words}>
                <Text variant="medium" soft={!isIncluded} style={styles.label}>
                    {label}
                </Text>
                <Text variant="small" soft>
                    {formatCount(count)}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.header,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.sm,
    },
    words: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.gap,
    },
    label: { flexShrink: 1 },
});
