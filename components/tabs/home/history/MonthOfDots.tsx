import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { calendarWeeks } from "@/domain/dates/calendar";
import { formatDate } from "@/domain/dates/format";
import {
    type DateRange,
    isWithin,
    type LocalDate,
} from "@/domain/dates/localDate";
import { scoreOf } from "@/domain/entities/moodEntry";
import {
    averageOfDays,
    type DayMood,
    moodsByDate,
    moodShown,
} from "@/domain/mood/moodScale";
import { countOf } from "@/domain/text/wording";
import { useServices } from "@/hooks/contexts";

type Props = {
    month: DateRange;
    days: DayMood[];
    disabled: boolean;
    onOpen?: (date: LocalDate) => void;
};

const CELL = 14;

export function MonthOfDots({ month, days, disabled, onOpen }: Props) {
    const weeks = calendarWeeks(month, useServices().locale.firstWeekday());
    const moods = moodsByDate(days);
    const overall = days.length > 0 ? moodShown(averageOfDays(days)) : null;
    const summary = overall
        ? `${countOf(days.length, "day")}, ${overall} on average`
        : "no check-ins";

    function dot(date: LocalDate, place: number) {
        if (!isWithin(date, month)) return null;
        const mood = moods.get(date);
        return (
            <Circle
                key={date}
                cx={((place % 7) + 0.5) * CELL}
                cy={(Math.floor(place / 7) + 0.5) * CELL}
                r={mood ? 2.4 + 0.8 * scoreOf(mood) : 2}
                fill={mood ? moodColors[mood] : colors.line}
            />
        );
    }

    const label = `${formatDate(month.from, "month")}: ${summary}`;
    const picture = (
        <>
            <View style={styles.name}>
                <Text variant="smallStrong" soft={!overall} maxScale={1.5}>
                    {formatDate(month.from, "monthShort")}
                </Text>
                {overall && <MoodFace mood={overall} size={18} />}
            </View>
            <View style={styles.dots}>
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}
                >
                    {weeks.flat().map(dot)}
                </Svg>
            </View>
        </>
    );
    return onOpen ? (
        <Touchable
            label={label}
            disabled={disabled}
            onPress={() => onOpen(days.at(-1)?.localDate ?? month.from)}
            style={styles.month}
        >
            {picture}
        </Touchable>
    ) : (
        <View accessible role="img" aria-label={label} style={styles.month}>
            {picture}
        </View>
    );
}

const styles = StyleSheet.create({
    month: { width: "33.3%", gap: spacing.xs, padding: spacing.sm },
    name: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
    dots: { aspectRatio: 7 / 6 },
});
