import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { FELT_LOOKS } from "@/components/tabs/tools/finish/feltLooks";
import { toolLooks } from "@/components/tabs/tools/toolLooks";
import { radius, spacing } from "@/constants/layout";
import { FELT_AFTER } from "@/domain/entities/toolSession";
import {
    ANSWERS_COUNTED,
    mostHelpfulFirst,
    type ToolTally,
} from "@/domain/tools/whatHelped";
import { useToolTallies } from "@/hooks/tools/useToolTallies";

/** How each tool has left the user, with a mark for each answer. */
export function WhatHelpedCard() {
    const tallies = mostHelpfulFirst(useToolTallies().data ?? []);
    if (tallies.length === 0) return null;
    return (
        <Card style={styles.card}>
            <Text variant="heading" role="heading">
                What has helped
            </Text>
            {tallies.map(tally => (
                <Tally key={tally.kind} tally={tally} />
            ))}
            <Text variant="caption" soft>
                From your latest answers, up to {ANSWERS_COUNTED} for each tool.
            </Text>
        </Card>
    );
}

function Tally({ tally }: { tally: ToolTally }) {
    const given = FELT_AFTER.filter(felt => tally[felt] > 0);
    const marks = given.flatMap(felt =>
        Array<string>(tally[felt]).fill(FELT_LOOKS[felt].color)
    );
    return (
        <View style={styles.tally}>
            <Text variant="strong">{toolLooks(tally.kind).title}</Text>
            <View style={styles.marks} aria-hidden>
                {Array.from({ length: ANSWERS_COUNTED }, (_, index) => (
                    <View
                        key={index}
                        style={[styles.mark, { backgroundColor: marks[index] }]}
                    />
                ))}
            </View>
            <Text variant="small" soft>
                {given
                    .map(
                        felt =>
                            `${tally[felt]}\u00A0${FELT_LOOKS[felt].label.toLowerCase()}`
                    )
                    .join(" · ")}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.gap, marginBottom: spacing.gap },
    tally: { gap: spacing.xs },
    marks: { flexDirection: "row", gap: spacing.xs },
    mark: { flex: 1, height: 8, borderRadius: radius.round },
});
