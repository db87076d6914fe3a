import { z } from "zod";
import type { SessionKey } from "@/domain/cbt/content/programme";
import { addDays, type LocalDate, toInstant } from "@/domain/dates/localDate";
import { MINUTES_PER_HOUR, minutesBetween } from "@/domain/dates/minutes";
import { clockTimeField, countField } from "@/domain/entities/fields";

/** Each night is a record of its own under this key, dated by its morning. */
export const SLEEP_DIARY: SessionKey = {
    programId: "insomnia",
    sessionId: "sleep-diary",
};

export const nightIdOf = (morning: LocalDate) =>
    `${SLEEP_DIARY.sessionId}-${morning}`;

export const SLEEPINESS = [
    "alert",
    "a-little-sleepy",
    "very-sleepy",
    "dozed-off",
] as const;
export type Sleepiness = (typeof SLEEPINESS)[number];

const LONGEST_NIGHT = 16 * MINUTES_PER_HOUR;

const orBlank = <Value>(field: z.ZodType<Value>) =>
    field.optional().catch(undefined);

/** A night is saved as it is filled in, so any part can be missing. */
export const nightSchema = z.object({
    intoBed: orBlank(clockTimeField),
    lightsOut: orBlank(clockTimeField),
    minutesToFallAsleep: orBlank(countField),
    minutesAwake: orBlank(countField),
    finalWaking: orBlank(clockTimeField),
    outOfBed: orBlank(clockTimeField),
    sleepiness: orBlank(z.enum(SLEEPINESS)),
    /** Negative when they went back. */
    minutesClocksGained: orBlank(z.int()),
});

export type Night = z.infer<typeof nightSchema>;
export type NightTimes = Pick<
    Night,
    "intoBed" | "lightsOut" | "finalWaking" | "outOfBed"
>;
export type DiaryNight = { morning: LocalDate; night: Night };

export const isBlankNight = (night: Night) =>
    Object.values(night).every(part => part === undefined);

export const NIGHT_LABELS: Record<keyof Night, string> = {
    intoBed: "Into bed",
    lightsOut: "Lights out",
    minutesToFallAsleep: "Minutes to fall asleep",
    minutesAwake: "Minutes awake in the night",
    finalWaking: "Final waking",
    outOfBed: "Out of bed",
    sleepiness: "Sleepiness the day before",
    minutesClocksGained: "Minutes that the clocks went forward",
};

/** Notes a clock change with the night, so that later travel cannot alter its length. */
export function withClockChange({ morning, night }: DiaryNight): DiaryNight {
    const { intoBed, outOfBed } = night;
    if (!intoBed || !outOfBed) return { morning, night };
    const evening = intoBed > outOfBed ? addDays(morning, -1) : morning;
    const gained =
        toInstant(evening, intoBed).getTimezoneOffset() -
        toInstant(morning, outOfBed).getTimezoneOffset();
    return {
        morning,
        night: { ...night, minutesClocksGained: gained || undefined },
    };
}

/** In minutes. */
export type Sleep = { inBed: number; asleep: number };

export type NightReading =
    | ({ status: "complete" } & Sleep)
    | { status: "unfinished" | "outOfOrder" | "tooLong" | "tooMuchAwake" };

export function readNight(night: Night): NightReading {
    const { intoBed, lightsOut, finalWaking, outOfBed } = night;
    const { minutesToFallAsleep, minutesAwake } = night;
    const gained = night.minutesClocksGained ?? 0;
    if (!intoBed || !lightsOut || !finalWaking || !outOfBed)
        return { status: "unfinished" };

    const inBed = minutesBetween(intoBed, outOfBed);
    const dark = minutesBetween(intoBed, lightsOut);
    const woke = minutesBetween(intoBed, finalWaking);
    if (dark >= woke || woke > inBed) return { status: "outOfOrder" };
    if (inBed > LONGEST_NIGHT) return { status: "tooLong" };
    if (minutesToFallAsleep === undefined || minutesAwake === undefined)
        return { status: "unfinished" };

    const asleep = woke - dark - gained - minutesToFallAsleep - minutesAwake;
    return asleep < 0 || inBed === gained
        ? { status: "tooMuchAwake" }
        : { status: "complete", inBed: inBed - gained, asleep };
}

/** A whole percentage, so that the figure shown is the figure that decides. */
export function efficiencyOf({ inBed, asleep }: Sleep): number {
    return Math.round((100 * asleep) / inBed);
}
