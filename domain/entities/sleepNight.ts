import { z } from "zod";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    countField,
    instantField,
    localDateField,
} from "./fields";
import { newerEdit } from "./mergeRules";

export const SLEEPINESS = [
    "alert",
    "a-little-sleepy",
    "very-sleepy",
    "dozed-off",
] as const;
export type Sleepiness = (typeof SLEEPINESS)[number];

/** One night of the sleep diary. It is saved as it is filled in, so any part can be missing. */
export const sleepNightSchema = z.object({
    /** The morning on which the night ended. */
    localDate: localDateField,
    intoBed: clockTimeField.nullable(),
    lightsOut: clockTimeField.nullable(),
    minutesToFallAsleep: countField.nullable(),
    minutesAwake: countField.nullable(),
    finalWaking: clockTimeField.nullable(),
    outOfBed: clockTimeField.nullable(),
    /** There was no sleep at all, so only the times into and out of bed count. */
    sleepless: z.boolean(),
    /** On the day before the night. */
    sleepiness: z.enum(SLEEPINESS).nullable(),
    /** Negative when the clocks went back. */
    minutesClocksGained: z.int(),
    updatedAt: instantField,
});

export type SleepNight = z.infer<typeof sleepNightSchema>;

export const sleepNightDescriptor = {
    schema: sleepNightSchema,
    noun: ["sleep diary night"],
    key: "localDate",
    date: { field: "localDate", is: "day" },
    order: ["localDate"],
    blankWriting: {},
    selected: { by: "choice", label: "Sleep diary" },
    merge: newerEdit,
} as const satisfies Descriptor<SleepNight>;
