import dayjs from "dayjs";
import { keepWhole } from "@/domain/text/spacing";
import {
    type ClockTime,
    type DateRange,
    daysBetween,
    type LocalDate,
    partsOfTime,
} from "./localDate";

const DATE_STYLES = {
    /** Thursday 21 January 2027 */
    full: "dddd D MMMM YYYY",
    /** Thursday 21 January */
    long: "dddd D MMMM",
    /** 21 January 2027 */
    dayMonthYear: "D MMMM YYYY",
    /** 21 January */
    dayMonth: "D MMMM",
    /** 21 Jan 2027 */
    medium: "D MMM YYYY",
    /** 21 Jan */
    short: "D MMM",
    day: "D",
    weekday: "dddd",
    weekdayShort: "ddd",
    month: "MMMM",
    monthShort: "MMM",
    monthYear: "MMMM YYYY",
    monthYearShort: "MMM YYYY",
    year: "YYYY",
} as const;

export function formatDate(
    date: LocalDate,
    style: keyof typeof DATE_STYLES
): string {
    return dayjs(date).format(DATE_STYLES[style]);
}

const DATE_OR_TIME = /\b\d\d? ([A-Z][a-z]{2}( \d{4})?|[ap]m\b)/g;

/** Lets no line end inside "21 January", "21 Jan 2027" or "8:10 am". Only for the app's own words. */
export function keepDatesWhole(words: string): string {
    return words.replace(DATE_OR_TIME, keepWhole);
}

export function weekdayInitial(date: LocalDate): string {
    return formatDate(date, "weekday").charAt(0);
}

const inSameYear = (a: LocalDate, b: LocalDate) => a.startsWith(b.slice(0, 4));

/** "Thursday 21 January", with the year when it is not this one. */
export function formatDay(date: LocalDate, today: LocalDate): string {
    return formatDate(date, inSameYear(date, today) ? "long" : "full");
}

/** "Today", "Yesterday", "Monday", "3 Jan" or "3 Jan 2025". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
    const daysAgo = daysBetween(date, today);
    if (daysAgo === 0) return "Today";
    if (daysAgo === 1) return "Yesterday";
    if (daysAgo > 1 && daysAgo < 7) return formatDate(date, "weekday");
    return formatDate(date, inSameYear(date, today) ? "short" : "medium");
}

/** "11–17 Jan" or "28 Dec – 3 Jan", with the year when it is not this one. */
export function formatWeek({ from, to }: DateRange, today: LocalDate): string {
    const end = formatDate(to, inSameYear(to, today) ? "short" : "medium");
    return keepDatesWhole(
        from.startsWith(to.slice(0, 7))
            ? `${formatDate(from, "day")}–${end}`
            : `${formatDate(from, "short")} – ${end}`
    );
}

export function formatTime(time: ClockTime, uses24Hours: boolean): string {
    if (uses24Hours) return time;
    const { hour } = partsOfTime(time);
    return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "am" : "pm"}`;
}

export function formatSpan({ from, to }: DateRange): string {
    const days = from === to ? [from] : [from, to];
    return keepDatesWhole(
        days.map(day => formatDate(day, "medium")).join(" to ")
    );
}
