import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Text } from "@/components/common/text/Text";
import { tint } from "@/constants/colors";
import { journalTypes } from "@/constants/journalTypes";
import { radius, sizes, spacing } from "@/constants/layout";
import { JOURNAL_PROMPTS } from "@/data/journalPrompts";
import { dayNumber } from "@/domain/dates/localDate";
import type { JournalType } from "@/domain/entities/journalEntry";
import { useIsLargeText, useToday } from "@/hooks/contexts";

type Props = { type: JournalType; onUse: (prompt: string) => void };

/** The frog suggests something to write about: a different one first each day. */
export function PromptCard({ type, onUse }: Props) {
    const isLargeText = useIsLargeText();
    const [turn, setTurn] = useState(dayNumber(useToday()));
    const prompts = JOURNAL_PROMPTS[type];
    const prompt = prompts[turn % prompts.length] ?? "";
    const { color } = journalTypes[type];

    return (
        <View style={[styles.card, { backgroundColor: tint(color, 0.1) }]}>
            {!isLargeText && <MoodFace mood="good" size={36} />}
            <Touchable
                label={`Use this prompt: ${prompt}`}
                onPress={() => onUse(prompt)}
                style={styles.words}
            >
                <Text variant="voice" maxScale={1.6}>
                    {prompt}
                </Text>
                <Text variant="smallStrong" color={color} maxScale={1.6}>
                    Use this prompt
                </Text>
            </Touchable>
            <IconButton
                repeats
                icon="autorenew"
                label="Another prompt"
                color={color}
                onPress={() => setTurn(turn + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: 10,
        padding: spacing.gap,
        paddingRight: spacing.xs,
        borderRadius: radius.button,
    },
    words: {
        flex: 1,
        minHeight: sizes.touch,
        justifyContent: "center",
        gap: 2,
    },
});
