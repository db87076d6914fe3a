import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

type Props = { title?: string; words: string };

export function FrogSays({ title, words }: Props) {
    const isLargeText = useIsLargeText();
    useAnnounce(title ? `${title}. ${words}` : words);
    return (
        <View style={styles.row}>
            {!isLargeText && <Frog pose="calm" size={40} />}
            <View style={styles.bubble}>
                {title ? <Text variant="voice">{title}</Text> : null}
                <Text>{words}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    bubble: {
        flex: 1,
        gap: spacing.xs,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
        borderRadius: radius.card,
        borderBottomLeftRadius: spacing.xs,
        backgroundColor: colors.raised,
    },
});
