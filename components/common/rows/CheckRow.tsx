import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";

type Props = {
    label: string;
    /** A figure at the row's end. */
    value?: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
};

export function CheckRow({ label, value, isChecked, onChange }: Props) {
    return (
        <Touchable
            role="checkbox"
            label={value ? `${label}, ${value}` : label}
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            style={styles.row}
        >
            <Icon
                name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
                color={isChecked ? colors.mint : colors.textSoft}
            />
            <View style={styles.words}>
                <Text variant="medium" soft={!isChecked} style={styles.label}>
                    {label}
                </Text>
                <Text variant="small" soft>
                    {value}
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
