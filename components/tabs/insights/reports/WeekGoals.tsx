import { useNavigation } from "@react-navigation/native";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { GoalWeekRow } from "@/components/tabs/journal/goals/GoalWeekRow";
import { tagLabel } from "@/domain/entities/activityTag";
import type { GoalProgress } from "@/domain/goals/goalWeeks";

type Props = {
    /** Each with the report's week alone. */ goals: GoalProgress[];
};

export function WeekGoals({ goals }: Props) {
    const navigation = useNavigation();
    const rows = goals.flatMap(({ weeks: [week], ...tagged }) =>
        week && week.outcome !== "paused" ? { ...tagged, week } : []
    );
    if (rows.length === 0) return null;
    return (
        <RowGroup title="Your goals">
            {rows.map(row => (
                <GoalWeekRow
                    key={row.goal.id}
                    {...row}
                    title={tagLabel(row.tag)}
                    onPress={() =>
                        navigation.navigate("Goal", { id: row.goal.id })
                    }
                />
            ))}
        </RowGroup>
    );
}
