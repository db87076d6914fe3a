import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../constants/layout";
import {
    type DateRange,
    isWithin,
    type LocalDate,
    monthOf,
} from "../../../../domain/dates/localDate";
import { monthsOfYear } from "../../../../domain/history/period";
import { countOf } from "../../../../domain/text/wording";
import { useDayMoods } from "../../../../hooks/records/useCheckIns";
import { Loaded } from "../../../common/states/Loaded";
import { Text } from "../../../common/text/Text";
import { MonthOfDots } from "./MonthOfDots";

type Props = {
    year: DateRange;
    latest: LocalDate;
    onOpen: (date: LocalDate) => void;
};

export function YearOfDots({ year, latest, onOpen }: Props) {
    const query = useDayMoods(year);
    return (
        <>
            <View style={styles.months}>
                {monthsOfYear(year.from)
                    .map(monthOf)
                    .map(month => (
                        <MonthOfDots
                            key={month.from}
                            month={month}
                            days={
                                query.data?.filter(day =>
                                    isWithin(day.localDate, month)
                                ) ?? []
                            }
                            disabled={month.from > latest}
                            onOpen={onOpen}
                        />
                    ))}
            </View>
            <Loaded query={query}>
                {days => (
                    <Text variant="small" soft center style={styles.summary}>
                        {days.length === 0
                            ? "No check-ins in this year."
                            : `You checked in on ${countOf(days.length, "day")}. The bigger the dot, the brighter the day.`}
                    </Text>
                )}
            </Loaded>
        </>
    );
}

const styles = StyleSheet.create({
    months: { flexDirection: "row", flexWrap: "wrap" },
    summary: { padding: spacing.sm },
});
