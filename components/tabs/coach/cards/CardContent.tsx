import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "@/components/common/text/Text";
import type { Card } from "@/domain/coach/cards/card";
import { keepDatesWhole } from "@/domain/dates/format";
import { useIsLargeText } from "@/hooks/contexts";
import { CardPicture } from "./CardPicture";

type Props = { card: Card; style?: StyleProp<ViewStyle> };

/** Every word of a card. Nothing is ever cut short here, since this is what is sent. */
export function CardContent({ card, style }: Props) {
    const isLargeText = useIsLargeText();
    return (
        <View testID="card" style={[styles.card, style]}>
            {!isLargeText && <CardPicture card={card} />}
            <View style={styles.words}>
                <Text variant="smallStrong">{keepDatesWhole(card.title)}</Text>
                <Text variant="small" selectable>
                    {card.lines.join("\n")}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", gap: 10, padding: 10 },
    words: { flexShrink: 1, gap: 2 },
});
