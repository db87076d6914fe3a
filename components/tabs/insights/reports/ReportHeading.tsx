import { StyleSheet, View } from "react-native";
import type { Week } from "@/actions/reports/readWeek";
import { LivingFrog } from "@/components/common/art/LivingFrog";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { moodShown } from "@/domain/mood/moodScale";
import { describeAverage } from "@/domain/reports/reportWording";
import { useIsLargeText } from "@/hooks/contexts";

type Props = Pick<Week, "report" | "story" | "daysBefore">;

export function ReportHeading({ report, story, daysBefore }: Props) {
    const isLargeText = useIsLargeText();
    const mood = moodShown(report.avgMood);
    // After a hard week the frog is calm, instead of showing that mood.
    const pose = mood === "great" || mood === "good" ? mood : "calm";
    return (
        <View style={styles.heading}>
            <View style={styles.words}>
                <Text variant="headline" role="heading">
                    {story.title}
                </Text>
                <Text variant="small" soft>
                    {describeAverage(report, daysBefore)}
                </Text>
            </View>
            {!isLargeText && <LivingFrog pose={pose} size={68} />}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    words: { flex: 1 },
});
