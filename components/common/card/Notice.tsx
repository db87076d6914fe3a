import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    message: string;
    icon?: IconName;
    color?: string;
    action?: { label: string; onPress: () => void };
};

/** A hint or a caution, set into the page. */
export function Notice({
    message,
    icon = "information-outline",
    color = colors.sky,
    action,
}: Props) {
    const isLargeText = useIsLargeText();

    return (
        <View style={[styles.notice, { backgroundColor: tint(color, 0.1) }]}>
            {!isLargeText && <Icon name={icon} size={20} color={color} />}
            <View style={styles.words}>
                <Text variant="small">{message}</Text>
                {action && (
                    <TextButton
                        small
                        color={color}
                        style={styles.action}
                        {...action}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        alignSelf: "stretch",
        flexDirection: "row",
        gap: 10,
        padding: spacing.gap,
        borderRadius: radius.control,
    },
    words: { flex: 1 },
    action: { alignSelf: "flex-start", marginBottom: -spacing.sm },
});
