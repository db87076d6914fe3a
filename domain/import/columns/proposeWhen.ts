// Finds the columns that hold a row's date and time, and those that only repeat them.
import type { LocalDate } from "@/domain/dates/localDate";
import { DATE_ORDERS } from "@/domain/import/diary";
import { cellAt, type TableRow } from "@/domain/import/table/table";
import { fold } from "@/domain/import/text";
import {
    isWeekdayName,
    monthNamed,
} from "@/domain/import/values/calendarNames";
import { looksLikeDate } from "@/domain/import/values/dates";
import { readTime } from "@/domain/import/values/times";
import { readWhen } from "@/domain/import/values/when";
import { partOfDayNamed } from "@/domain/import/values/words";
import { holdsWholeNumbers, isMostly, type Profile, shareOf } from "./profile";

const holdsMonthNames = (profile: Profile) =>
    isMostly(profile, value => monthNamed(fold(value).replace(".", "")));

const holdsYears = (profile: Profile) => holdsWholeNumbers(profile, 1900, 2099);

const holdsDaysOrMonths = (profile: Profile) =>
    holdsWholeNumbers(profile, 1, 31) || holdsMonthNames(profile);

export const holdsPieces = (profile: Profile) =>
    holdsWholeNumbers(profile, 0, 2099) || holdsMonthNames(profile);

/** "7.30" is more often a number, so it counts only under a heading that says time. */
export const holdsClockTimes = (profile: Profile) =>
    isMostly(
        profile,
        value => !/^[\d.,]+$/.test(value) && readTime(fold(value))
    );

const hasTimesInDates = (profile: Profile, today: LocalDate) =>
    isMostly(profile, value => {
        if (!looksLikeDate(value, today)) return false;
        return (readWhen(value, "", today).localTime ?? "00:00") !== "00:00";
    });

/** A year beside a month and a day, or beside a date that has no year. */
function findDatePieces(profiles: readonly Profile[]): Profile[] {
    const year = profiles.find(holdsYears);
    if (!year) return [];
    const month = profiles.find(({ heading }) => heading.is("month"));
    const day = profiles.find(
        each =>
            each.heading.is("date", "day") &&
            isMostly(each, value => /\d/.test(value))
    );
    if (day)
        return month && holdsDaysOrMonths(day)
            ? [year, month, day]
            : [year, day];
    const beside = profiles.filter(
        each =>
            Math.abs(each.index - year.index) <= 2 && holdsDaysOrMonths(each)
    );
    return beside.length < 2 ? [] : [year, ...beside.slice(0, 2)];
}

export function findDate(
    profiles: readonly Profile[],
    today: LocalDate
): Profile[] {
    // A count of steps can pass for a spreadsheet's serial number of a day.
    const doubt = (each: Profile) =>
        Number(!each.heading.mentions("date", "day", "time")) +
        Number(isMostly(each, Number));
    const byHeading = [...profiles].sort(
        (a, b) =>
            a.heading.rankAs("date") - b.heading.rankAs("date") ||
            doubt(a) - doubt(b)
    );
    const whole = byHeading.find(
        each =>
            shareOf(each, value => looksLikeDate(value, today)) >
            (each.heading.is("date") ? 0 : 0.5)
    );
    if (whole && doubt(whole) < 2) return [whole];
    const pieces = findDatePieces(profiles);
    if (pieces.length > 0) return pieces;
    const last = byHeading.find(({ heading }) => heading.is("date")) ?? whole;
    return last ? [last] : [];
}

/** A note such as "14 March 2024: saw a heron" holds a date, but says more than that. */
const hasOtherWords = (value: string) =>
    (fold(value).match(/\p{L}{3,}/gu) ?? []).some(
        word =>
            !isWeekdayName(word) &&
            !monthNamed(word) &&
            !/^(utc|gmt)$/.test(word)
    );

/** Whether a second column holds only dates, and the same days as the first. */
function hasSameDays(
    a: Profile,
    b: Profile,
    rows: readonly TableRow[],
    today: LocalDate
) {
    if (!isMostly(a, value => looksLikeDate(value, today))) return false;
    if (a.values.some(hasOtherWords)) return false;
    return rows.every(row => {
        const [ours, theirs] = [a, b].map(
            ({ index }) => readWhen(cellAt(row, index), "", today).date
        );
        return (
            !cellAt(row, a.index) ||
            DATE_ORDERS.some(
                order => ours?.[order] && ours[order] === theirs?.[order]
            )
        );
    });
}

/** The table's date column, and some rows in which to compare others with it. */
type Dated = { date: Profile; rows: readonly TableRow[]; today: LocalDate };

export function findTime(
    profiles: readonly Profile[],
    { date, rows, today }: Dated
): Profile[] {
    const isTime = (value: string) =>
        /\d:\d/.test(value) ||
        readTime(fold(value)) ||
        partOfDayNamed(value) !== undefined;
    const headed = profiles.filter(({ heading }) => heading.is("time"));
    const named =
        headed.find(holdsClockTimes) ??
        headed.find(each => shareOf(each, isTime) > 0);
    const hasOwnTimes = hasTimesInDates(date, today);
    if (named && (!hasOwnTimes || holdsClockTimes(named))) return [named];
    if (hasOwnTimes) return [];

    const hour = headed.find(each => holdsWholeNumbers(each, 0, 24));
    const minute = profiles.find(({ heading }) => heading.is("minute"));
    if (hour) return minute ? [hour, minute] : [hour];

    const found = profiles.find(
        each =>
            (Math.abs(each.index - date.index) === 1 &&
                !each.heading.mentions(
                    "duration",
                    "hours",
                    "otherTime",
                    "measure"
                ) &&
                holdsClockTimes(each)) ||
            (each.heading.is("date") && holdsClockTimes(each)) ||
            (hasTimesInDates(each, today) &&
                hasSameDays(each, date, rows, today))
    );
    return found ? [found] : [];
}

/** A weekday, a week's number, or the date or a piece of it over again. */
export function repeatsDate(
    profile: Profile,
    { date, rows, today }: Dated
): boolean {
    const { heading, index, values } = profile;
    const isInDate = (row: TableRow) =>
        cellAt(row, date.index)
            .match(/\d+/g)
            ?.map(Number)
            .includes(Number(cellAt(row, index)));
    const isCalendarName = (value: string) =>
        isWeekdayName(fold(value)) || monthNamed(fold(value));
    // "Sun" alone is more likely the weather.
    const isCalendar =
        heading.mentions("day", "week", "month") || values.length > 2;
    return (
        (isCalendar && values.every(isCalendarName)) ||
        (heading.is("week", "month", "year") && holdsPieces(profile)) ||
        (heading.mentions("week") &&
            heading.saysOnly("week", "rowNumber") &&
            holdsPieces(profile)) ||
        (heading.is("day", "time", "minute") && rows.every(isInDate)) ||
        (!hasTimesInDates(profile, today) &&
            hasSameDays(profile, date, rows, today))
    );
}
