import { StyleSheet, View } from "react-native";
import { Pill } from "@/components/common/chip/Pill";
import { Text } from "@/components/common/text/Text";
import { Highlight } from "@/components/tabs/tools/cbt/parts/Highlight";
import { tint } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { Item } from "@/domain/cbt/answers";
import type { QuestionOf } from "@/domain/cbt/content/question";
import { firstRung, rungsOf } from "@/domain/cbt/ladder";
import { countOf } from "@/domain/text/wording";

type Props = { question: QuestionOf<"ladder">; items: Item[]; color: string };

/** The rated steps as a ladder, hardest at the top, with the one to begin on. */
export function LadderAdvice({ question, items, color }: Props) {
    const rungs = rungsOf(items).filter(rung => rung.rating !== undefined);
    if (rungs.length === 0) return null;
    const first = firstRung(rungs, question.startNear);
    const missing = question.fewest - rungs.length;
    const rails = { borderColor: tint(color, 0.5) };

    return (
        <Highlight icon="stairs-up" label="Climb from the bottom" color={color}>
            <View style={[styles.ladder, rails]}>
                {[...rungs].reverse().map((rung, index) => (
                    <View key={index} style={[styles.rung, rails]}>
                        <Text variant="strong" color={color}>
                            {rung.rating}
                        </Text>
                        <View style={styles.words}>
                            <Text variant="smallMedium">{rung.text}</Text>
                            {rung === first && (
                                <Pill label="Start here" color={color} />
                            )}
                        </View>
                    </View>
                ))}
            </View>
            {!first && (
                <Text variant="small">
                    Even the lowest step is a tall one. Add something easier,
                    near {question.startNear}.
                </Text>
            )}
            {missing > 0 && (
                <Text variant="small">
                    Add {countOf(missing, "more step")} to keep the gaps small.
                </Text>
            )}
        </Highlight>
    );
}

const styles = StyleSheet.create({
    ladder: {
        paddingBottom: spacing.card,
        borderLeftWidth: 3,
        borderRightWidth: 3,
    },
    rung: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        padding: spacing.gap,
        borderBottomWidth: 3,
    },
    words: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
});
