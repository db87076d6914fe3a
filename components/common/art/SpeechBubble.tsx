import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { useTextScale } from "@/hooks/contexts";

type Props = { words: string };

/** What the frog says. It goes above the frog. */
export function SpeechBubble({ words }: Props) {
    const maxWidth = useTextScale() > 1 ? 280 : 240;
    return (
        <View style={[styles.speech, { maxWidth }]}>
            <View style={styles.tail} />
            <View style={styles.bubble}>
                <Text
                    variant="voice"
                    color={colors.onAccent}
                    center
                    maxScale={1.2}
                >
                    {words}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    speech: {
        alignSelf: "center",
        alignItems: "center",
        paddingBottom: spacing.sm,
    },
    bubble: {
        // One long word, such as the frog's name, would otherwise widen it.
        maxWidth: "100%",
        paddingHorizontal: spacing.card,
        paddingVertical: 10,
        borderRadius: radius.button,
        backgroundColor: colors.text,
    },
    tail: {
        position: "absolute",
        bottom: 2,
        width: 16,
        height: 16,
        borderRadius: 3,
        backgroundColor: colors.text,
        transform: [{ rotate: "45deg" }],
    },
});
