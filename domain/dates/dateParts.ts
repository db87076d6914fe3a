import dayjs from "dayjs";
import { DATE_FORMAT, type LocalDate } from "./localDate";

/** `month` counts from 0, and `date`, the day of the month, from 1. */
export type DatePart = "year" | "month" | "date";

export function partOf(day: LocalDate, part: DatePart): number {
    return dayjs(day).get(part);
}

/** Ends on the month's last day when the month is too short. */
export function withPart(
    day: LocalDate,
    part: DatePart,
    value: number
): LocalDate {
    return dayjs(day).set(part, value).format(DATE_FORMAT);
}
