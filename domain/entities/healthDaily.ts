import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { countField, localDateField } from "./fields";
import { withValues } from "./mergeRules";

/** A value that is missing is null, never 0. */
export const healthDailySchema = z.object({
    localDate: localDateField,
    steps: countField.nullable(),
    sleepMinutes: countField.nullable(),
    restingHr: countField.nullable(),
});

export type HealthDaily = z.infer<typeof healthDailySchema>;

export const healthDailyDescriptor = {
    schema: healthDailySchema,
    noun: ["day of health data", "days of health data"],
    key: "localDate",
    date: { field: "localDate", is: "day" },
    order: ["localDate"],
    blankWriting: {},
    selected: { by: "choice", label: "Health data" },
    merge: (ours, theirs) =>
        withValues(ours, {
            steps: ours.steps ?? theirs.steps,
            sleepMinutes: ours.sleepMinutes ?? theirs.sleepMinutes,
            restingHr: ours.restingHr ?? theirs.restingHr,
        }),
} as const satisfies Descriptor<HealthDaily>;

export const HEALTH_VALUES = ["steps", "sleepMinutes", "restingHr"] as const;
export type HealthValue = (typeof HEALTH_VALUES)[number];

export function hasHealthValue(day: HealthDaily): boolean {
    return HEALTH_VALUES.some(name => day[name] !== null);
}
