import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { CardContent } from "@/components/tabs/coach/cards/CardContent";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { splitMessage } from "@/domain/coach/cards/card";

export function OwnBubble({ text }: { text: string }) {
    const { card, words } = splitMessage(text);
    return (
        <View style={[styles.bubble, card && styles.wide]}>
            {card && <CardContent card={card} style={styles.card} />}
            {words ? <Text selectable>{words}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        alignSelf: "flex-end",
        maxWidth: "86%",
        gap: spacing.sm,
        paddingHorizontal: 14,
        paddingVertical: spacing.gap,
        borderRadius: radius.button,
        borderBottomRightRadius: spacing.xs,
        backgroundColor: colors.water,
    },
    wide: { maxWidth: "94%" },
    card: {
        borderRadius: radius.control,
        backgroundColor: tint(colors.background, 0.5),
    },
});
