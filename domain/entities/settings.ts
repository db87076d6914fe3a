import { z } from "zod";
import { clockTimeField, instantField } from "./fields";

export const settingsSchema = z.object({
    lockEnabled: z.boolean(),
    reminderTime: clockTimeField.nullable(),
    healthLinked: z.boolean(),
    disclaimerAccepted: z.boolean(),
    isPro: z.boolean(),
    proExpiresAt: instantField.nullable(),
    /** Empty until the first anonymous sign-in. No record is keyed by it. */
    userId: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
    lockEnabled: false,
    reminderTime: null,
    healthLinked: false,
    disclaimerAccepted: false,
    isPro: false,
    proExpiresAt: null,
    userId: "",
};
