import { StyleSheet, View } from "react-native";
import { colors } from "../../../constants/colors";
import { radius, spacing } from "../../../constants/layout";
import { calendarWeeks } from "../../../domain/dates/calendar";
import {
    formatDate,
    formatDay,
    weekdayInitial,
} from "../../../domain/dates/format";
import {
    type DateRange,
    isWithin,
    type LocalDate,
} from "../../../domain/dates/localDate";
import { moodsByDate } from "../../../domain/mood/moodScale";
import { useServices, useToday } from "../../../hooks/app/contexts";
import { useDayMoods } from "../../../hooks/records/useCheckIns";
import { Touchable } from "../buttons/Touchable";
import { Text } from "../text/Text";
import { DayMark } from "./DayMark";

type Props = {
    /** A week or a month. */
    range: DateRange;
    selected: LocalDate | null;
    onSelect: (date: LocalDate) => void;
    faceSize?: number;
};

/** Days in rows of seven, each wearing its average mood. Days to come cannot be chosen. */
export function Calendar({ range, selected, onSelect, faceSize = 36 }: Props) {
    const today = useToday();
    const weeks = calendarWeeks(range, useServices().locale.firstWeekday());
    const moods = moodsByDate(useDayMoods(range).data ?? []);

    function cell(date: LocalDate) {
        if (!isWithin(date, range))
            return <View key={date} style={styles.cell} />;
        const mood = moods.get(date);
        const isSelected = date === selected;
        return (
            <Touchable
                key={date}
                role="radio"
                label={`${formatDay(date, today)}, ${mood ?? "no check-in"}`}
                aria-checked={isSelected}
                disabled={date > today && !mood}
                onPress={() => onSelect(date)}
                style={[
                    styles.cell,
                    isSelected && styles.selected,
                    date > today && !mood && styles.toCome,
                ]}
            >
                <DayMark mood={mood} isToday={date === today} size={faceSize} />
                <Text
                    variant={isSelected ? "captionStrong" : "caption"}
                    soft={!isSelected}
                    maxScale={1.6}
                >
                    {formatDate(date, "day")}
                </Text>
            </Touchable>
        );
    }

    return (
        <View role="radiogroup" aria-label="Days">
            <View style={styles.week} aria-hidden>
                {weeks[0]?.map(date => (
                    <Text
                        key={date}
                        variant="caption"
                        soft
                        center
                        maxScale={1.6}
                        style={styles.weekday}
                    >
                        {weekdayInitial(date)}
                    </Text>
                ))}
            </View>
            {weeks.map(week => (
                <View key={week[0]} style={styles.week}>
                    {week.map(cell)}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: "row" },
    weekday: { flex: 1, marginBottom: spacing.xs },
    cell: {
        flex: 1,
        alignItems: "center",
        paddingVertical: spacing.xs,
        borderRadius: radius.small,
    },
    selected: { backgroundColor: colors.line },
    toCome: { opacity: 0.55 },
});
