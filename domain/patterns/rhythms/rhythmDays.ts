import { dayNumber, type LocalDate } from "@/domain/dates/localDate";
import { groupBy } from "@/domain/lists/groupBy";
import { sumOf } from "@/domain/lists/sumOf";
import { mean } from "@/domain/statistics/mean";

/** `hour` is local, from 0 to 23, and null where it is not known. */
export type TimedMood = {
    localDate: LocalDate;
    moodScore: number;
    hour: number | null;
};

export type RhythmDay = {
    localDate: LocalDate;
    /** Its day number. */
    day: number;
    average: number;
    checkIns: TimedMood[];
};

/** The days that have a check-in, oldest first. */
export function toRhythmDays(all: readonly TimedMood[]): RhythmDay[] {
    return [...groupBy(all, checkIn => checkIn.localDate)]
        .map(([localDate, checkIns]) => ({
            localDate,
            day: dayNumber(localDate),
            average: sumOf(checkIns, each => each.moodScore) / checkIns.length,
            checkIns,
        }))
        .sort((a, b) => a.day - b.day);
}

/** The average mood of these days, or null if there are fewer than `minDays`. */
export function levelOf(
    days: readonly RhythmDay[] = [],
    minDays = 1
): number | null {
    return days.length < minDays ? null : mean(days.map(day => day.average));
}

/** One difference, or none if either side is not known. */
export function differenceOf(one: number | null, other: number | null) {
    return one === null || other === null ? [] : [one - other];
}
