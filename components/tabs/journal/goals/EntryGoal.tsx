import { useNavigation } from "@react-navigation/native";
import { type Control, useWatch } from "react-hook-form";
import { Button } from "@/components/common/buttons/Button";
import { GOAL_ICON } from "@/constants/icons";
import { goalFromTitle } from "@/domain/goals/goalFromTitle";
import type { JournalForm } from "@/domain/journal/journalForm";
import { useGoalList } from "@/hooks/goals/useGoals";
import { useRisk } from "@/hooks/crisis/useHelp";
import { GoalCard } from "./GoalCard";

type Props = { entryId: string; title: string };

/** Under an entry of the goal type: the weekly goal that was made from it, or a way to make one. */
export function EntryGoal({ entryId, title }: Props) {
    const navigation = useNavigation();
    const isAtRisk = useRisk().level !== "none";
    const list = useGoalList().data;
    if (!list) return null;

    const made = list.current.find(({ goal }) => goal.entryId === entryId);
    if (made) return <GoalCard {...made} />;
    if (isAtRisk) return null;
    return (
        <Button
            small
            tone="secondary"
            icon={GOAL_ICON}
            label="Make it a weekly goal"
            onPress={() =>
                navigation.navigate("EditGoal", {
                    entryId,
                    ...goalFromTitle(title),
                })
            }
        />
    );
}

/** The same, for the type and title that are in the editor now. */
export function EditedEntryGoal({
    entryId,
    control,
}: {
    entryId: string;
    control: Control<JournalForm>;
}) {
    const [type, title] = useWatch({ control, name: ["type", "title"] });
    return type === "goal" && <EntryGoal entryId={entryId} title={title} />;
}
