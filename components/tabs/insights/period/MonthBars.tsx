import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors, tint } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { DayGroup } from "@/domain/insights/dayGroup";
import { MIN_DAYS_IN_MONTH } from "@/domain/insights/months";
import { describeMood, formatMood } from "@/domain/mood/formatMood";
import { moodShown } from "@/domain/mood/moodScale";
import { countOf } from "@/domain/text/wording";

type Props = { months: readonly DayGroup[] };

const TALLEST = 60;
/** The bars stand this many mood points below the lowest, so that a small difference stays small. */
const FOOTING = 0.75;

/** A bar for each month, under its average. One with few days is faint. */
export function MonthBars({ months }: Props) {
    const averages = months.flatMap(month => month.average ?? []);
    const floor = Math.min(...averages) - FOOTING;
    const span = Math.max(...averages) - floor;
    const barOf = (average: number, days: number) => ({
        height: (TALLEST * (average - floor)) / span,
        backgroundColor: tint(
            moodColors[moodShown(average)],
            days < MIN_DAYS_IN_MONTH ? 0.35 : 1
        ),
    });
    return (
        <View style={styles.bars}>
            {months.map(({ name, average, days }) => (
                <View
                    key={name}
                    accessible
                    role="img"
                    aria-label={`${name}, ${describeMood(average)}, ${countOf(days, "day")}`}
                    style={styles.column}
                >
                    {average !== null && (
                        <Text variant="caption" maxScale={1}>
                            {formatMood(average)}
                        </Text>
                    )}
                    <View
                        style={[
                            styles.bar,
                            average !== null && barOf(average, days),
                        ]}
                    />
                    <Text variant="caption" soft maxScale={1.5}>
                        {name.charAt(0)}
                    </Text>
                </View>
            ))}
        </View>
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
    bar: {
        width: "74%",
        height: 4,
        borderRadius: 7,
        backgroundColor: colors.line,
    },
});
