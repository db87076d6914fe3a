import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { countField, idField, instantField, localDateField } from "./fields";
import { withMissingNote } from "./mergeRules";

export const TOOL_KINDS = ["box", "478", "coherent", "grounding"] as const;
export type ToolKind = (typeof TOOL_KINDS)[number];

export const toolSessionSchema = z.object({
    id: idField,
    kind: z.enum(TOOL_KINDS),
    durationSec: countField,
    completedAt: instantField,
    localDate: localDateField,
    /** What the user noticed while grounding. */
    note: z.string().nullable(),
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
    merge: withMissingNote,
} as const satisfies Descriptor<ToolSession>;
