import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ExperimentPage } from "@/actions/experiments/readExperiments";
import { Scene } from "@/components/common/art/Scene";
import { Button } from "@/components/common/buttons/Button";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { formatSpan } from "@/domain/dates/format";
import { datesOf } from "@/domain/entities/experiment";
import {
    describeDone,
    verdictMessage,
    verdictTitle,
} from "@/domain/experiments/resultWording";
import type { Result } from "@/domain/experiments/verdict";
import { wordsFor } from "@/domain/experiments/wording";
import { mayOfferGoal } from "@/domain/goals/goalSafety";
import { goalForTag } from "@/domain/goals/goalTargets";
import { capitalise } from "@/domain/text/wording";
import { useGoals } from "@/hooks/goals/useGoals";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { DaysDrawn } from "./DaysDrawn";
import { ExperimentHeader } from "./ExperimentHeader";
import { MethodSheet } from "./MethodSheet";
import { PlanGrid } from "./PlanGrid";

type Props = { page: ExperimentPage; result: Result };

export function ResultPage({ page, result }: Props) {
    const { experiment, tag, doneDays } = page;
    const navigation = useNavigation();
    const [showsMethod, setShowsMethod] = useState(false);
    const isHardMoment = useIsHardMoment();
    const goals = useGoals().data;
    const lacksGoal = goals !== undefined && !goalForTag(goals, tag.id);
    const { verdict } = result;
    const isCheerful =
        !isHardMoment &&
        (verdict === "brighter" || verdict === "maybe-brighter");

    return (
        <Screen
            header={<ExperimentHeader experiment={experiment} />}
            footer={
                verdict !== "lower" &&
                lacksGoal &&
                mayOfferGoal(tag.name, false) && (
                    <Button
                        label="Make it a goal"
                        tone={isCheerful ? "primary" : "secondary"}
                        onPress={() =>
                            navigation.navigate("EditGoal", {
                                tagId: tag.id,
                                direction: "at-least",
                            })
                        }
                    />
                )
            }
        >
            <View style={styles.verdict}>
                <Scene
                    small
                    name={isCheerful ? "experimentBrighter" : "experimentEnded"}
                />
                <Text variant="headline" role="heading" center maxScale={1.5}>
                    {verdictTitle(result, tag)}
                </Text>
                <Text soft center>
                    {verdictMessage(result, tag)}
                </Text>
            </View>
            {verdict === "too-few-days" ? (
                <PlanGrid page={page} />
            ) : (
                <DaysDrawn
                    pairs={result.pairs}
                    habitDays={capitalise(wordsFor(tag).days)}
                />
            )}
            <RowGroup>
                <Row
                    icon="check-all"
                    title={describeDone(tag, doneDays.length)}
                    detail="How this was worked out"
                    onPress={() => setShowsMethod(true)}
                />
            </RowGroup>
            <Text variant="small" soft center>
                {formatSpan(datesOf(experiment))}
                {experiment.note && `\n${experiment.note}`}
            </Text>
            {showsMethod && (
                <MethodSheet
                    result={result}
                    onClose={() => setShowsMethod(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    verdict: { alignItems: "center", gap: spacing.xs },
});
