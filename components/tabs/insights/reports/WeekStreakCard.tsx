import { StyleSheet, View } from "react-native";
import { Lily } from "@/components/common/art/Lily";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { describeStreak } from "@/domain/reports/reportWording";
import type { WeekStreak } from "@/domain/reports/weekStreak";
import { milestonesWithin } from "@/domain/streak/milestones";
import { useIsLargeText } from "@/hooks/contexts";

type Props = { streak: WeekStreak; endedOn: number };

export function WeekStreakCard({ streak, endedOn }: Props) {
    const isRow = !useIsLargeText();
    const { title, detail } = describeStreak(streak, endedOn);
    return (
        <Card style={isRow && styles.row}>
            <Lily
                size={56}
                closed={milestonesWithin(streak.peak).length === 0}
            />
            <View accessible style={isRow && styles.words}>
                <Text variant="strong">{title}</Text>
                <Text variant="small" soft>
                    {detail}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    words: { flex: 1 },
});
