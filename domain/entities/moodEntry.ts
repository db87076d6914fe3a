import { z } from "zod";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    idField,
    instantField,
    localDateField,
} from "./fields";
import { editOrder, withMissingNote } from "./mergeRules";

/** Best first, the order in which the faces are shown. */
export const MOODS = ["great", "good", "okay", "low", "awful"] as const;
export type Mood = (typeof MOODS)[number];

/** 5 for great down to 1 for awful. */
export function scoreOf(mood: Mood): number {
    return MOODS.length - MOODS.indexOf(mood);
}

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
    /** Words such as "Anxious". */
    feelings: z.array(z.string().min(1)),
    /** By the amount's id. One that was left blank has no key. */
    amounts: z.record(idField, z.number()),
});

export type MoodEntry = z.infer<typeof moodEntrySchema>;

export const moodEntryDescriptor = {
    schema: moodEntrySchema,
    noun: ["check-in"],
    key: "id",
    date: { field: "localDate", is: "day" },
    order: ["localDate", "localTime", "createdAt"],
    blankWriting: { note: null },
    selected: { by: "choice", label: "Check-ins" },
    references: [
        { field: "tagIds", to: "ActivityTag", namesColumn: "tagNames" },
        { field: "amounts", to: "Amount", namesColumn: "namedAmounts" },
    ],
    merge(ours, theirs, { hasNotes }) {
        const order = editOrder(ours, theirs);
        if (order === 0) return withMissingNote(ours, theirs);
        if (order < 0) return ours;
        return hasNotes ? theirs : withMissingNote(theirs, ours);
    },
    onArrival: ({ mood }) => ({ moodScore: scoreOf(mood) }),
} as const satisfies Descriptor<MoodEntry>;
