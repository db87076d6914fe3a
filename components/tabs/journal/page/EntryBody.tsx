import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { LineMark } from "@/components/tabs/journal/LineMark";
import { colors, tint } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import {
    AIM_AND_STEP,
    shapeOf,
    THREE_LINES,
} from "@/domain/journal/entryShape";

/** An entry's words, in the shape of its type. */
export function EntryBody({ type, body }: Pick<JournalEntry, "type" | "body">) {
    const shape = shapeOf(type, body);
    if (shape === THREE_LINES)
        return shape.split(body).map(
            (line, index) =>
                line.trim() !== "" && (
                    <Card key={index} style={styles.line}>
                        <LineMark icon="heart" />
                        <Text selectable style={styles.words}>
                            {line.trim()}
                        </Text>
                    </Card>
                )
        );

    const [words, step] = shape === AIM_AND_STEP ? shape.split(body) : [body];
    return (
        <>
            {words ? <Text selectable>{words}</Text> : null}
            {step ? (
                <Card style={[styles.line, styles.step]}>
                    <LineMark icon="shoe-print" color={colors.mint} />
                    <View style={styles.words}>
                        <Text variant="smallStrong" color={colors.mint}>
                            First step
                        </Text>
                        <Text selectable>{step}</Text>
                    </View>
                </Card>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: spacing.gap },
    step: { backgroundColor: tint(colors.mint, 0.1) },
    words: { flex: 1 },
});
