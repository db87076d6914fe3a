import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { weekdayInitial } from "@/domain/dates/format";
import type { GoalWeek, TaggedGoal } from "@/domain/goals/goalWeeks";
import { describeDays } from "@/domain/goals/goalWording";
import { useToday } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { GoalDayMark } from "./GoalDayMark";

type Props = TaggedGoal & {
    week: GoalWeek;
    /** For a row in a list: smaller, and without the days' letters. */
    small?: boolean;
};

/** A week of a goal, Monday to Sunday. */
export function GoalDays({ week, small, ...tagged }: Props) {
    const today = useToday();
    const fullSize = useIsNarrow() ? 30 : 36;
    return (
        <View
            accessible
            role="img"
            aria-label={describeDays(week)}
            style={[styles.week, small && styles.small]}
        >
            {week.days.map(({ date, state }) => (
                <View key={date} style={styles.day}>
                    {!small && (
                        <Text variant="caption" soft maxScale={1.4}>
                            {weekdayInitial(date)}
                        </Text>
                    )}
                    <GoalDayMark
                        {...tagged}
                        state={state}
                        size={small ? 18 : fullSize}
                        isToday={!small && date === today}
                    />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: "row", justifyContent: "space-between" },
    small: { gap: 3 },
    day: { alignItems: "center", gap: spacing.xs },
});
