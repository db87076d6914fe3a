import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { formatDate } from "@/domain/dates/format";
import { addMonths, type LocalDate, monthOf } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";
import { useRoomForWeek } from "@/hooks/layout/useRoomForWeek";
import { Calendar } from "./Calendar";

type Props = { value: LocalDate; onChange: (date: LocalDate) => void };

/** Chooses today or an earlier day, a month at a time. */
export function DatePicker({ value, onChange }: Props) {
    const today = useToday();
    const room = useRoomForWeek();
    const [month, setMonth] = useState(() => monthOf(value));
    const turn = (months: number) =>
        setMonth(monthOf(addMonths(month.from, months)));

    return (
        <Card style={[styles.card, room]}>
            <View style={styles.header}>
                <IconButton
                    repeats
                    icon="chevron-left"
                    label="Previous month"
                    onPress={() => turn(-1)}
                />
                <Text
                    variant="strong"
                    center
                    maxScale={1.4}
                    style={styles.month}
                >
                    {formatDate(month.from, "monthYear")}
                </Text>
                <IconButton
                    repeats
                    icon="chevron-right"
                    label="Next month"
                    disabled={month.to >= today}
                    onPress={() => turn(1)}
                />
            </View>
            <Calendar
                steady
                range={month}
                selected={value}
                onSelect={onChange}
                faceSize={22}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: spacing.sm, paddingTop: spacing.xs },
    header: { flexDirection: "row", alignItems: "center" },
    month: { flex: 1 },
});
