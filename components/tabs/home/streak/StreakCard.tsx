import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { DayMark } from "@/components/common/calendar/DayMark";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatDate, weekdayInitial } from "@/domain/dates/format";
import { eachDay, lastDays, type LocalDate } from "@/domain/dates/localDate";
import { type DayMood, moodsByDate } from "@/domain/mood/moodScale";
import { milestoneAfter } from "@/domain/streak/milestones";
import type { Streak } from "@/domain/streak/streak";
import { formatCount } from "@/domain/text/wording";

type Props = { streak: Streak; week: DayMood[]; today: LocalDate };

function standing({ best }: Streak): string {
    const nextLily = milestoneAfter(best);
    if (best === 0) return `First lily at ${nextLily} days`;
    return `Best ${formatCount(best)}${nextLily ? ` · next lily at ${nextLily}` : ""}`;
}

export function StreakCard({ streak, week, today }: Props) {
    const navigation = useNavigation();
    const moods = moodsByDate(week);
    const days = eachDay(lastDays(7, today));
    const title = `${formatCount(streak.length)}-day streak`;
    const spokenDays = days.map(
        date =>
            `${formatDate(date, "weekday")} ${moods.get(date) ?? "no check-in"}`
    );

    return (
        <Card
            label={`${title}. ${standing(streak)}. ${spokenDays.join(", ")}`}
            onPress={() => navigation.navigate("History")}
            style={styles.card}
        >
            <View style={styles.words}>
                <Text variant="heading" color={colors.moon}>
                    {title}
                </Text>
                <Text variant="caption" soft>
                    {standing(streak)}
                </Text>
            </View>
            <View style={styles.days}>
                {days.map(date => (
                    <View key={date} style={styles.day}>
                        <DayMark
                            mood={moods.get(date)}
                            isToday={date === today}
                            size={20}
                        />
                        <Text variant="caption" soft maxScale={1.4}>
                            {weekdayInitial(date)}
                        </Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.sm,
        paddingVertical: spacing.gap,
    },
    words: { flexGrow: 1, flexShrink: 1 },
    days: {
        flexGrow: 1,
        flexDirection: "row",
        justifyContent: "space-between",
        gap: 2,
    },
    day: { alignItems: "center", gap: 2 },
});
