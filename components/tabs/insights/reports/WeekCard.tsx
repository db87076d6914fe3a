import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import type { WeekSummary } from "@/actions/reports/listWeeks";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { Text } from "@/components/common/text/Text";
import { moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatWeek } from "@/domain/dates/format";
import { weekOf } from "@/domain/dates/localDate";
import { formatMood } from "@/domain/mood/formatMood";
import { moodShown } from "@/domain/mood/moodScale";
import { useToday } from "@/hooks/contexts";
import { WeekFaces } from "./WeekFaces";

type Props = { week: WeekSummary };

export function WeekCard({ week: { report, days, story } }: Props) {
    const navigation = useNavigation();
    const { weekStart, avgMood } = report;
    const dates = formatWeek(weekOf(weekStart), useToday());
    const average = `Average ${formatMood(avgMood)}`;
    return (
        <Card
            label={`${dates}, ${story.title}, ${average}`}
            onPress={() => navigation.navigate("WeeklyReport", { weekStart })}
            style={styles.card}
        >
            <View>
                <View style={styles.top}>
                    <Text variant="small" soft>
                        {dates}
                    </Text>
                    <Pill
                        label={average}
                        color={moodColors[moodShown(avgMood)]}
                    />
                </View>
                <Text variant="voice">{story.title}</Text>
            </View>
            <WeekFaces weekStart={weekStart} days={days} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.gap },
    top: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
        marginBottom: spacing.xs,
    },
});
