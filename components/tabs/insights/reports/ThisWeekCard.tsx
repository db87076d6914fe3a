import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { HiddenUntilLoaded } from "@/components/common/states/HiddenUntilLoaded";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import { addDays, weekOf } from "@/domain/dates/localDate";
import { useDayMoods } from "@/hooks/checkIn/useCheckIns";
import { useToday } from "@/hooks/contexts";
import { WeekFaces } from "./WeekFaces";

/** The week that has no report yet. */
export function ThisWeekCard() {
    const today = useToday();
    const week = weekOf(today);
    const { data: days, isError } = useDayMoods(week);
    const due = keepDatesWhole(formatDay(addDays(week.to, 1), today));
    if (isError) return null;
    return (
        <Card style={styles.card}>
            <View>
                <Text variant="voice">This week so far</Text>
                <Text variant="small" soft>
                    {days?.length === 0
                        ? `One check-in is enough for a report on ${due}.`
                        : `Its report arrives on ${due}.`}
                </Text>
            </View>
            <HiddenUntilLoaded isLoading={!days}>
                <WeekFaces weekStart={week.from} days={days ?? []} />
            </HiddenUntilLoaded>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        marginBottom: spacing.gap,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.notChosen,
        backgroundColor: "transparent",
    },
});
