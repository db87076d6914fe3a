import { z } from "zod";
import type { Descriptor } from "./descriptor";
import {
    clockTimeField,
    countField,
    idField,
    instantField,
    localDateField,
    ratingField,
} from "./fields";
import { newerEdit } from "./mergeRules";

/** A night's average minutes. */
const sleepWeekSchema = z.object({
    inBed: z.number().positive(),
    asleep: z.number().nonnegative(),
});

/** What a review shows from outside its own answers, as it stood when the session was finished. */
const snapshotSchema = z.object({
    /** By session id, and then by question id. */
    earlierRatings: z
        .record(z.string(), z.record(z.string(), ratingField))
        .optional(),
    sleepChangesSafe: z.boolean().optional(),
    sleepWeeks: z
        .object({ first: sleepWeekSchema, latest: sleepWeekSchema })
        .optional(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

/** One attempt at one session, or a programme's standing answers: see docs/cbt.md. */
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
    snapshot: snapshotSchema.nullable(),
    /** The clock time that goes with `localDate`. Release 1.0 kept none. */
    localTime: clockTimeField.nullable(),
});

export type CbtProgress = z.infer<typeof cbtProgressSchema>;

export const cbtProgressDescriptor = {
    schema: cbtProgressSchema,
    noun: ["CBT record"],
    key: "id",
    date: { field: "localDate", is: "day" },
    withinDates: () => ({ snapshot: null }),
    order: ["localDate", "updatedAt"],
    blankWriting: { answers: {}, snapshot: null },
    isMostlyWriting: true,
    selected: { by: "choice", label: "CBT records" },
    merge: newerEdit,
} as const satisfies Descriptor<CbtProgress>;
