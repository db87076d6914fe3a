import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { DayMark } from "@/components/common/calendar/DayMark";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import type { DayAverage } from "@/domain/insights/chartPoints";
import { describeMood } from "@/domain/mood/formatMood";
import { moodShown } from "@/domain/mood/moodScale";
import { useToday } from "@/hooks/contexts";

type Props = DayAverage & {
    /** For a week or a month that starts on `date`. */
    name?: string;
    /** Follows the mood. */
    note?: string;
};

/** A day and its mood. It opens that day in History. */
export function DayLink({ date, average, name, note }: Props) {
    const navigation = useNavigation();
    const today = useToday();
    const day = name ?? formatDay(date, today);
    const detail = [describeMood(average), note].filter(Boolean).join(" · ");
    return (
        <Touchable
            label={`Open ${day}: ${detail}`}
            onPress={() => navigation.navigate("History", { date })}
            style={styles.link}
        >
            <DayMark
                mood={average === null ? undefined : moodShown(average)}
                isToday={date === today}
                size={36}
            />
            <View style={styles.words}>
                <Text variant="strong" maxScale={1.4}>
                    {keepDatesWhole(day)}
                </Text>
                <Text variant="small" soft>
                    {detail}
                </Text>
            </View>
            <Icon name="chevron-right" color={colors.textSoft} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
    },
    words: { flex: 1 },
});
