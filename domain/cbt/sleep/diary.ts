import {
    type DateRange,
    lastDays,
    type LocalDate,
} from "@/domain/dates/localDate";
import { sumOf } from "@/domain/lists/sumOf";
import { type Night, type NightTimes, readNight, type Sleep } from "./night";

export const NIGHTS_NEEDED = 7;

/**
 * Nights this recent can still be added to the diary, and count as how the user
 * sleeps now.
 */
export const RECENT_DAYS = 14;

/**
 * Long enough for someone who takes the programme slowly, and short enough to leave
 * out an earlier time that they took it.
 */
const DAYS_COMPARED = 120;

export const comparedDays = (today: LocalDate): DateRange =>
    lastDays(DAYS_COMPARED, today);

type MeasuredNight = Sleep & { morning: LocalDate };

/** The time in bed and asleep for each night that is fully and consistently filled in. */
export function measureNights(diary: Night[]): MeasuredNight[] {
    return diary.flatMap(night => {
        const reading = readNight(night);
        if (reading.status !== "complete") return [];
        const { inBed, asleep } = reading;
        return { morning: night.localDate, inBed, asleep };
    });
}

/** The clock times of the latest whole night with some sleep. Time awake is never copied. */
export function usualTimes(diary: Night[]): NightTimes | null {
    const latest = diary
        .filter(night => measureNights([night])[0]?.asleep)
        .at(-1);
    if (!latest) return null;
    const { intoBed, lightsOut, finalWaking, outOfBed } = latest;
    return { intoBed, lightsOut, finalWaking, outOfBed };
}

/**
 * An average night. Its efficiency is total sleep over total time in bed, and not
 * the mean of each night's efficiency.
 */
export function averageOf(nights: Sleep[]): Sleep {
    const mean = (part: keyof Sleep) =>
        sumOf(nights, night => night[part]) / nights.length;
    return { inBed: mean("inBed"), asleep: mean("asleep") };
}

/** The first and latest seven nights. Null until the two share no night. */
export function compareWeeks(diary: Night[]) {
    const nights = measureNights(diary);
    if (nights.length < 2 * NIGHTS_NEEDED) return null;
    return {
        first: averageOf(nights.slice(0, NIGHTS_NEEDED)),
        latest: averageOf(nights.slice(-NIGHTS_NEEDED)),
    };
}
