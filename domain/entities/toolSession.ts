import { z } from "zod";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    countField,
    idField,
    instantField,
    localDateField,
} from "./fields";
import { withMissingNote, withValues } from "./mergeRules";

export const TOOL_KINDS = ["box", "478", "coherent", "grounding"] as const;
export type ToolKind = (typeof TOOL_KINDS)[number];

export const FELT_AFTER = ["better", "same", "worse"] as const;
export type FeltAfter = (typeof FELT_AFTER)[number];

export const toolSessionSchema = z.object({
    id: idField,
    kind: z.enum(TOOL_KINDS),
    durationSec: countField,
    completedAt: instantField,
    localDate: localDateField,
    /** What the user noticed while grounding. */
    note: z.string().nullable(),
    /** The clock time at which it was finished. Release 1.0 kept none. */
    localTime: clockTimeField.nullable(),
    /** Null unless the user said. */
    feltAfter: z.enum(FELT_AFTER).nullable(),
});

export type ToolSession = z.infer<typeof toolSessionSchema>;

export const toolSessionDescriptor = {
    schema: toolSessionSchema,
    noun: ["calming tool"],
    key: "id",
    date: { field: "localDate", is: "day" },
    order: ["localDate", "completedAt"],
    blankWriting: { note: null },
    selected: { by: "choice", label: "Calming tools" },
    merge: (ours, theirs) =>
        withValues(withMissingNote(ours, theirs), {
            feltAfter: ours.feltAfter ?? theirs.feltAfter,
        }),
} as const satisfies Descriptor<ToolSession>;
