import { z } from "zod";
import { countField, localDateField } from "./fields";

/** A value that is missing is null, never 0. */
export const healthDailySchema = z.object({
    localDate: localDateField,
    steps: countField.nullable(),
    sleepMinutes: countField.nullable(),
    restingHr: countField.nullable(),
});

export type HealthDaily = z.infer<typeof healthDailySchema>;

export const HEALTH_VALUES = ["steps", "sleepMinutes", "restingHr"] as const;
export type HealthValue = (typeof HEALTH_VALUES)[number];

export function hasHealthValue(day: HealthDaily): boolean {
    return HEALTH_VALUES.some(name => day[name] !== null);
}
