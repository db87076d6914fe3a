import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Wheel } from "@/components/common/picker/Wheel";
import { monthsOfYear } from "@/domain/dates/calendar";
import { partOf } from "@/domain/dates/dateParts";
import { formatDate } from "@/domain/dates/format";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import { stepBy } from "@/domain/history/period";
import { useToday } from "@/hooks/contexts";

type Props = {
    initial: LocalDate;
    bounds: DateRange;
    onJump: (date: LocalDate) => void;
    onClose: () => void;
};

export function JumpSheet({ initial, bounds, onJump, onClose }: Props) {
    const today = useToday();
    const [month, setMonth] = useState(partOf(initial, "month"));
    const [year, setYear] = useState(partOf(initial, "year"));

    const lastYear = partOf(bounds.to, "year");
    const firstYear = Math.min(
        partOf(bounds.from, "year"),
        partOf(initial, "year"),
        lastYear - 1
    );
    const years = Array.from(
        { length: lastYear - firstYear + 1 },
        (_, offset) => String(firstYear + offset)
    );
    const monthsAway =
        12 * (year - partOf(initial, "year")) +
        month -
        partOf(initial, "month");
    const target = stepBy("month", initial, monthsAway, bounds.to);

    function jumpTo(date: LocalDate) {
        onJump(date);
        onClose();
    }

    return (
        <Sheet title="Jump to" onClose={onClose}>
            <View style={styles.wheels}>
                <Wheel
                    label="Month"
                    options={monthsOfYear(initial).map(first =>
                        formatDate(first, "month")
                    )}
                    index={month}
                    onChange={setMonth}
                />
                <Wheel
                    label="Year"
                    options={years}
                    index={year - firstYear}
                    onChange={offset => setYear(firstYear + offset)}
                />
            </View>
            <Button
                label={`Show ${formatDate(target, "monthYear")}`}
                onPress={() => jumpTo(target)}
            />
            <Button
                label="Back to today"
                tone="quiet"
                small
                onPress={() => jumpTo(today)}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    wheels: { flexDirection: "row" },
});
