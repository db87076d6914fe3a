import { formatMinutes, MINUTES_PER_HOUR } from "@/domain/dates/minutes";
import type { HealthValue } from "@/domain/entities/healthDaily";
import { countOf, formatCount } from "@/domain/text/wording";

type HealthWording = {
    name: string;
    /** The name inside a sentence. */
    phrase: string;
    /** Its higher values, as in "Your better days have…". */
    more: string;
    /** Follows "Brighter" or "Lower": for the same day, then the next. */
    when: readonly [string, string];
    /** What one reading covers. */
    span: "day" | "night";
    /** Effects are given for this many steps, minutes or beats. */
    unit: number;
    perUnit: string;
    /** A round value is a multiple of this. */
    roundTo: number;
    format(value: number): string;
    /** For a whole number of units on an axis. */
    formatTick(value: number): string;
};

export const HEALTH_WORDING: Record<HealthValue, HealthWording> = {
    steps: {
        name: "Steps",
        phrase: "steps",
        more: "more steps",
        when: ["with more steps", "the day after more steps"],
        span: "day",
        unit: 1000,
        perUnit: "per 1,000 steps",
        roundTo: 500,
        format: steps => countOf(Math.round(steps), "step"),
        formatTick: formatCount,
    },
    sleepMinutes: {
        name: "Time asleep",
        phrase: "time asleep",
        more: "longer sleep",
        when: ["after longer sleep", "a day on from longer sleep"],
        span: "night",
        unit: MINUTES_PER_HOUR,
        perUnit: "an hour",
        roundTo: 30,
        format: formatMinutes,
        formatTick: formatMinutes,
    },
    restingHr: {
        name: "Resting heart rate",
        phrase: "resting heart rate",
        more: "a higher resting heart rate",
        when: [
            "with a higher resting heart rate",
            "the day after a higher resting heart rate",
        ],
        span: "day",
        unit: 5,
        perUnit: "per 5 bpm",
        roundTo: 1,
        format: rate => `${Math.round(rate)} bpm`,
        formatTick: formatCount,
    },
};
