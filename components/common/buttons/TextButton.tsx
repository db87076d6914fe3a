import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { sizes, spacing } from "@/constants/layout";
import { Touchable } from "./Touchable";

type Props = {
    label: string;
    /** For a screen reader, when the label alone is unclear. */
    spokenLabel?: string;
    onPress: () => void;
    icon?: IconName;
    color?: string;
    small?: boolean;
    style?: StyleProp<ViewStyle>;
};

export function TextButton({
    label,
    spokenLabel = label,
    onPress,
    icon,
    color = colors.mint,
    small,
    style,
}: Props) {
    return (
        <Touchable
            label={spokenLabel}
            onPress={onPress}
            style={[styles.button, style]}
        >
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text
                variant={small ? "smallStrong" : "strong"}
                color={color}
                maxScale={1.6}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.touch,
        minWidth: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
    },
    label: { flexShrink: 1 },
});
