import type { LocalDate } from "@/domain/dates/localDate";
import { hasDate } from "@/domain/import/diary";
import { fold } from "@/domain/import/text";
import { type Cells, type Columns, formatOf } from "./columns";
import {
    readDate,
    settleByWords,
    splitDateAndTime,
    tookDaysForYears,
    withDayFromYear,
    withYear,
} from "./dates";
import { readTime } from "./times";

/** A spreadsheet may put a date before a time. A word there may be a "pm". */
function timeAfterDate(text: string) {
    const [date, time] = splitDateAndTime(text);
    return /\d/.test(date) ? readTime(time) : null;
}

/** Reads a row's date and time from whichever columns the table has them in. */
export function whenReader(
    columns: Columns,
    rows: readonly Cells[],
    today: LocalDate
) {
    const isDaylio = formatOf(columns) === "daylio-csv";
    const hasDaysAsYears =
        isDaylio &&
        "year" in columns &&
        tookDaysForYears(rows.map(cell => cell("date")));

    function wholeDate(date: string, cell: Cells): string {
        const [year] = /^\d{4}/.exec(cell("year")) ?? [];
        if (!year) return date;
        if (hasDaysAsYears) return withYear(withDayFromYear(date, year), year);
        if (!isDaylio && hasDate(readDate(date, today))) return date;
        return cell("month") && /^\d\d?$/.test(date)
            ? fold(`${year} ${cell("month")} ${date}`)
            : withYear(date, year);
    }

    return (cell: Cells) => {
        const [date, timeInDate] = splitDateAndTime(fold(cell("date")));
        const text = wholeDate(date, cell);
        const readings = settleByWords(
            readDate(text, today),
            cell("dateInWords")
        );
        const time = columns.time === columns.date ? "" : fold(cell("time"));
        const localTime =
            readTime(time) ?? timeAfterDate(time) ?? readTime(timeInDate);
        const isTimeUnread = !localTime && (time || timeInDate) !== "";
        return { text, readings, localTime, isTimeUnread };
    };
}
