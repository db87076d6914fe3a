import { calendarDate } from "@/domain/dates/calendar";
import {
    addDays,
    type LocalDate,
    toClockTime,
    toLocalDate,
} from "@/domain/dates/localDate";
import {
    type DateReadings,
    hasDate,
    inEveryOrder,
    NO_DATE,
} from "@/domain/import/diary";
import { fold } from "@/domain/import/text";
import { monthNamed } from "./calendarNames";

/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_EPOCH = "1899-12-30";
const SERIAL = /^([2-6]\d{4})([.,]\d+)?$/;
/** Seconds since 1970, with or without their thousandths. */
const UNIX_TIME = /^(1\d{9})(?:\d{3}|\.\d+)?$/;
const TIME_AT_END =
    /(?:t| )((?:[上下]午|午[前後]|오[전후])? ?\d{1,2}(?::\d\d| ?[ap]\.? ?m\b).*|(?<=\d{4},? )\d{1,2}\.\d\d.*)$/;

/** Splits folded text such as "2024-03-04 21:15". The time may be empty. */
export function splitDateAndTime(text: string): [date: string, time: string] {
    const [, seconds] = UNIX_TIME.exec(text) ?? [];
    if (seconds) {
        const instant = new Date(Number(seconds) * 1000);
        return [toLocalDate(instant), toClockTime(instant)];
    }
    const [, day, fraction = ""] = SERIAL.exec(text) ?? [];
    if (day)
        return [
            day,
            /[1-9]/.test(fraction) ? `0${fraction.padEnd(4, "0")}` : "",
        ];
    const time = TIME_AT_END.exec(text);
    return [text.slice(0, time?.index), time?.[1] ?? ""];
}

/** The last month named, since a weekday before it can look like one. */
export function monthIn(text: string): number | undefined {
    const words = text.match(/[^\d\s.,/'-]+/g) ?? [];
    return words.flatMap(word => monthNamed(word) ?? []).at(-1);
}

/** Two digits mean a year of this century that has begun. */
function yearFrom(digits: string, today: LocalDate): number {
    if (digits.length === 4) return Number(digits);
    const year = `20${digits}`;
    return digits.length === 2 && year <= today ? Number(year) : NaN;
}

/** Every day that a folded date could mean. */
export function readDate(text: string, today: LocalDate): DateReadings {
    if (SERIAL.test(text))
        return inEveryOrder(addDays(SERIAL_EPOCH, Number(text)));

    const on = (year: string, month: string | number, day: string) =>
        calendarDate(yearFrom(year, today), Number(month), Number(day));
    const [first, second, third, extra] =
        /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
        text.match(/\d+/g) ??
        [];
    if (!first || !second || extra) return NO_DATE;
    const startsWithYear = first.length === 4;

    if (!third) {
        const month = monthIn(text);
        if (!month) return NO_DATE;
        return inEveryOrder(
            startsWithYear ? on(first, month, second) : on(second, month, first)
        );
    }
    if (startsWithYear) return inEveryOrder(on(first, second, third));
    return {
        "day-first": on(third, second, first),
        "month-first": on(third, first, second),
        "year-first": on(first, second, third),
    };
}

const LONGEST_DATE = 60;
/** A whole year, three numbers with the same mark between them, or a month's name. */
const DATE_SHAPE = /\d{4}|\d([./-]) ?\d\d?\1 ?\d|\p{L}{3}/u;
const SEVERAL_CELLS = /[;|\t]|,(?! |\d{4})/;

/** Stricter than `readDate`, for a cell that could hold anything, such as "7.5/10". */
export function looksLikeDate(cell: string, today: LocalDate): boolean {
    if (cell.length > LONGEST_DATE || SEVERAL_CELLS.test(cell)) return false;
    const [date] = splitDateAndTime(fold(cell));
    return DATE_SHAPE.test(date) && hasDate(readDate(date, today));
}
