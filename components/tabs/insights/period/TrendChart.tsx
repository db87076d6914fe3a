import { useDeferredValue, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Circle, Line, Path } from "react-native-svg";
import { MoodPlot } from "@/components/common/charts/MoodPlot";
import { PLOT_HEIGHT, plotScale } from "@/components/common/charts/plotScale";
import { adjustable } from "@/components/common/picker/adjustable";
import { colors, moodColors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { formatDate } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import type {
    DayAverage,
    PeriodLength,
    PeriodSummary,
} from "@/domain/insights/period";
import { trendOf } from "@/domain/insights/trend";
import { describeMood } from "@/domain/mood/formatMood";
import { moodNearest } from "@/domain/mood/moodScale";
import { useServices } from "@/hooks/contexts";
import { trendPaths } from "./trendPaths";

type Props = {
    period: PeriodSummary;
    chosen: DayAverage | undefined;
    onChoose: (date: LocalDate) => void;
};

/** The screen's gutter and the card's padding. */
const MARGIN = spacing.gutter + spacing.card;
const DOT_RADIUS: Record<PeriodLength, number> = { 7: 6, 30: 3.5, 90: 2.25 };

/** A dot for each logged day. A tap or a drag chooses one. */
export function TrendChart({ period, chosen, onChoose }: Props) {
    const { days, length } = period;
    const { haptics } = useServices();
    // Worked out rather than measured, so that a preloaded tab can draw the chart.
    const width =
        Math.min(useWindowDimensions().width, sizes.column) - 2 * MARGIN;
    const scale = plotScale(width);
    const last = length - 1;
    const xOf = (index: number) => scale.x(index / last);
    const trend = useMemo(() => trendOf(days), [days]);
    const { line, bridges } = trendPaths(trend, ({ index, level }) => ({
        x: xOf(index),
        y: scale.y(level),
    }));
    const position = chosen ? days.indexOf(chosen) : last;
    const spoken = days[position];
    // Setting gestures up is slow the first time, so the chart is shown first.
    const takesTouches = useDeferredValue(true, false);

    function choose(index: number) {
        const day = days[index];
        if (!day || day === chosen) return;
        haptics.tick();
        onChoose(day.date);
    }

    /** A drag follows the days in order; a tap goes to the nearest dot. */
    function chooseNearest(x: number, y?: number) {
        const distances = days.map(({ average }, index) =>
            average === null
                ? Infinity
                : Math.hypot(
                      xOf(index) - x,
                      y === undefined
                          ? 0
                          : (scale.y(average) - y) * (length / 180)
                  )
        );
        choose(distances.indexOf(Math.min(...distances)));
    }

    return (
        <View
            {...adjustable({
                label: `Mood over the last ${length} days`,
                value: position,
                valueText: spoken
                    ? `${formatDate(spoken.date, "long")}: ${describeMood(spoken.average)}`
                    : "",
                min: 0,
                max: last,
                onChange: choose,
            })}
        >
            <MoodPlot width={width} ticks={ticksOf(period)}>
                {chosen && (
                    <Line
                        x1={xOf(position)}
                        x2={xOf(position)}
                        y2={PLOT_HEIGHT - spacing.xs}
                        stroke={colors.notChosen}
                    />
                )}
                <Path
                    d={bridges}
                    fill="none"
                    stroke={colors.textSoft}
                    strokeWidth={1.5}
                    strokeDasharray={[0.5, 4]}
                    strokeLinecap="round"
                />
                <Path
                    d={line}
                    fill="none"
                    stroke={colors.text}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                />
                {days.map(
                    (day, index) =>
                        day.average !== null && (
                            <Circle
                                key={day.date}
                                cx={xOf(index)}
                                cy={scale.y(day.average)}
                                r={day === chosen ? 8 : DOT_RADIUS[length]}
                                fill={moodColors[moodNearest(day.average)]}
                                stroke={colors.text}
                                strokeWidth={day === chosen ? 2.5 : 0}
                            />
                        )
                )}
            </MoodPlot>
            {takesTouches && <TouchArea onPoint={chooseNearest} />}
        </View>
    );
}

/** Covers the chart. It reports where a tap lands, and only how far across a drag is. */
function TouchArea({ onPoint }: { onPoint: (x: number, y?: number) => void }) {
    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onUpdate(({ x }) => onPoint(x));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .onEnd(({ x, y }) => onPoint(x, y));

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
            <View style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}

function ticksOf({ days, length }: PeriodSummary) {
    const last = length - 1;
    const isWeek = length === 7;
    const marked = [0, Math.floor(last / 2), last];
    return days.flatMap(({ date }, index) =>
        isWeek || marked.includes(index)
            ? {
                  share: index / last,
                  label: formatDate(date, isWeek ? "weekdayShort" : "short"),
              }
            : []
    );
}
