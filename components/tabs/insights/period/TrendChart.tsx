import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Circle, Line, Path } from "react-native-svg";
import { MoodPlot } from "@/components/common/charts/MoodPlot";
import {
    ALL_FACES,
    facesAround,
    PLOT_HEIGHT,
    plotScale,
} from "@/components/common/charts/plotScale";
import { adjustable } from "@/components/common/picker/adjustable";
import { DrawnLater } from "@/components/common/states/DrawnLater";
import { colors, moodColors, tint } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import {
    type ChartPoint,
    nameOfPoint,
    ticksOf,
} from "@/domain/insights/chartPoints";
import type { PeriodSummary } from "@/domain/insights/period";
import { PERIOD_NAMES } from "@/domain/insights/periodLength";
import { trendOf, type TrendPoint } from "@/domain/insights/trend";
import { describeMood } from "@/domain/mood/formatMood";
import { moodShown } from "@/domain/mood/moodScale";
import { useServices, useToday } from "@/hooks/contexts";
import { trendPaths } from "./trendPaths";

type Props = {
    period: PeriodSummary;
    chosen: ChartPoint | undefined;
    onChoose: (point: ChartPoint) => void;
};

/** The screen's gutter and the card's padding. */
const MARGIN = spacing.gutter + spacing.card;
const FLOOR = PLOT_HEIGHT - spacing.xs;

function dotRadius(points: number) {
    if (points <= 7) return 6;
    return points <= 30 ? 3.5 : 2.25;
}

/** A point that no line reaches. */
const isAlone = (
    { index }: TrendPoint,
    place: number,
    trend: readonly TrendPoint[]
) =>
    trend[place - 1]?.index !== index - 1 &&
    trend[place + 1]?.index !== index + 1;

/**
 * Days are dots around their trend. Weeks and months are one filled line, between
 * the faces that it reaches. A tap or a drag chooses a point.
 */
export function TrendChart({ period, chosen, onChoose }: Props) {
    const { chart, length } = period;
    const { points, step } = chart;
    const { haptics } = useServices();
    const today = useToday();
    const isDaily = step === "day";
    const trend = useMemo(() => trendOf(chart), [chart]);
    const faces = isDaily
        ? ALL_FACES
        : facesAround(trend.map(point => point.level));
    // Worked out rather than measured, so that a preloaded tab can draw the chart.
    const width =
        Math.min(useWindowDimensions().width, sizes.column) - 2 * MARGIN;
    const scale = plotScale(width, faces);
    const last = points.length - 1;
    const place = ({ index, level }: TrendPoint) => ({
        x: scale.x(index / last),
        y: scale.y(level),
    });
    const { line, bridges, area } = trendPaths(trend, place, FLOOR);
    const marks = trend.map(({ index, level }) => ({
        index,
        level: isDaily ? (points[index]?.average ?? level) : level,
    }));
    const position = chosen ? points.indexOf(chosen) : last;
    const spoken = points[position];

    function choose(index: number) {
        const point = points[index];
        if (!point || point === chosen) return;
        haptics.tick();
        onChoose(point);
    }

    /** A drag follows the points in order; a tap goes to the nearest dot. */
    function chooseNearest(x: number, y?: number) {
        const distances = marks
            .map(place)
            .map(mark =>
                Math.hypot(
                    mark.x - x,
                    y === undefined || !isDaily
                        ? 0
                        : (mark.y - y) * (points.length / 180)
                )
            );
        const nearest = marks[distances.indexOf(Math.min(...distances))];
        if (nearest) choose(nearest.index);
    }

    return (
        <View
            {...adjustable({
                label: `Mood over ${PERIOD_NAMES[length].during}`,
                value: position,
                valueText: spoken
                    ? `${nameOfPoint(spoken, step, today)}: ${describeMood(spoken.average)}`
                    : "",
                min: 0,
                max: last,
                onChange: choose,
            })}
        >
            <MoodPlot width={width} faces={faces} ticks={ticksOf(chart)}>
                {!isDaily && <Path d={area} fill={tint(colors.mint)} />}
                {chosen && (
                    <Line
                        x1={scale.x(position / last)}
                        x2={scale.x(position / last)}
                        y2={FLOOR}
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
                    stroke={isDaily ? colors.text : colors.mint}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                />
                {marks.map((mark, order) => {
                    const point = points[mark.index];
                    const isChosen = point === chosen;
                    if (!isDaily && !isChosen && !isAlone(mark, order, marks))
                        return null;
                    const { x, y } = place(mark);
                    return (
                        <Circle
                            key={mark.index}
                            cx={x}
                            cy={y}
                            r={isChosen ? 8 : dotRadius(points.length)}
                            fill={
                                moodColors[
                                    moodShown(point?.average ?? mark.level)
                                ]
                            }
                            stroke={colors.text}
                            strokeWidth={isChosen ? 2.5 : 0}
                        />
                    );
                })}
            </MoodPlot>
            {/* Setting gestures up is slow the first time. */}
            <DrawnLater>
                <TouchArea onPoint={chooseNearest} />
            </DrawnLater>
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
