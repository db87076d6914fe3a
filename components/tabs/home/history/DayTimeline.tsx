import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { DAY_SOURCES, readDay } from "@/database/repositories/dayRecords";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { keyOf } from "@/domain/history/dayRecord";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";
import { RecordRow } from "./RecordRow";

type Props = { date: LocalDate };

/** Everything from one day, in the order in which it happened. */
export function DayTimeline({ date: chosen }: Props) {
    const navigation = useNavigation();
    const today = useToday();
    const day = useRecords({
        key: ["day", chosen],
        from: DAY_SOURCES,
        read: db => readDay(db, chosen),
        // A CBT session opened from here writes at every keystroke.
        enabled: useIsFocused(),
        // The last day stays until the next is read, so that the page does not jump.
        keepPrevious: true,
    });
    const date = day.data?.date ?? chosen;
    const name = formatDay(date, today);
    const noCheckIn =
        date === today
            ? "No check-in yet today."
            : "No check-in on this day. You can still add one.";

    return (
        <View style={styles.day}>
            <View style={styles.header}>
                <Text
                    variant="heading"
                    role="heading"
                    maxScale={1.4}
                    style={styles.words}
                >
                    {keepDatesWhole(name)}
                </Text>
                {date <= today && (
                    <TextButton
                        icon="plus"
                        label="Add"
                        spokenLabel={`Add a check-in for ${name}`}
                        onPress={() => navigation.navigate("CheckIn", { date })}
                    />
                )}
            </View>
            <Loaded query={day}>
                {({ values, rows }) => (
                    <>
                        {values.length > 0 && (
                            <View style={styles.values}>
                                {values.map((value, index) => (
                                    <Pill
                                        key={index}
                                        label={value}
                                        color={colors.sky}
                                    />
                                ))}
                            </View>
                        )}
                        {rows.map(row => (
                            <RecordRow key={keyOf(row)} row={row} />
                        ))}
                        {!rows.some(row => row.kind === "checkIn") && (
                            <Card style={styles.quiet}>
                                <Frog pose="calm" size={44} />
                                <Text soft style={styles.words}>
                                    {noCheckIn}
                                </Text>
                            </Card>
                        )}
                    </>
                )}
            </Loaded>
        </View>
    );
}

const styles = StyleSheet.create({
    day: { gap: 10 },
    header: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        marginVertical: -spacing.xs,
    },
    words: { flex: 1 },
    values: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginBottom: 2 },
    quiet: { flexDirection: "row", alignItems: "center", gap: spacing.card },
});
