import { StyleSheet, View } from "react-native";
import { monthsOfYear } from "@/domain/dates/calendar";
import { type DatePart, partOf, withPart } from "@/domain/dates/dateParts";
import { formatDate } from "@/domain/dates/format";
import { type LocalDate, monthOf } from "@/domain/dates/localDate";
import { useToday } from "@/hooks/contexts";
import { Wheel } from "./Wheel";

type Props = {
    label: string;
    value: LocalDate;
    onChange: (date: LocalDate) => void;
};

const YEARS_BACK = 25;

const numbers = (first: number, last: number) =>
    Array.from({ length: last - first + 1 }, (_, step) => String(first + step));

/** For a date that may be years back, too far to page a calendar. */
export function DateWheels({ label, value, onChange }: Props) {
    const thisYear = partOf(useToday(), "year");
    const firstYear = thisYear - YEARS_BACK;

    const wheel = (
        name: string,
        part: DatePart,
        first: number,
        options: string[]
    ) => (
        <Wheel
            label={`${label} ${name}`}
            options={options}
            index={partOf(value, part) - first}
            onChange={index => onChange(withPart(value, part, first + index))}
            reach={1}
        />
    );

    return (
        <View style={styles.wheels}>
            {wheel(
                "day",
                "date",
                1,
                numbers(1, partOf(monthOf(value).to, "date"))
            )}
            {wheel(
                "month",
                "month",
                0,
                monthsOfYear(value).map(month =>
                    formatDate(month, "monthShort")
                )
            )}
            {wheel("year", "year", firstYear, numbers(firstYear, thisYear))}
        </View>
    );
}

const styles = StyleSheet.create({
    wheels: { flexDirection: "row" },
});
