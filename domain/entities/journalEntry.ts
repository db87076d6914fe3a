import { z } from "zod";
import { idField, instantField, localDateField } from "./fields";

export const JOURNAL_TYPES = ["gratitude", "reflection", "goal"] as const;
export type JournalType = (typeof JOURNAL_TYPES)[number];

export const journalEntrySchema = z.object({
    id: idField,
    type: z.enum(JOURNAL_TYPES),
    title: z.string().nullable(),
    body: z.string(),
    createdAt: instantField,
    localDate: localDateField,
    weekStart: localDateField,
    insight: z.string().nullable(),
    insightAt: instantField.nullable(),
    /** The text has changed since the insight was made. */
    insightOutdated: z.boolean(),
    updatedAt: instantField,
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
