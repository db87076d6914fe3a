import dayjs from "dayjs";
import { minutesAheadOfUtc } from "./timeZone";

/**
 * A calendar day, `yyyy-mm-dd`. It is read off the clock once, when a record
 * is made. After that no time zone plays a part, and dates compare as text.
 */
export type LocalDate = string;

/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

/** Both ends are included. */
export type DateRange = { from: LocalDate; to: LocalDate };

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MONDAY = 1;

export const DATE_FORMAT = "YYYY-MM-DD";

const offsetAt = (time: number) =>
    minutesAheadOfUtc(new Date(time)) * MS_PER_MINUTE;

/** What the phone's clock shows at this instant, laid out like an ISO date. */
function readClockAt(instant: Date): string {
    const time = instant.getTime();
    return new Date(time + offsetAt(time)).toISOString();
}

export function toLocalDate(instant: Date): LocalDate {
    return readClockAt(instant).slice(0, 10);
}

export function toClockTime(instant: Date): ClockTime {
    return readClockAt(instant).slice(11, 16);
}

export function momentOf(instant: Date) {
    return { localDate: toLocalDate(instant), localTime: toClockTime(instant) };
}

/**
 * The day and time that a record was stored with. Release 1.0 stored only the
 * instant for some, which is then read in the phone's present time zone.
 */
export function storedMoment(
    instant: string,
    localDate: LocalDate | null,
    localTime: ClockTime | null
) {
    return localDate && localTime
        ? { localDate, localTime }
        : momentOf(new Date(instant));
}

export function clockTimeOf(hour: number, minute: number): ClockTime {
    return [hour, minute].map(part => String(part).padStart(2, "0")).join(":");
}

export function partsOfTime(time: ClockTime) {
    return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** The moment at which the phone's clock shows this date and time. */
export function toInstant(date: LocalDate, time: ClockTime = "00:00"): Date {
    const asIfUtc = Date.parse(`${date}T${time}Z`);
    // Around a clock change two offsets are possible. The earlier one holds
    // for a time that is repeated, where both fit, or skipped, where neither does.
    const earlier = offsetAt(asIfUtc - MS_PER_DAY);
    const later = offsetAt(asIfUtc + MS_PER_DAY);
    const fitting = [earlier, later].find(
        offset => offsetAt(asIfUtc - offset) === offset
    );
    return new Date(asIfUtc - (fitting ?? earlier));
}

/** Days since 1 January 1970. */
export function dayNumber(date: LocalDate): number {
    return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(day: number): LocalDate {
    return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, days: number): LocalDate {
    return fromDayNumber(dayNumber(date) + days);
}

/** Ends on the month's last day when the month is too short. */
export function addMonths(date: LocalDate, months: number): LocalDate {
    return dayjs(date).add(months, "month").format(DATE_FORMAT);
}

/** Positive when `to` is later. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
    return dayNumber(to) - dayNumber(from);
}

/** How many days a range holds. */
export function dayCountOf({ from, to }: DateRange): number {
    return daysBetween(from, to) + 1;
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(date: LocalDate): number {
    return new Date(date).getUTCDay();
}

/** Takes a day number, and gives 0 for Thursday to 6 for Wednesday. */
export function placeInWeek(day: number): number {
    return ((day % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Takes a day number. Day 0 was a Thursday, so days 2 and 3 were a weekend. */
export function isWeekend(day: number): boolean {
    return placeInWeek(day - 2) < 2;
}

/** Quotas and reports run Monday to Sunday; only calendars pass another day. */
export function weekOf(date: LocalDate, firstWeekday = MONDAY): DateRange {
    const from = addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
    return { from, to: addDays(from, 6) };
}

export function monthOf(date: LocalDate): DateRange {
    const from = `${date.slice(0, 7)}-01`;
    // No month is longer than 31 days, so this day is in the next one.
    const next = `${addDays(from, 31).slice(0, 7)}-01`;
    return { from, to: addDays(next, -1) };
}

/** "2027". */
export const yearIn = (date: LocalDate) => date.slice(0, 4);

export function yearOf(date: LocalDate): DateRange {
    const year = yearIn(date);
    return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** The `count` days that end on `to`. */
export function lastDays(count: number, to: LocalDate): DateRange {
    return { from: addDays(to, 1 - count), to };
}

export function eachDay({ from, to }: DateRange): LocalDate[] {
    const first = dayNumber(from);
    return Array.from({ length: dayNumber(to) - first + 1 }, (_, offset) =>
        fromDayNumber(first + offset)
    );
}

export function isWithin(date: LocalDate, { from, to }: DateRange): boolean {
    return from <= date && date <= to;
}
