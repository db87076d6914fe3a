import { StyleSheet, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { MOODS } from "@/domain/entities/moodEntry";
import {
    averageOn,
    describeAverages,
} from "@/domain/experiments/resultWording";
import { swarm } from "@/domain/experiments/swarm";
import type { Pair } from "@/domain/experiments/verdict";
import { formatMood } from "@/domain/mood/formatMood";
import { useWidth } from "@/hooks/layout/useWidth";

type Props = { pairs: Pair[]; habitDays: string };

const HEIGHT = 56;
const WORST_FIRST = [...MOODS].reverse();

/** Each day that counted, as a dot over the faces. A line marks each average. */
export function DaysDrawn({ pairs, habitDays }: Props) {
    const { width, onLayout } = useWidth();
    const column = width / MOODS.length;
    const step = Math.min(11, column / 5.5);
    const xOf = (mood: number) => (mood - 0.5) * column;
    const sides = [
        { side: "habit", title: habitDays, color: colors.mint },
        { side: "usual", title: "The other days", color: colors.sky },
    ] as const;

    return (
        <Card>
            <View
                accessible
                role="img"
                aria-label={`${habitDays} beside the other days, ${pairs.length} of each. ${describeAverages(pairs)}.`}
                onLayout={onLayout}
            >
                {sides.map(({ side, title, color }) => (
                    <View key={side}>
                        <View style={styles.heading}>
                            <Text variant="smallMedium" style={styles.title}>
                                {title}
                            </Text>
                            <Text variant="small" soft>
                                Average {formatMood(averageOn(pairs, side))}
                            </Text>
                        </View>
                        <Svg width={width} height={HEIGHT} style={styles.dots}>
                            {swarm(
                                pairs.map(pair => xOf(pair[side])),
                                step
                            ).map(({ x, y }, index) => (
                                <Circle
                                    key={index}
                                    cx={x}
                                    cy={HEIGHT / 2 + y}
                                    r={0.44 * step}
                                    fill={tint(color, 0.8)}
                                />
                            ))}
                            <Rect
                                x={xOf(averageOn(pairs, side)) - 1.5}
                                width={3}
                                height={HEIGHT}
                                rx={1.5}
                                fill={colors.text}
                            />
                        </Svg>
                    </View>
                ))}
                <View style={styles.faces}>
                    {WORST_FIRST.map(mood => (
                        <MoodFace key={mood} mood={mood} size={30} />
                    ))}
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    dots: { marginVertical: spacing.xs },
    faces: { flexDirection: "row", justifyContent: "space-around" },
});
