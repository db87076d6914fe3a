import { useNavigation } from "@react-navigation/native";
import { ActionTile } from "@/components/tabs/insights/patterns/page/ActionTile";
import { colors } from "@/constants/colors";
import { GOAL_ICON } from "@/constants/icons";
import { mayOfferGoal } from "@/domain/goals/goalSafety";
import { goalForTag, targetOf } from "@/domain/goals/goalTargets";
import { describeTarget } from "@/domain/goals/goalWording";
import { useGoals } from "@/hooks/goals/useGoals";
import { useTags } from "@/hooks/tags/useTags";

type Props = {
    /** The page's subject. Only a tag can have a goal. */
    subjectId: string;
    /** The tag goes with lower days. */
    isLower: boolean;
    /** The page tells of a link that is not firm, which is no reason for a new goal. */
    isInDoubt: boolean;
};

/** On a tag's page: its goal, or a way to make one. */
export function GoalTile({ subjectId, isLower, isInDoubt }: Props) {
    const navigation = useNavigation();
    const goals = useGoals().data;
    const tag = useTags().data?.find(({ id }) => id === subjectId);
    if (!goals || !tag) return null;

    const look = { icon: GOAL_ICON, color: colors.moon };
    const goal = goalForTag(goals, tag.id);
    if (goal)
        return (
            <ActionTile
                {...look}
                title="Your goal"
                detail={describeTarget(goal.direction, targetOf(goal))}
                onPress={() => navigation.navigate("Goal", { id: goal.id })}
            />
        );
    if (isInDoubt || tag.archived || !mayOfferGoal(tag.name, isLower))
        return null;
    return (
        <ActionTile
            {...look}
            title="Make it a goal"
            detail="Week by week"
            onPress={() => navigation.navigate("EditGoal", { tagId: tag.id })}
        />
    );
}
