import { View } from "react-native";
import { Path } from "react-native-svg";
import { MoodPlot } from "@/components/common/charts/MoodPlot";
import { plotScale } from "@/components/common/charts/plotScale";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { colors, moodColors } from "@/constants/colors";
import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import { moodShown } from "@/domain/mood/moodScale";
import type { Finding } from "@/domain/patterns/finding";
import type { PairedDay } from "@/domain/patterns/report/evidence";
import { scatterOf } from "@/domain/patterns/report/scatter";
import type { NumberSubject } from "@/domain/patterns/report/subject";
import { countOf } from "@/domain/text/wording";
import { useWidth } from "@/hooks/layout/useWidth";

type Props = {
    subject: NumberSubject;
    finding: Finding;
    /** At least one. */ days: PairedDay[];
};

export function ScatterCard({ subject, finding, days }: Props) {
    const { width, onLayout } = useWidth();
    const { x, y } = plotScale(width);
    const { dots, ticks, line, sentence } = scatterOf(subject, finding, days);
    // One path for each mood draws hundreds of dots far faster than circles do.
    const dotsOf = (mood: Mood) =>
        dots
            .filter(each => moodShown(each.mood) === mood)
            .map(each => `M${x(each.share)} ${y(each.mood)}h0.1`)
            .join("");

    return (
        <TitledCard title={`Mood and ${subject.phrase}`} sentence={sentence}>
            <View
                accessible
                role="img"
                aria-label={`Scatter plot of ${countOf(dots.length, "day")}`}
                onLayout={onLayout}
            >
                <MoodPlot width={width} ticks={ticks}>
                    {MOODS.map(mood => (
                        <Path
                            key={mood}
                            d={dotsOf(mood)}
                            stroke={moodColors[mood]}
                            strokeWidth={dots.length > 150 ? 3.5 : 6}
                            strokeLinecap="round"
                            strokeOpacity={0.85}
                        />
                    ))}
                    {line && (
                        <Path
                            d={`M${line.map(end => `${x(end.share)} ${y(end.mood)}`).join("L")}`}
                            stroke={colors.text}
                            strokeWidth={2.5}
                            strokeLinecap="round"
                        />
                    )}
                </MoodPlot>
            </View>
        </TitledCard>
    );
}
