import { isWithin, lastDays, type LocalDate } from "@/domain/dates/localDate";
import { sumOf } from "@/domain/lists/sumOf";
import {
    type DiaryNight,
    type NightTimes,
    readNight,
    type Sleep,
} from "./night";

export const NIGHTS_NEEDED = 7;

/** How far back a night can be filled in, and still speaks for the present. */
export const RECENT_DAYS = 14;

type MeasuredNight = Sleep & { morning: LocalDate };

/** The nights that are filled in and add up. */
export function measure(diary: DiaryNight[]): MeasuredNight[] {
    return diary.flatMap(({ morning, night }) => {
        const reading = readNight(night);
        return reading.status === "complete"
            ? { morning, inBed: reading.inBed, asleep: reading.asleep }
            : [];
    });
}

export function recentNights(
    diary: DiaryNight[],
    today: LocalDate
): DiaryNight[] {
    const recent = lastDays(RECENT_DAYS, today);
    return diary.filter(({ morning }) => isWithin(morning, recent));
}

/** The clock times of the latest whole night. Time awake is never copied. */
export function usualTimes(diary: DiaryNight[]): NightTimes | null {
    const latest = diary
        .filter(({ night }) => readNight(night).status === "complete")
        .at(-1);
    if (!latest) return null;
    const { intoBed, lightsOut, finalWaking, outOfBed } = latest.night;
    return { intoBed, lightsOut, finalWaking, outOfBed };
}

/** Its efficiency is that of the totals, not the mean of the nights' own. */
export function averageOf(nights: Sleep[]): Sleep {
    const mean = (part: keyof Sleep) =>
        sumOf(nights, night => night[part]) / nights.length;
    return { inBed: mean("inBed"), asleep: mean("asleep") };
}

/** The first and latest seven nights. Null until the two share no night. */
export function compareWeeks(diary: DiaryNight[]) {
    const nights = measure(diary);
    if (nights.length < 2 * NIGHTS_NEEDED) return null;
    return {
        first: averageOf(nights.slice(0, NIGHTS_NEEDED)),
        latest: averageOf(nights.slice(-NIGHTS_NEEDED)),
    };
}
