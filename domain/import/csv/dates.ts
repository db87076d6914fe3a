import { calendarDate } from "@/domain/dates/calendar";
import { addDays, type LocalDate } from "@/domain/dates/localDate";
import {
    DATE_ORDERS,
    type DateReadings,
    inEveryOrder,
} from "@/domain/import/diary";
import { fold } from "@/domain/import/text";
import { monthNamed } from "./monthNames";

/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_EPOCH = "1899-12-30";
const SERIAL = /^([2-6]\d{4})([.,]\d+)?$/;
const TIME_AT_END =
    /(?:t| )((?:[上下]午|午[前後]|오[전후])? ?\d{1,2}(?::\d\d| ?[ap]\.? ?m\b).*|(?<=\d{4},? )\d{1,2}\.\d\d.*)$/;

const NO_DATE = inEveryOrder(null);

/** Parts folded text such as "2024-03-04 21:15". The time may be empty. */
export function splitDateAndTime(text: string): [date: string, time: string] {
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
function monthIn(text: string): number | undefined {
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

/** A day and month, given the year from a column of its own. */
export function withYear(text: string, year: string): string {
    // A spreadsheet adds the current year to a date that had none.
    if (/\d{4}/.test(text)) return text.replace(/\b\d{4}\b/, year);
    const dayAndMonth = monthIn(text)
        ? /^\D*\d+\D*/.exec(text)
        : /^\D*\d+\D+\d+/.exec(text);
    if (!dayAndMonth) return text;
    return /[月월]/.test(text)
        ? `${year} ${text}`
        : `${dayAndMonth[0]} ${year}`;
}

const FIRST_OF_A_MONTH = /^0?1[/.-](\d\d?)[/.-](?:\d\d)?(\d\d)$/;

/**
 * Where the day comes first, a spreadsheet takes "March 14" for March 2014. All
 * that it changed is then on the first of a month, and in more than one year.
 */
export function tookDaysForYears(dates: readonly string[]): boolean {
    const years = new Set(
        dates
            .filter(date => /^[\d/.-]+$/.test(date))
            .map(date => FIRST_OF_A_MONTH.exec(date)?.[2])
    );
    return years.size > 1 && !years.has(undefined);
}

/** Undoes that: "01/03/14" in 2018 is 14 March. */
export function withDayFromYear(text: string, year: string): string {
    return text.replace(FIRST_OF_A_MONTH, `${year}-$1-$2`);
}

/** Daylio writes each day again in words, which settles 03/04/2024. */
export function settleByWords(readings: DateReadings, words: string) {
    if (new Set(Object.values(readings)).size === 1) return readings;
    const month = monthIn(fold(words));
    const day = Number(/\d+/.exec(words)?.[0]);
    const agreed = DATE_ORDERS.map(order => readings[order]).find(
        date =>
            Number(date?.slice(5, 7)) === month &&
            Number(date?.slice(8)) === day
    );
    return agreed ? inEveryOrder(agreed) : readings;
}
