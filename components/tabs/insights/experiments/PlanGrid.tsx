import { StyleSheet, View } from "react-native";
import type { ExperimentPage } from "@/actions/experiments/readExperiments";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { weekdayInitial } from "@/domain/dates/format";
import {
    DAYS_PER_WEEK,
    eachDay,
    type LocalDate,
} from "@/domain/dates/localDate";
import { datesOf } from "@/domain/entities/experiment";
import { isHabitDay } from "@/domain/experiments/plan";
import { describePlan } from "@/domain/experiments/wording";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { habitIcon } from "./habitIcon";

type Props = { page: ExperimentPage };

/** The six weeks, with the habit's days marked. It shows no mood. */
export function PlanGrid({
    page: { experiment, tag, today, doneDays },
}: Props) {
    const size = useIsNarrow() ? 30 : 34;
    const dates = eachDay(datesOf(experiment));
    const { stoppedOn } = experiment;

    function markFor(date: LocalDate) {
        const isCalledOff = stoppedOn !== null && date > stoppedOn;
        const isPlanned = isHabitDay(experiment, date) && !isCalledOff;
        const isDone = isPlanned && doneDays.includes(date);
        const ink = date < today ? colors.notChosen : colors.sky;
        return (
            <View
                style={[
                    styles.mark,
                    { width: size, height: size },
                    isPlanned && styles.planned,
                    isDone && styles.done,
                    date === today && !stoppedOn && styles.today,
                    isCalledOff && styles.calledOff,
                ]}
            >
                {isPlanned && (
                    <Icon
                        name={isDone ? "check" : habitIcon(tag)}
                        size={18}
                        color={isDone ? colors.onAccent : ink}
                    />
                )}
            </View>
        );
    }

    return (
        <Card style={styles.card}>
            <View
                accessible
                role="img"
                aria-label={describePlan(experiment, tag, {
                    today,
                    doneDays: doneDays.length,
                })}
                style={styles.grid}
            >
                {dates.slice(0, DAYS_PER_WEEK).map(date => (
                    <View key={`above ${date}`} style={styles.cell}>
                        <Text variant="caption" soft maxScale={1.4}>
                            {weekdayInitial(date)}
                        </Text>
                    </View>
                ))}
                {dates.map(date => (
                    <View key={date} style={styles.cell}>
                        {markFor(date)}
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.gap },
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 5 },
    cell: { width: "14.28%", alignItems: "center" },
    mark: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: colors.line,
    },
    planned: { backgroundColor: colors.line },
    done: { backgroundColor: colors.sky, borderColor: colors.sky },
    today: { borderColor: colors.text },
    calledOff: { opacity: 0.35 },
});
