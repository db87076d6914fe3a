import type { LocalDate } from "@/domain/dates/localDate";
import type { DiaryRow } from "@/domain/import/diary";
import { fold } from "@/domain/import/text";
import { readDate, splitDateAndTime } from "./dates";
import { readTime } from "./times";
import { isNoValue, partOfDayNamed } from "./words";

export type When = Pick<
    DiaryRow,
    "date" | "writtenDate" | "localTime" | "unreadTime" | "partOfDay"
>;

/** A spreadsheet may put a date before a time. A word there may be a "pm". */
function timeAfterDate(text: string) {
    const [date, time] = splitDateAndTime(text);
    return /\d/.test(date) ? readTime(time) : null;
}

/** Reads a date, which may end in a time, and a time that stands by itself. */
export function readWhen(
    dateCell: string,
    timeCell: string,
    today: LocalDate
): When {
    const [writtenDate, timeInDate] = splitDateAndTime(fold(dateCell));
    const time = isNoValue(timeCell) ? "" : fold(timeCell);
    const localTime =
        readTime(time) ?? timeAfterDate(time) ?? readTime(timeInDate);
    const unreadTime = localTime ? "" : time ? timeCell : timeInDate;
    return {
        date: readDate(writtenDate, today),
        writtenDate,
        localTime,
        unreadTime,
        partOfDay: (unreadTime && partOfDayNamed(unreadTime)) || 0,
    };
}
