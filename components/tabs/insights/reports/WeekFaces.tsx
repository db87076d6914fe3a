import { StyleSheet, View } from "react-native";
import { DayMark } from "@/components/common/calendar/DayMark";
import { Text } from "@/components/common/text/Text";
import { weekdayInitial } from "@/domain/dates/format";
import { eachDay, type LocalDate, weekOf } from "@/domain/dates/localDate";
import { type DayMood, moodsByDate } from "@/domain/mood/moodScale";
import { useToday } from "@/hooks/contexts";

type Props = { weekStart: LocalDate; days: readonly DayMood[] };

/**
 * The faces from Monday to Sunday. A screen reader skips them, and reads the card
 * around them.
 */
export function WeekFaces({ weekStart, days }: Props) {
    const today = useToday();
    const moods = moodsByDate(days);
    return (
        <View style={styles.week} aria-hidden>
            {eachDay(weekOf(weekStart)).map(date => (
                <View key={date} style={styles.day}>
                    <DayMark
                        mood={moods.get(date)}
                        isToday={date === today}
                        size={30}
                    />
                    <Text variant="caption" soft maxScale={1.4}>
                        {weekdayInitial(date)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: "row", justifyContent: "space-between" },
    day: { alignItems: "center" },
});
