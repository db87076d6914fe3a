import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Text } from "@/components/common/text/Text";
import { moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { describeCounts, type MoodMix, totalOf } from "@/domain/mood/moodMix";
import { capitalise, countOf, formatCount } from "@/domain/text/wording";

type Props = {
    /** It must count at least one. */
    mix: MoodMix;
    counts?: "check-in" | "day";
};

const SIZE = 124;
const THICKNESS = 20;
const RADIUS = (SIZE - THICKNESS) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const PARTING = 3;

/** A ring of the five moods, beside their names and counts. */
export function MoodDonut({ mix, counts = "check-in" }: Props) {
    const total = totalOf(mix);
    const felt = mix.filter(({ count }) => count > 0);
    const parting = felt.length > 1 ? PARTING : 0;
    const arcOf = (count: number) => (ROUND * count) / total;

    return (
        <View
            accessible
            role="img"
            aria-label={`${countOf(total, counts)}: ${describeCounts(mix)}`}
            style={styles.chart}
        >
            <View style={styles.donut}>
                <Svg width={SIZE} height={SIZE} style={styles.ring}>
                    {felt.map(({ mood, count }, index) => (
                        <Circle
                            key={mood}
                            cx={SIZE / 2}
                            cy={SIZE / 2}
                            r={RADIUS}
                            fill="none"
                            stroke={moodColors[mood]}
                            strokeWidth={THICKNESS}
                            strokeDasharray={[
                                0,
                                arcOf(totalOf(felt.slice(0, index))),
                                Math.max(1, arcOf(count) - parting),
                                ROUND,
                            ]}
                        />
                    ))}
                </Svg>
                <Text variant="figure" maxScale={1.2}>
                    {formatCount(total)}
                </Text>
                <Text variant="caption" soft maxScale={1.2}>
                    {total === 1 ? counts : `${counts}s`}
                </Text>
            </View>
            <View style={styles.legend}>
                {mix.map(({ mood, count }) => (
                    <View key={mood} style={styles.share}>
                        <MoodFace mood={mood} size={22} grey={count === 0} />
                        <Text variant="small" soft style={styles.name}>
                            {capitalise(mood)}
                        </Text>
                        <Text variant="smallStrong" soft={count === 0}>
                            {formatCount(count)}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-around",
        gap: spacing.sm,
    },
    donut: {
        width: SIZE,
        height: SIZE,
        alignItems: "center",
        justifyContent: "center",
    },
    // A circle's stroke starts at three o'clock.
    ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
    legend: { flexGrow: 0.5, gap: spacing.xs },
    share: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    name: { flexGrow: 1 },
});
