import { z } from "zod";
import type { Descriptor } from "./descriptor";
import { countField, idField, instantField, localDateField } from "./fields";
import { newerEdit } from "./mergeRules";

/** One attempt at one session, or one night of the sleep diary: see docs/cbt.md. */
export const cbtProgressSchema = z.object({
    id: idField,
    programId: idField,
    sessionId: idField,
    attempt: z.int().min(1),
    stepIndex: countField,
    /** By question id. */
    answers: z.record(z.string(), z.unknown()),
    status: z.enum(["not_started", "in_progress", "completed"]),
    /** The day it was completed or, until then, begun. */
    localDate: localDateField,
    completedAt: instantField.nullable(),
    updatedAt: instantField,
});

export type CbtProgress = z.infer<typeof cbtProgressSchema>;

export const cbtProgressDescriptor = {
    schema: cbtProgressSchema,
    noun: ["CBT record"],
    key: "id",
    date: { field: "localDate", is: "day" },
    order: ["localDate", "updatedAt"],
    blankWriting: { answers: {} },
    isMostlyWriting: true,
    selected: { by: "choice", label: "CBT records" },
    merge: newerEdit,
} as const satisfies Descriptor<CbtProgress>;
