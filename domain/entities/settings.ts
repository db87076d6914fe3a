import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { clockTimeField, instantField } from "./fields";

export const settingsSchema = z.object({
    lockEnabled: z.boolean(),
    reminderTime: clockTimeField.nullable(),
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
    healthLinked: false,
    disclaimerAccepted: false,
    isPro: false,
    proExpiresAt: null,
    userId: "",
};
