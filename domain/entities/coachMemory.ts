import { z } from "zod";
import { instantField } from "./fields";

export const COACH_MEMORY_ID = "memory";
export const MEMORY_LIMIT = 1500;

export const coachMemorySchema = z.object({
    id: z.literal(COACH_MEMORY_ID),
    summary: z.string().max(MEMORY_LIMIT),
    updatedAt: instantField,
});

export type CoachMemory = z.infer<typeof coachMemorySchema>;
