import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { ClearOfToasts } from "@/components/common/toast/ClearOfToasts";
import { colors, tint } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { radius, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";

type Props = {
    icon: IconName;
    message: string;
    leadsTo: keyof typeof WAYS_OUT;
};

const WAYS_OUT = {
    Crisis: {
        label: "Crisis help",
        color: colors.rose,
        ground: colors.card,
        variant: "caption",
    },
    Breathing: {
        label: "Breathe",
        color: colors.sky,
        ground: tint(colors.sky, 0.1),
        variant: "smallMedium",
    },
} as const;

/** A slim line above or below the chat, with help or breathing one tap away. */
export function ChatBanner({ icon, message, leadsTo }: Props) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const { label, color, ground, variant } = WAYS_OUT[leadsTo];
    return (
        <ClearOfToasts style={[styles.banner, { backgroundColor: ground }]}>
            {!isLargeText && (
                <Icon name={icon} size={18} color={colors.textSoft} />
            )}
            <Text variant={variant} soft maxScale={1.3} style={styles.words}>
                {message}
            </Text>
            <TextButton
                small
                label={label}
                color={color}
                onPress={() => navigation.navigate(leadsTo)}
            />
        </ClearOfToasts>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.gap,
        paddingVertical: spacing.xs,
        borderRadius: radius.control,
    },
    words: { flex: 1 },
});
