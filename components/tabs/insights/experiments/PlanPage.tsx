import { useNavigation } from "@react-navigation/native";
import { openResult } from "@/actions/experiments/endExperiment";
import type { ExperimentPage } from "@/actions/experiments/readExperiments";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { keepDatesWhole, formatDate } from "@/domain/dates/format";
import { isHabitDay, resultDayOf, stageOf } from "@/domain/experiments/plan";
import { summarise } from "@/domain/experiments/resultWording";
import {
    describeToday,
    questionFor,
    wordsFor,
} from "@/domain/experiments/wording";
import { countOf } from "@/domain/text/wording";
import { useAction } from "@/hooks/actions/useAction";
import { useDidIt } from "@/hooks/checkIn/useDidIt";
import { ExperimentHeader } from "./ExperimentHeader";
import { PlanGrid } from "./PlanGrid";
import { TodayBanner } from "./TodayBanner";

type Props = { page: ExperimentPage };

/** An experiment that has no result: before it, during it, or stopped. */
export function PlanPage({ page }: Props) {
    const { experiment, tag, today, doneDays, emptyDays, areHardDays } = page;
    const stage = stageOf(experiment, today);
    const navigation = useNavigation();
    const didIt = useDidIt();
    const opening = useAction(openResult);
    const isUnderWay = stage === "waiting" || stage === "running";
    const isDue =
        isUnderWay &&
        isHabitDay(experiment, today) &&
        !doneDays.includes(today);
    const { outcome, when } = summarise(experiment, tag, today);

    const footer =
        stage === "ready" ? (
            <Button
                label="Open the result"
                busy={opening.isRunning}
                onPress={() => opening.run(experiment.id)}
            />
        ) : (
            isDue && (
                <Button
                    label={`I ${wordsFor(tag).did} today`}
                    onPress={() => didIt.run(tag.id)}
                />
            )
        );

    return (
        <Screen
            header={<ExperimentHeader experiment={experiment} />}
            footer={footer}
        >
            <Text variant="headline" role="heading" maxScale={1.5}>
                {questionFor(tag)}
            </Text>
            {stage === "stopped" ? (
                <RowGroup>
                    <RowContent
                        icon="stop-circle-outline"
                        color={colors.textSoft}
                        title={outcome}
                        detail={when}
                    />
                </RowGroup>
            ) : (
                <TodayBanner {...describeToday(experiment, tag, today)} />
            )}
            {isUnderWay && areHardDays && (
                <Notice
                    icon="hand-heart"
                    color={colors.lilac}
                    message="The last few days have been hard. It's fine to skip a day, or to stop."
                />
            )}
            {stage === "ready" && emptyDays.length > 0 && (
                <Notice
                    message={`${countOf(emptyDays.length, "day has", "days have")} no check-in. Fill in what you remember first: once opened, the result never changes.`}
                    action={{
                        label: "Open History",
                        onPress: () =>
                            navigation.navigate("History", {
                                date: emptyDays.at(-1),
                            }),
                    }}
                />
            )}
            <PlanGrid page={page} />
            {isUnderWay && (
                <>
                    <RowGroup>
                        <RowContent
                            icon="dice-multiple"
                            color={colors.lilac}
                            title="Chance picked the days"
                            detail="So a good mood can't pick them for you"
                        />
                    </RowGroup>
                    <RowGroup>
                        <RowContent
                            icon="email-lock"
                            color={colors.moon}
                            title={`The result opens on ${keepDatesWhole(formatDate(resultDayOf(experiment), "dayMonth"))}`}
                            detail="Until then, check in on both kinds of day"
                        />
                    </RowGroup>
                </>
            )}
        </Screen>
    );
}
