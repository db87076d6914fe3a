import { useState } from "react";
import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { Card } from "@/domain/coach/cards/card";
import { useWatchedText } from "@/hooks/crisis/useHelp";
import { CardContent } from "./CardContent";

type Props = { card: Card; onRemove: () => void };

/** Of the height that the keyboard leaves. */
const MOST_OF_SCREEN = 0.25;

/** The card in the message box. It is watched for risk along with what is typed. */
export function WaitingCard({ card, onRemove }: Props) {
    const keyboard = useKeyboardState(({ isVisible, height }) =>
        isVisible ? height : 0
    );
    const maxHeight =
        (useWindowDimensions().height - keyboard) * MOST_OF_SCREEN;
    const [height, setHeight] = useState(0);
    useWatchedText(card.lines.join("\n"));

    return (
        <View style={styles.box}>
            <View style={styles.top}>
                <Text variant="caption" soft maxScale={1.3} style={styles.note}>
                    {height > maxHeight
                        ? "Will be sent. Scroll to read it all."
                        : "Will be sent just as you see it."}
                </Text>
                <IconButton
                    icon="close"
                    label="Remove the card"
                    size={20}
                    color={colors.textSoft}
                    onPress={onRemove}
                />
            </View>
            <ScrollView
                tabIndex={0}
                persistentScrollbar
                indicatorStyle="white"
                keyboardShouldPersistTaps="handled"
                style={{ maxHeight }}
                onContentSizeChange={(_width, whole) => setHeight(whole)}
            >
                <CardContent card={card} style={styles.card} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        overflow: "hidden",
        borderRadius: radius.button,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    top: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.gap,
    },
    note: { flex: 1 },
    card: { paddingTop: 0, padding: spacing.gap },
});
