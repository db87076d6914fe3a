import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { formatDate, weekdayInitial } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import type { DayAverage } from "@/domain/insights/chartPoints";
import { describeMood, formatMood } from "@/domain/mood/formatMood";
import { moodShown } from "@/domain/mood/moodScale";

type Props = {
    days: readonly DayAverage[];
    /** Writes each average above its face. */
    showsAverages?: boolean;
    onPressDay?: (date: LocalDate) => void;
};

const HEIGHT_PER_POINT = 22;
const BAR_WIDTH = 22;

/** A bar for each day of the week, with the face of its mood. */
export function WeekdayBars({ days, showsAverages, onPressDay }: Props) {
    return (
        <View style={styles.bars}>
            {days.map(({ date, average }) => {
                const label = `${formatDate(date, "weekday")}, ${describeMood(average)}`;
                const column = (
                    <>
                        {showsAverages && average !== null && (
                            <Text variant="captionStrong" maxScale={1.6}>
                                {formatMood(average)}
                            </Text>
                        )}
                        {average === null ? (
                            <View style={styles.gap} />
                        ) : (
                            drawBar(average)
                        )}
                        <Text variant="caption" soft maxScale={1.6}>
                            {weekdayInitial(date)}
                        </Text>
                    </>
                );
                return onPressDay ? (
                    <Touchable
                        key={date}
                        label={label}
                        onPress={() => onPressDay(date)}
                        style={styles.column}
                    >
                        {column}
                    </Touchable>
                ) : (
                    <View
                        key={date}
                        accessible
                        role="img"
                        aria-label={label}
                        style={styles.column}
                    >
                        {column}
                    </View>
                );
            })}
        </View>
    );
}

function drawBar(average: number) {
    const mood = moodShown(average);
    const bar = {
        height: average * HEIGHT_PER_POINT,
        backgroundColor: tint(moodColors[mood], 0.5),
    };
    return (
        <>
            <MoodFace mood={mood} size={32} />
            <View style={[styles.bar, bar]} />
        </>
    );
}

const styles = StyleSheet.create({
    bars: { flexDirection: "row" },
    column: {
        flex: 1,
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.xs,
    },
    bar: { width: BAR_WIDTH, borderRadius: 8 },
    gap: {
        width: BAR_WIDTH,
        height: BAR_WIDTH,
        borderRadius: radius.round,
        borderWidth: 1.5,
        borderStyle: "dashed",
        borderColor: colors.notChosen,
    },
});
