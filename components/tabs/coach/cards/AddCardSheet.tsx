import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Sheet } from "@/components/common/overlay/Sheet";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { sizes, spacing } from "@/constants/layout";
import type { Card } from "@/domain/coach/cards/card";
import type { Topic } from "@/domain/coach/cards/topic";
import { keepDatesWhole } from "@/domain/dates/format";
import { excerpt } from "@/domain/text/clip";
import { useRecentTopics } from "@/hooks/coach/useRecentTopics";
import { useIsLargeText } from "@/hooks/contexts";
import { CardPicture } from "./CardPicture";

type Props = { onChoose: (topic: Topic) => void; onClose: () => void };

const PREVIEW_LENGTH = 70;

export function AddCardSheet({ onChoose, onClose }: Props) {
    return (
        <Sheet title="Show the coach" onClose={onClose}>
            <Loaded query={useRecentTopics()}>
                {topics =>
                    topics.length === 0 ? (
                        <Text soft>
                            Once you have a check-in or an entry, you can add it
                            to a message here.
                        </Text>
                    ) : (
                        <>
                            <RowGroup>
                                {topics.map(({ topic, card }) => (
                                    <TopicRow
                                        key={`${topic.kind} ${topic.id}`}
                                        card={card}
                                        onPress={() => onChoose(topic)}
                                    />
                                ))}
                            </RowGroup>
                            <Text variant="small" soft center>
                                For something older, open it and tap “Talk about
                                this”.
                            </Text>
                        </>
                    )
                }
            </Loaded>
        </Sheet>
    );
}

function TopicRow({ card, onPress }: { card: Card; onPress: () => void }) {
    const isLargeText = useIsLargeText();
    const preview = excerpt(card.lines.slice(0, 2).join(" · "), PREVIEW_LENGTH);
    return (
        <Touchable
            label={`${card.title}, ${preview}`}
            onPress={onPress}
            style={styles.row}
        >
            {!isLargeText && <CardPicture card={card} />}
            <View style={styles.words}>
                <Text variant="strong">{keepDatesWhole(card.title)}</Text>
                <Text variant="small" soft numberOfLines={isLargeText ? 2 : 1}>
                    {preview}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        padding: spacing.gap,
    },
    words: { flex: 1 },
});
