import { z } from "zod";
import {
    clockTimeField,
    idField,
    instantField,
    localDateField,
} from "./fields";

/** Best first, the order in which the faces are shown. */
export const MOODS = ["great", "good", "okay", "low", "awful"] as const;
export type Mood = (typeof MOODS)[number];

/** One check-in. Only an imported one may lack a time or an intensity. */
export const moodEntrySchema = z.object({
    id: idField,
    createdAt: instantField,
    localDate: localDateField,
    localTime: clockTimeField.nullable(),
    mood: z.enum(MOODS),
    moodScore: z.int().min(1).max(5),
    intensity: z.int().min(1).max(5).nullable(),
    tagIds: z.array(idField),
    note: z.string().nullable(),
    updatedAt: instantField,
});

export type MoodEntry = z.infer<typeof moodEntrySchema>;
