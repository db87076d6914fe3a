import { z } from "zod";
import { isWithin } from "@/domain/dates/localDate";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    idField,
    instantField,
    localDateField,
} from "./fields";
import { newerEdit } from "./mergeRules";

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
    /** The day and clock time of its first save. Release 1.0 kept neither. */
    writtenOn: localDateField.nullable(),
    localTime: clockTimeField.nullable(),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const journalEntryDescriptor = {
    schema: journalEntrySchema,
    noun: ["entry", "entries"],
    key: "id",
    date: { field: "localDate", is: "day" },
    withinDates: ({ writtenOn }, range) =>
        writtenOn && !isWithin(writtenOn, range)
            ? { writtenOn: null, localTime: null }
            : {},
    order: ["localDate", "createdAt"],
    blankWriting: {
        title: null,
        body: "",
        insight: null,
        insightAt: null,
        insightOutdated: false,
    },
    isMostlyWriting: true,
    aiMark: {
        name: "insightAiGenerated",
        after: "insight",
        of: entry => entry.insight !== null,
    },
    selected: { by: "choice", label: "Journal entries" },
    merge: newerEdit,
} as const satisfies Descriptor<JournalEntry>;
