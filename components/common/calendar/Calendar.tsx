import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { HiddenUntilLoaded } from "@/components/common/states/HiddenUntilLoaded";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { calendarWeeks } from "@/domain/dates/calendar";
import { formatDate, formatDay, weekdayInitial } from "@/domain/dates/format";
import {
    addDays,
    type DateRange,
    isWithin,
    type LocalDate,
} from "@/domain/dates/localDate";
import { moodsByDate } from "@/domain/mood/moodScale";
import { useDayMoods } from "@/hooks/checkIn/useCheckIns";
import { useServices, useToday } from "@/hooks/contexts";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";
import { DayMark } from "./DayMark";

type Props = {
    /** A week or a month. */
    range: DateRange;
    selected: LocalDate | null;
    onSelect: (date: LocalDate) => void;
    /** Days that hold something other than a check-in. They get a dot. */
    withOtherRecords?: readonly LocalDate[];
    faceSize?: number;
    /** As high as the longest month, so that turning the page moves nothing around it. */
    steady?: boolean;
};

const MOST_WEEKS = 6;

/**
 * Days in rows of seven, each with the face of its average mood. Future days cannot
 * be chosen.
 */
export function Calendar({
    range,
    selected,
    onSelect,
    withOtherRecords = [],
    faceSize,
    steady,
}: Props) {
    const today = useToday();
    const shown = steady
        ? { ...range, to: addDays(range.from, 7 * (MOST_WEEKS - 1)) }
        : range;
    const weeks = calendarWeeks(shown, useServices().locale.firstWeekday());
    const { data: days, isPending } = useDayMoods(range);
    const moods = moodsByDate(days ?? []);
    const fullSize = useIsNarrow() ? 31 : 36;

    function cell(date: LocalDate) {
        const mood = moods.get(date);
        const day = formatDay(date, today);
        const isSelected = date === selected;
        const isToCome = date > today && !mood;
        const hasOthers = withOtherRecords.includes(date);
        const blank = hasOthers
            ? "no check-in, but other records"
            : "no check-in";
        const face = (
            <>
                <DayMark
                    mood={mood}
                    hasOthers={hasOthers}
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
            </>
        );
        if (!isWithin(date, range))
            return (
                <View
                    key={date}
                    aria-hidden
                    style={[styles.cell, styles.outside]}
                >
                    {steady && face}
                </View>
            );
        return (
            <Touchable
                key={date}
                role="radio"
                label={days ? `${day}, ${mood ?? blank}` : day}
                aria-checked={isSelected}
                disabled={isToCome || isPending}
                onPress={() => onSelect(date)}
                style={[
                    styles.cell,
                    isSelected && styles.selected,
                    isToCome && styles.toCome,
                ]}
            >
                {face}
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
            <HiddenUntilLoaded isLoading={isPending}>
                {weeks.map(week => (
                    <View key={week[0]} style={styles.week}>
                        {week.map(cell)}
                    </View>
                ))}
            </HiddenUntilLoaded>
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
    outside: { opacity: 0 },
    toCome: { opacity: 0.55 },
});
