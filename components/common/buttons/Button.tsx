import {
    ActivityIndicator,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from "react-native";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius, sizes, spacing } from "@/constants/layout";
import { Touchable } from "./Touchable";

type Props = {
    label: string;
    /** For a screen reader, when the label alone is unclear. */
    spokenLabel?: string;
    onPress: () => void;
    tone?: keyof typeof TONES;
    icon?: IconName;
    small?: boolean;
    disabled?: boolean;
    busy?: boolean;
    style?: StyleProp<ViewStyle>;
};

const TONES = {
    primary: { fill: colors.mint, ink: colors.onAccent },
    secondary: { fill: colors.raised, ink: colors.text },
    pro: { fill: colors.moon, ink: colors.onAccent },
    danger: { fill: colors.rose, ink: colors.onAccent },
    quiet: { fill: "transparent", ink: colors.textSoft },
};
const DISABLED = { fill: colors.raised, ink: colors.notChosen };

export function Button({
    label,
    spokenLabel = label,
    onPress,
    tone = "primary",
    icon,
    small,
    disabled,
    busy,
    style,
}: Props) {
    const { fill, ink } = disabled ? DISABLED : TONES[tone];
    return (
        <Touchable
            label={spokenLabel}
            onPress={onPress}
            disabled={disabled || busy}
            aria-busy={busy}
            style={[
                styles.button,
                small && styles.small,
                { backgroundColor: fill },
                style,
            ]}
        >
            {busy ? (
                <ActivityIndicator color={ink} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={20} color={ink} />
            )}
            <Text
                variant={small || tone === "quiet" ? "strong" : "button"}
                color={ink}
                center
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
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.sm,
        borderRadius: radius.button,
    },
    small: {
        minHeight: sizes.touch,
        paddingHorizontal: spacing.card,
        borderRadius: radius.control,
    },
    label: { flexShrink: 1 },
});
