import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { DayMark } from "@/components/common/calendar/DayMark";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { formatDate } from "@/domain/dates/format";
import { eachDay, lastDays, type LocalDate } from "@/domain/dates/localDate";
import { type DayMood, moodsByDate } from "@/domain/mood/moodScale";
import { milestoneAfter, MILESTONES } from "@/domain/streak/milestones";
import type { Streak } from "@/domain/streak/streak";
import { formatCount } from "@/domain/text/wording";
import { useTextStyle } from "@/hooks/layout/useTextStyle";

export type StreakProps = { streak: Streak; days: DayMood[]; today: LocalDate };

const DAYS_SHOWN = 7;
const LARGEST_FACE = 20;
const SIDE_PADDING = 14;
/** The title's width for each of its letters, in multiples of its font size. */
const LETTER_WIDTH = 0.58;

function standing({ best, length }: Streak): string {
    const nextLily = milestoneAfter(best);
    if (nextLily === MILESTONES[0] && best === length)
        return `First lily at ${nextLily} days`;
    if (best === length)
        return nextLily ? `Next lily at ${nextLily} days` : "Your longest yet";
    return `Best ${formatCount(best)}${nextLily ? ` · lily at ${nextLily}` : ""}`;
}

/** The title and the faces are fitted to `width` without measuring, so Home lays out once. */
export function StreakCard({
    streak,
    days,
    today,
    width,
}: StreakProps & { width: number }) {
    const navigation = useNavigation();
    const moods = moodsByDate(days);
    const week = eachDay(lastDays(DAYS_SHOWN, today));
    const title = `${formatCount(streak.length)}-day streak`;
    const spokenDays = week.map(
        date =>
            `${formatDate(date, "weekday")} ${moods.get(date) ?? "no check-in"}`
    );
    const room = width - 2 * SIDE_PADDING;
    const fontSize = Math.min(
        useTextStyle("heading").fontSize,
        room / (title.length * LETTER_WIDTH)
    );

    return (
        <Card
            label={`${title}. ${standing(streak)}. ${spokenDays.join(", ")}`}
            onPress={() => navigation.navigate("History")}
            style={[styles.card, { width }]}
        >
            <View style={styles.words}>
                <Text
                    variant="heading"
                    color={colors.moon}
                    style={{ fontSize }}
                >
                    {title}
                </Text>
                <Text variant="caption" soft>
                    {standing(streak)}
                </Text>
            </View>
            <View style={styles.days}>
                {week.map(date => (
                    <DayMark
                        key={date}
                        mood={moods.get(date)}
                        isToday={date === today}
                        size={Math.min(LARGEST_FACE, room / DAYS_SHOWN - 1)}
                    />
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
        gap: spacing.xs,
        paddingVertical: 10,
        paddingHorizontal: SIDE_PADDING,
    },
    words: { flexGrow: 1, flexShrink: 1 },
    days: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
});
