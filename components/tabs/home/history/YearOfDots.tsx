import { StyleSheet, View } from "react-native";
import { HiddenUntilLoaded } from "@/components/common/states/HiddenUntilLoaded";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { monthsOfYear } from "@/domain/dates/calendar";
import {
    type DateRange,
    isWithin,
    type LocalDate,
    monthOf,
} from "@/domain/dates/localDate";
import type { DayMood } from "@/domain/mood/moodScale";
import { countOf } from "@/domain/text/wording";
import { MonthOfDots } from "./MonthOfDots";

type Props = {
    year: DateRange;
    /** Undefined while they load. */
    days: DayMood[] | undefined;
    latest: LocalDate;
    /** Without it the months are only pictures. */
    onOpen?: (date: LocalDate) => void;
};

export function YearOfDots({ year, days, latest, onOpen }: Props) {
    return (
        <HiddenUntilLoaded isLoading={!days}>
            <View style={styles.months}>
                {monthsOfYear(year.from)
                    .map(monthOf)
                    .map(month => (
                        <MonthOfDots
                            key={month.from}
                            month={month}
                            days={
                                days?.filter(day =>
                                    isWithin(day.localDate, month)
                                ) ?? []
                            }
                            disabled={!days || month.from > latest}
                            onOpen={onOpen}
                        />
                    ))}
            </View>
            {days && (
                <Text variant="small" soft center style={styles.summary}>
                    {days.length === 0
                        ? "No check-ins in this year."
                        : `You checked in on ${countOf(days.length, "day")}. The bigger the dot, the brighter the day.`}
                </Text>
            )}
        </HiddenUntilLoaded>
    );
}

const styles = StyleSheet.create({
    months: { flexDirection: "row", flexWrap: "wrap" },
    summary: { padding: spacing.sm },
});
