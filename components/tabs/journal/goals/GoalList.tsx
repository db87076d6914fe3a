import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Loaded } from "@/components/common/states/Loaded";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { colors } from "@/constants/colors";
import { GOAL_ICON } from "@/constants/icons";
import { spacing } from "@/constants/layout";
import { formatSpan } from "@/domain/dates/format";
import { tagLabel } from "@/domain/entities/activityTag";
import type { TaggedGoal } from "@/domain/goals/goalWeeks";
import { countOf } from "@/domain/text/wording";
import { useGoalList } from "@/hooks/goals/useGoals";
import { GoalCard } from "./GoalCard";
import { goalLook } from "./goalLook";

function EndedGoals({ ended }: { ended: TaggedGoal[] }) {
    const navigation = useNavigation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <TextButton
                small
                icon={isOpen ? "chevron-up" : "chevron-down"}
                color={colors.textSoft}
                label={countOf(ended.length, "ended goal")}
                onPress={() => setIsOpen(!isOpen)}
                style={styles.fold}
            />
            {isOpen && (
                <RowGroup>
                    {ended.map(({ goal, tag }) => (
                        <Row
                            key={goal.id}
                            icon={goalLook({ goal, tag }).icon}
                            color={colors.textSoft}
                            title={tagLabel(tag)}
                            detail={formatSpan({
                                from: goal.since,
                                to: goal.endedOn ?? goal.since,
                            })}
                            onPress={() =>
                                navigation.navigate("Goal", { id: goal.id })
                            }
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
}

/** The weekly goals, above the entries under the Journal's Goals filter. */
export function GoalList() {
    const navigation = useNavigation();
    const makeGoal = () => navigation.navigate("EditGoal");
    return (
        <Loaded query={useGoalList()}>
            {({ current, ended }) => (
                <View style={styles.list}>
                    {current.length === 0 ? (
                        <RowGroup>
                            <Row
                                icon={GOAL_ICON}
                                color={colors.moon}
                                title="Make a weekly goal"
                                detail="A few days a week. Your check-ins tick it."
                                onPress={makeGoal}
                            />
                        </RowGroup>
                    ) : (
                        <SectionTitle
                            title="This week"
                            right={
                                <TextButton
                                    icon="plus"
                                    label="New goal"
                                    onPress={makeGoal}
                                />
                            }
                        />
                    )}
                    {current.map(progress => (
                        <GoalCard key={progress.goal.id} {...progress} />
                    ))}
                    {ended.length > 0 && <EndedGoals ended={ended} />}
                    {current.length > 0 && <SectionTitle title="Entries" />}
                </View>
            )}
        </Loaded>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.gap, marginBottom: spacing.gap },
    fold: { alignSelf: "flex-start", marginVertical: -spacing.sm },
});
