import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { clockTimeField, instantField } from "./fields";

export const MOST_REMINDER_TIMES = 3;

export const reminderTimesSchema = z
    .array(clockTimeField)
    .min(1, "Choose a time for the reminder.")
    .max(MOST_REMINDER_TIMES, "You can have up to three reminders a day.")
    .refine(
        times => new Set(times).size === times.length,
        "You already have a reminder at that time."
    );

export const SUGGESTED_REMINDER = "20:00";

export const settingsSchema = z.object({
    lockEnabled: z.boolean(),
    /** The day's first reminder, or null while the reminder is off. */
    reminderTime: clockTimeField.nullable(),
    /** Earliest first. They are kept while the reminder is off. */
    reminderTimes: reminderTimesSchema,
    /** Null until the user chooses. Until then it is on only for a single time. */
    remindOnlyWithoutCheckIn: z.boolean().nullable(),
    healthLinked: z.boolean(),
    disclaimerAccepted: z.boolean(),
    isPro: z.boolean(),
    proExpiresAt: instantField.nullable(),
    /** Empty until the first anonymous sign-in. No other record refers to it. */
    userId: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsDescriptor = {
    schema: settingsSchema,
    noun: ["set of settings", "sets of settings"],
    key: "userId",
    blankWriting: {},
    selected: { by: "nothing" },
    merge: ours => ours,
} as const satisfies Descriptor<Settings>;

export const DEFAULT_SETTINGS: Settings = {
    lockEnabled: false,
    reminderTime: null,
    reminderTimes: [SUGGESTED_REMINDER],
    remindOnlyWithoutCheckIn: null,
    healthLinked: false,
    disclaimerAccepted: false,
    isPro: false,
    proExpiresAt: null,
    userId: "",
};
