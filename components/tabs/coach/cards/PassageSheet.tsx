import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import type { Card } from "@/domain/coach/cards/card";
import {
    CARD_LIMIT,
    cardLength,
    cardOfPassages,
    type CardSource,
    passagesOf,
} from "@/domain/coach/cards/cardSource";
import { formatCount } from "@/domain/text/wording";

type Props = {
    source: CardSource;
    onPick: (card: Card) => void;
    onClose: () => void;
};

/** For writing that is too long for a card. Nothing is picked until the user picks it. */
export function PassageSheet({ source, onPick, onClose }: Props) {
    const passages = useMemo(() => passagesOf(source), [source]);
    const [picked, setPicked] = useState<ReadonlySet<number>>(new Set());
    const card = cardOfPassages(source, picked);
    const length = picked.size > 0 ? cardLength(card) : 0;
    const isTooLong = length > CARD_LIMIT;

    function toggle(at: number) {
        setPicked(before => {
            const after = new Set(before);
            if (!after.delete(at)) after.add(at);
            return after;
        });
    }

    return (
        <Sheet
            tall
            title="Pick a passage"
            onClose={onClose}
            footer={
                <>
                    {isTooLong ? (
                        <Problem
                            center
                            message="That's too much for one card. Untick a part."
                        />
                    ) : (
                        <Text variant="caption" soft center maxScale={1.3}>
                            {formatCount(length)} of {formatCount(CARD_LIMIT)}{" "}
                            characters
                        </Text>
                    )}
                    <Button
                        label="Add to message"
                        disabled={picked.size === 0 || isTooLong}
                        onPress={() => onPick(card)}
                    />
                </>
            }
        >
            <Text soft>
                This is too long to send whole. Tick what the coach should see.
            </Text>
            {passages.map((passage, at) => (
                <Touchable
                    key={at}
                    role="checkbox"
                    label={passage.trim()}
                    aria-checked={picked.has(at)}
                    onPress={() => toggle(at)}
                    style={[styles.passage, picked.has(at) && styles.picked]}
                >
                    <Text variant="small" style={styles.words}>
                        {passage.trim()}
                    </Text>
                    <Icon
                        name={
                            picked.has(at) ? "check-circle" : "radiobox-blank"
                        }
                        color={picked.has(at) ? colors.mint : colors.textSoft}
                    />
                </Touchable>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    passage: {
        minHeight: sizes.touch,
        flexDirection: "row",
        gap: spacing.gap,
        padding: spacing.gap,
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
    picked: { borderColor: colors.mint },
    words: { flex: 1 },
});
