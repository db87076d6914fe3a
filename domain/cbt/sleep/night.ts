import {
    addDays,
    type LocalDate,
    toClockTime,
    toInstant,
    toLocalDate,
} from "@/domain/dates/localDate";
import {
    formatMinutes,
    MINUTES_PER_HOUR,
    minutesBetween,
} from "@/domain/dates/minutes";
import { minutesAheadOfUtc } from "@/domain/dates/timeZone";
import type { SleepNight } from "@/domain/entities/sleepNight";

const LONGEST_NIGHT = 16 * MINUTES_PER_HOUR;

/** Long spells awake are guessed to the nearest hour, so they can overshoot the night by this much. */
const ROUNDING_MINUTES = 30;

/** Until this time, the night is still going on. */
const EARLIEST_MORNING = "04:00";

/** A night as the diary's form holds it. */
export type Night = Omit<SleepNight, "updatedAt">;
export type NightTimes = Pick<
    Night,
    "intoBed" | "lightsOut" | "finalWaking" | "outOfBed"
>;

export const blankNight = (morning: LocalDate): Night => ({
    localDate: morning,
    intoBed: null,
    lightsOut: null,
    minutesToFallAsleep: null,
    minutesAwake: null,
    finalWaking: null,
    outOfBed: null,
    sleepless: false,
    sleepiness: null,
    minutesClocksGained: 0,
});

export const isBlankNight = (night: Night) =>
    Object.entries(blankNight(night.localDate)).every(
        ([part, blank]) => night[part as keyof Night] === blank
    );

/** The morning of the latest night that has ended. */
export function lastMorningAt(now: Date): LocalDate {
    const today = toLocalDate(now);
    return toClockTime(now) < EARLIEST_MORNING ? addDays(today, -1) : today;
}

/** Notes a clock change with the night, so that later travel cannot alter its length. */
export function withClockChange(night: Night): Night {
    const { localDate: morning, intoBed, outOfBed } = night;
    if (!intoBed || !outOfBed) return night;
    const evening = intoBed > outOfBed ? addDays(morning, -1) : morning;
    const minutesClocksGained =
        minutesAheadOfUtc(toInstant(morning, outOfBed)) -
        minutesAheadOfUtc(toInstant(evening, intoBed));
    return { ...night, minutesClocksGained };
}

/** In minutes. */
export type Sleep = { inBed: number; asleep: number };

export type NightReading =
    | ({ status: "complete" } & Sleep)
    | { status: "unfinished" | "outOfOrder" | "tooLong" | "tooMuchAwake" };

export function readNight(night: Night): NightReading {
    const { intoBed, outOfBed, minutesToFallAsleep, minutesAwake } = night;
    const lightsOut = night.sleepless ? intoBed : night.lightsOut;
    const finalWaking = night.sleepless ? intoBed : night.finalWaking;
    if (!intoBed || !lightsOut || !finalWaking || !outOfBed)
        return { status: "unfinished" };

    // Each of these is in minutes after getting into bed, as the clock showed.
    const dark = minutesBetween(intoBed, lightsOut);
    const woke = minutesBetween(intoBed, finalWaking);
    const rose = minutesBetween(intoBed, outOfBed);
    const inBed = rose - night.minutesClocksGained;
    if (dark > woke || woke > rose || inBed <= 0)
        return { status: "outOfOrder" };
    if (rose > LONGEST_NIGHT) return { status: "tooLong" };
    if (dark === woke) return { status: "complete", inBed, asleep: 0 };
    if (minutesToFallAsleep === null || minutesAwake === null)
        return { status: "unfinished" };

    const inTheDark = woke - dark - night.minutesClocksGained;
    const asleep = inTheDark - minutesToFallAsleep - minutesAwake;
    return asleep < -ROUNDING_MINUTES
        ? { status: "tooMuchAwake" }
        : { status: "complete", inBed, asleep: Math.max(asleep, 0) };
}

export function describeNight(night: Night): string {
    const reading = readNight(night);
    if (reading.status === "unfinished") return "Partly filled in";
    if (reading.status !== "complete") return "Its times need checking";
    const inBed = `${formatMinutes(reading.inBed)} in bed`;
    return reading.asleep === 0
        ? `No sleep, ${inBed}`
        : `${formatMinutes(reading.asleep)} asleep, ${inBed}`;
}

/** A whole percentage, so that the figure shown is the figure that decides. */
export function efficiencyOf({ inBed, asleep }: Sleep): number {
    return Math.round((100 * asleep) / inBed);
}
