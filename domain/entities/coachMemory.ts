import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { instantField } from "./fields";
import { newerEdit } from "./mergeRules";

export const COACH_MEMORY_ID = "memory";
export const MEMORY_LIMIT = 1500;

export const coachMemorySchema = z.object({
    id: z.literal(COACH_MEMORY_ID),
    summary: z.string().max(MEMORY_LIMIT),
    updatedAt: instantField,
});

export type CoachMemory = z.infer<typeof coachMemorySchema>;

export const coachMemoryDescriptor = {
    schema: coachMemorySchema,
    noun: ["coach memory", "coach memories"],
    key: "id",
    blankWriting: { summary: "" },
    aiMark: { name: "aiGenerated", after: "summary", of: () => true },
    // It sums up every conversation, whatever its date.
    selected: { by: "nothing" },
    merge: newerEdit,
    addedAs: "the coach's memory",
} as const satisfies Descriptor<CoachMemory>;
