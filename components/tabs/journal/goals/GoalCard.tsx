import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { Icon } from "@/components/common/icon/Icon";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { tagLabel } from "@/domain/entities/activityTag";
import { statusOf, targetOf } from "@/domain/goals/goalTargets";
import type { GoalProgress, GoalWeek } from "@/domain/goals/goalWeeks";
import {
    describeStanding,
    describeTally,
    describeTarget,
    describeWeeksBefore,
} from "@/domain/goals/goalWording";
import { useIsLargeText } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { GoalDays } from "./GoalDays";
import { goalLook } from "./goalLook";

function WeekMark({ week: { outcome } }: { week: GoalWeek }) {
    const name = outcome === "paused" ? "pause" : "circle-small";
    return <Icon name={name} size={18} color={colors.notChosen} />;
}

/** A goal that has not ended, with this week's days and the weeks before. It opens the goal's page. */
export function GoalCard({ weeks, ...tagged }: GoalProgress) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrow();
    const { goal, tag } = tagged;
    const week = weeks.at(-1);
    if (!week) return null;

    const before = weeks.slice(0, -1);
    const { icon, color, kept } = goalLook(tagged);
    const target = describeTarget(goal.direction, targetOf(goal));
    const isPaused = statusOf(goal) === "paused";
    const pill = isPaused
        ? { label: "Paused", color: colors.textSoft }
        : week.outcome === "kept"
          ? { label: "Kept", color: kept.color }
          : week.daysWith > 0 && { label: describeTally(goal, week), color };
    const spoken = [tagLabel(tag), target, describeStanding(goal, week)];
    if (before.length > 0) spoken.push(describeWeeksBefore(before));

    return (
        <Card
            label={spoken.join(". ")}
            onPress={() => navigation.navigate("Goal", { id: goal.id })}
            style={styles.card}
        >
            <View style={[styles.row, isLargeText && styles.stacked]}>
                {!isLargeText && !isNarrow && (
                    <IconDisc name={icon} color={color} size={40} />
                )}
                <View style={!isLargeText && styles.words}>
                    <Text variant="strong">{tagLabel(tag)}</Text>
                    <Text variant="small" soft>
                        {target}
                    </Text>
                </View>
                {pill && <Pill {...pill} />}
            </View>
            {!isPaused && <GoalDays {...tagged} week={week} />}
            {before.length > 0 && (
                <View style={styles.before}>
                    <Text variant="caption" soft>
                        {describeWeeksBefore(before)}
                    </Text>
                    <View style={styles.marks}>
                        {before.map(each =>
                            each.outcome === "kept" ? (
                                <Icon
                                    key={each.weekStart}
                                    {...kept}
                                    size={18}
                                />
                            ) : (
                                <WeekMark key={each.weekStart} week={each} />
                            )
                        )}
                    </View>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.gap },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    stacked: { flexDirection: "column", alignItems: "flex-start" },
    words: { flex: 1 },
    before: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    marks: { flexDirection: "row" },
});
