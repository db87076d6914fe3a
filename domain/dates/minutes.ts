import { type ClockTime, clockTimeOf, partsOfTime } from "./localDate";

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const withinDay = (minutes: number) =>
    (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;

function sinceMidnight(time: ClockTime): number {
    const { hour, minute } = partsOfTime(time);
    return hour * MINUTES_PER_HOUR + minute;
}

export function timeAfterMidnight(minutes: number): ClockTime {
    return clockTimeOf(
        Math.floor(minutes / MINUTES_PER_HOUR),
        minutes % MINUTES_PER_HOUR
    );
}

/** Forwards round the clock, past midnight if need be. */
export function minutesBetween(from: ClockTime, to: ClockTime): number {
    return withinDay(sinceMidnight(to) - sinceMidnight(from));
}

export function timeBefore(time: ClockTime, minutes: number): ClockTime {
    return timeAfterMidnight(withinDay(sinceMidnight(time) - minutes));
}

/** "45 min", "7 h" or "6 h 20 min". */
export function formatMinutes(total: number): string {
    const rounded = Math.round(total);
    const hours = Math.floor(rounded / MINUTES_PER_HOUR);
    const minutes = rounded % MINUTES_PER_HOUR;
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
