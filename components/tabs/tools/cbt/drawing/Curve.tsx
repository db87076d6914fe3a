import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { DrawingOf } from "@/domain/cbt/content/drawing";
import { clamp } from "@/domain/statistics/clamp";
import { DOTTED } from "./Arrow";
import { Canvas, Placed, type Point, WIDTH } from "./Canvas";
import { Disc, Key, useWordsFit, Words } from "./marks";

const HEIGHT = 200;
const MARGIN = 6;
const WORDS_WIDTH = 96;
const TO_WORDS = { above: -22, below: 22 };

const pointsOf = (heights: number[]): Point[] =>
    heights.map((height, index) => ({
        x: MARGIN + (index * (WIDTH - 2 * MARGIN)) / (heights.length - 1),
        y: HEIGHT - MARGIN - (height * (HEIGHT - 2 * MARGIN)) / 100,
    }));

/** A Catmull-Rom spline, which passes through every point. */
function pathThrough(points: Point[]): string {
    return points
        .map((to, index) => {
            const from = points[index - 1];
            if (!from) return `M${to.x} ${to.y}`;
            const before = points[index - 2] ?? from;
            const after = points[index + 1] ?? to;
            const third = (to.x - from.x) / 3;
            return `C${from.x + third} ${from.y + (to.y - before.y) / 6} ${to.x - third} ${to.y - (after.y - from.y) / 6} ${to.x} ${to.y}`;
        })
        .join("");
}

/** How something rises and falls. It is a sketch, so it has no numbers. */
export function Curve(drawing: DrawingOf<"curve">) {
    const { measure, ends, line, other, marks } = drawing;
    const wordsFit = useWordsFit();
    const points = pointsOf(line);
    const path = pathThrough(points);
    const shapes = (
        <>
            <Path
                d={`${path}V${HEIGHT}H${MARGIN}z`}
                fill={tint(colors.sky, 0.1)}
            />
            {other && (
                <Path d={pathThrough(pointsOf(other.line))} {...DOTTED} />
            )}
            <Path
                d={path}
                fill="none"
                stroke={colors.sky}
                strokeWidth={3.5}
                strokeLinecap="round"
            />
        </>
    );

    return (
        <>
            <Text variant="small" soft>
                ↑ {measure}
            </Text>
            <Canvas height={HEIGHT} shapes={shapes}>
                {marks.map(mark => {
                    const { x, y } = points[mark.at] ?? { x: 0, y: 0 };
                    const edge = WORDS_WIDTH / 2;
                    return (
                        <Fragment key={mark.label}>
                            <Placed x={x} y={y}>
                                <Disc mark={mark} size={34} />
                            </Placed>
                            {wordsFit && (
                                <Placed
                                    x={clamp(x, edge - 8, WIDTH - edge + 8)}
                                    y={y + TO_WORDS[mark.words]}
                                    width={WORDS_WIDTH}
                                    by={
                                        mark.words === "above"
                                            ? "bottom"
                                            : "top"
                                    }
                                >
                                    <Words center mark={mark} />
                                </Placed>
                            )}
                        </Fragment>
                    );
                })}
            </Canvas>
            <View style={styles.row}>
                {ends.map((end, index) => (
                    <Text
                        key={end}
                        variant="caption"
                        soft
                        style={[styles.fill, index > 0 && styles.right]}
                    >
                        {end}
                    </Text>
                ))}
            </View>
            {!wordsFit && <Key marks={marks} />}
            {other && (
                <View style={styles.row}>
                    <Svg width={28} height={4}>
                        <Path d="M1 2h27" {...DOTTED} />
                    </Svg>
                    <Text variant="small" soft style={styles.fill}>
                        {other.label}
                    </Text>
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    fill: { flex: 1 },
    right: { textAlign: "right" },
});
