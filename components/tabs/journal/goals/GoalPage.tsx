import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { stepGoal } from "@/actions/goals/changeGoal";
import { Scene } from "@/components/common/art/Scene";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { TextButton } from "@/components/common/buttons/TextButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { formatWeek } from "@/domain/dates/format";
import { weekOf } from "@/domain/dates/localDate";
import { tagLabel } from "@/domain/entities/activityTag";
import { meansLessCare } from "@/domain/goals/goalSafety";
import { canTickToday } from "@/domain/goals/goalsForToday";
import { statusOf, targetOf } from "@/domain/goals/goalTargets";
import type { GoalProgress, GoalWeek } from "@/domain/goals/goalWeeks";
import { describeStanding, describeTarget } from "@/domain/goals/goalWording";
import { useAction } from "@/hooks/actions/useAction";
import { useDidIt } from "@/hooks/checkIn/useDidIt";
import { useToday } from "@/hooks/contexts";
import { GoalMenu } from "./GoalMenu";
import { GoalWeekCard } from "./GoalWeekCard";
import { GoalWeekRow } from "./GoalWeekRow";

type Props = GoalProgress & { onShowEarlier: () => void };

/** A week opens in History at a day that could be filled in, if it has one. */
const dayToOpen = ({ days, weekStart }: GoalWeek) =>
    days.find(day => day.state === "unknown")?.date ?? weekStart;

export function GoalPage({ weeks, onShowEarlier, ...tagged }: Props) {
    const { goal, tag } = tagged;
    const { id } = goal;
    const navigation = useNavigation();
    const today = useToday();
    const didIt = useDidIt();
    const stepping = useAction(stepGoal);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [first] = weeks;
    const week = weeks.at(-1);
    if (!first || !week) return null;

    const status = statusOf(goal);
    const past = (
        status === "ended" ? [...weeks] : weeks.slice(0, -1)
    ).reverse();
    const action = {
        running: canTickToday(tagged, week, today) && {
            label: "Did it today",
            onPress: () => didIt.run(tag.id),
        },
        paused: {
            label: "Resume",
            onPress: () => stepping.run({ id, step: "resume" }),
        },
        ended: !meansLessCare(tag.name, goal.direction) && {
            label: "Start again",
            onPress: () => navigation.navigate("EditGoal", { id }),
        },
    }[status];

    return (
        <Screen
            header={
                <PageHeader
                    title={tagLabel(tag)}
                    right={
                        <IconButton
                            icon="dots-horizontal"
                            label="Goal options"
                            onPress={() => setIsMenuOpen(true)}
                        />
                    }
                />
            }
            footer={action && <Button {...action} />}
        >
            <View style={styles.answer}>
                <Text variant="headline" role="heading" maxScale={1.5}>
                    {describeStanding(goal, week)}
                </Text>
                <Text soft>
                    {describeTarget(goal.direction, targetOf(goal))}
                </Text>
            </View>
            {status === "running" && <GoalWeekCard {...tagged} week={week} />}
            {past.length === 0 && (
                <EmptyState
                    art={
                        <Scene
                            name={
                                status === "paused" ? "pausedGoal" : "newGoal"
                            }
                        />
                    }
                    {...(status === "paused"
                        ? {
                              title: "It will wait for you",
                              message: "A paused week is never a missed one.",
                          }
                        : {
                              title: "Your check-ins tick it",
                              message: `Choose “${tagLabel(tag)}” when it is part of your day. Each Monday starts afresh.`,
                          })}
                />
            )}
            {past.length > 0 && (
                <RowGroup
                    title={
                        status === "ended" ? "Its weeks" : "The weeks before"
                    }
                >
                    {past.map(each => (
                        <GoalWeekRow
                            key={each.weekStart}
                            {...tagged}
                            week={each}
                            title={formatWeek(weekOf(each.weekStart), today)}
                            onPress={() =>
                                navigation.navigate("History", {
                                    date: dayToOpen(each),
                                })
                            }
                        />
                    ))}
                </RowGroup>
            )}
            {first.weekStart > goal.since && (
                <TextButton label="Earlier weeks" onPress={onShowEarlier} />
            )}
            {isMenuOpen && (
                <GoalMenu goal={goal} onClose={() => setIsMenuOpen(false)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ answer: { gap: spacing.xs } });
