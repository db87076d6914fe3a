import { StyleSheet } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { Glyph } from "@/constants/icons";
import { radius, sizes, spacing } from "@/constants/layout";

type Props = {
    label: string;
    spokenLabel?: string;
    onPress: () => void;
    /** Leave it out for a chip that acts as a button. */
    selected?: boolean;
    /** One of a set, rather than on or off by itself. */
    single?: boolean;
    icon?: Glyph;
    endIcon?: Glyph;
    /** Its fill when selected. */
    color?: string;
    /** Gives it a lighter background, for use on a card. */
    raised?: boolean;
};

export function Chip({
    label,
    spokenLabel = label,
    onPress,
    selected,
    single,
    icon,
    endIcon,
    color = colors.mint,
    raised,
}: Props) {
    const ink = selected ? colors.onAccent : colors.text;
    const choiceRole = single ? "radio" : "checkbox";
    return (
        <Touchable
            label={spokenLabel}
            onPress={onPress}
            role={selected === undefined ? "button" : choiceRole}
            aria-checked={selected}
            style={[
                styles.chip,
                raised && styles.raised,
                selected && { backgroundColor: color, borderColor: color },
            ]}
        >
            {icon && <Icon name={icon} size={18} color={ink} />}
            <Text variant="smallMedium" color={ink} style={styles.label}>
                {label}
            </Text>
            {endIcon && <Icon name={endIcon} size={18} color={ink} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: sizes.touch,
        minWidth: sizes.touch,
        maxWidth: "100%",
        justifyContent: "center",
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: spacing.xs,
        borderRadius: radius.sheet,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    raised: { backgroundColor: colors.raised },
    label: { flexShrink: 1, minWidth: 0 },
});
