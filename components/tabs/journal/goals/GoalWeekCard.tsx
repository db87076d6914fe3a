import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import type { GoalWeek, TaggedGoal } from "@/domain/goals/goalWeeks";
import { GoalDayMark } from "./GoalDayMark";
import { GoalDays } from "./GoalDays";

type Props = TaggedGoal & { week: GoalWeek };

const KEY = [
    ["with", "With it"],
    ["without", "Without"],
    ["unknown", "Unknown"],
] as const;

/** This week's days, with a key to their marks. */
export function GoalWeekCard({ week, ...tagged }: Props) {
    return (
        <Card style={styles.card}>
            <GoalDays {...tagged} week={week} />
            <View style={styles.key} aria-hidden>
                {KEY.map(([state, label]) => (
                    <View key={state} style={styles.item}>
                        <GoalDayMark {...tagged} state={state} size={16} />
                        <Text variant="caption" soft>
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.card },
    key: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        columnGap: spacing.card,
        rowGap: spacing.xs,
    },
    item: { flexDirection: "row", alignItems: "center", gap: 6 },
});
