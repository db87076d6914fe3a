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
import { useIsNarrow } from "../screen/useIsNarrow";
import { HeldPlace } from "../states/HeldPlace";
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
export function Calendar({ range, selected, onSelect, faceSize }: Props) {
    const today = useToday();
    const weeks = calendarWeeks(range, useServices().locale.firstWeekday());
    const { data: days, isPending } = useDayMoods(range);
    const moods = moodsByDate(days ?? []);
    const fullSize = useIsNarrow() ? 31 : 36;

    function cell(date: LocalDate) {
        if (!isWithin(date, range))
            return <View key={date} style={styles.cell} />;
        const mood = moods.get(date);
        const day = formatDay(date, today);
        const isSelected = date === selected;
        const isToCome = date > today && !mood;
        return (
            <Touchable
                key={date}
                role="radio"
                label={days ? `${day}, ${mood ?? "no check-in"}` : day}
                aria-checked={isSelected}
                disabled={isToCome || isPending}
                onPress={() => onSelect(date)}
                style={[
                    styles.cell,
                    isSelected && styles.selected,
                    isToCome && styles.toCome,
                ]}
            >
                <DayMark
                    mood={mood}
                    isToday={date === today}
                    size={faceSize ?? fullSize}
                />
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
            <HeldPlace isLoading={isPending}>
                {weeks.map(week => (
                    <View key={week[0]} style={styles.week}>
                        {week.map(cell)}
                    </View>
                ))}
            </HeldPlace>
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
