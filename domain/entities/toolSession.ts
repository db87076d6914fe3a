import { z } from "zod";
import { countField, idField, instantField, localDateField } from "./fields";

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
