import { LoadedPage } from "@/components/common/states/LoadedPage";
import { GoalSetUp } from "@/components/tabs/journal/goals/GoalSetUp";
import { useToday } from "@/hooks/contexts";
import { readGoalChoices } from "@/hooks/goals/useGoalForm";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { ScreenProps } from "@/navigation/routes";

export function EditGoalScreen({ route }: ScreenProps<"EditGoal">) {
    const today = useToday();
    const choices = useReadOnce("goalChoices", db =>
        readGoalChoices(db, today)
    );
    return (
        <LoadedPage query={choices}>
            {read => <GoalSetUp {...route.params} {...read} />}
        </LoadedPage>
    );
}
