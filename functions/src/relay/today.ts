import {
    fromDayNumber,
    isWithin,
    type LocalDate,
    MS_PER_DAY,
} from "@/domain/dates/localDate";

function dateAt(now: Date, hoursFromUtc: number): LocalDate {
    return fromDayNumber(
        Math.floor(now.getTime() / MS_PER_DAY + hoursFromUtc / 24)
    );
}

export const todayInUtc = (now: Date) => dateAt(now, 0);

export const isTodaySomewhere = (date: LocalDate, now: Date) =>
    isWithin(date, { from: dateAt(now, -12), to: dateAt(now, 14) });
