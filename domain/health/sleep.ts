import {
    addDays,
    type DateRange,
    MS_PER_MINUTE,
    toInstant,
    toLocalDate,
} from "@/domain/dates/localDate";
import type { DailyValues, TimeSpan } from "./healthDays";

/** Pieces closer together than this are one sleep. */
const LONGEST_WAKING = 120 * MS_PER_MINUTE;

/**
 * From the noon before to the noon after. Cut at midnight, the first night
 * would lose its evening, and the last evening would pass for a sleep of its own.
 */
export function noonsAround({ from, to }: DateRange): TimeSpan {
    return {
        start: toInstant(addDays(from, -1), "12:00"),
        end: toInstant(addDays(to, 1), "12:00"),
    };
}

function joinIntoSleeps(pieces: readonly TimeSpan[]) {
    const inOrder = pieces
        .map(({ start, end }) => [start.getTime(), end.getTime()] as const)
        .filter(([start, end]) => end > start)
        .sort(([a], [b]) => a - b);
    const sleeps: { end: number; asleep: number }[] = [];
    for (const [start, end] of inOrder) {
        const sleep = sleeps.at(-1);
        if (!sleep || start - sleep.end >= LONGEST_WAKING) {
            sleeps.push({ end, asleep: end - start });
        } else if (end > sleep.end) {
            sleep.asleep += end - Math.max(start, sleep.end);
            sleep.end = end;
        }
    }
    return sleeps;
}

/**
 * `pieces` are stretches of being asleep, from any number of devices. Overlaps
 * count once, wakings not at all, and a sleep belongs to the day it ends on.
 */
export function sleepMinutesByDay(pieces: readonly TimeSpan[]): DailyValues {
    const minutes: DailyValues = new Map();
    for (const { end, asleep } of joinIntoSleeps(pieces)) {
        const date = toLocalDate(new Date(end));
        minutes.set(date, (minutes.get(date) ?? 0) + asleep / MS_PER_MINUTE);
    }
    return minutes;
}
