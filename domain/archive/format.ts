import { z } from "zod";
import {
    countField,
    instantField,
    localDateField,
} from "@/domain/entities/fields";

export const FORMAT_NAME = "moonpond";

/** Raise it when an older Moonpond would lose or misread something. */
export const FORMAT_VERSION = 2;

export const BYTES_PER_MB = 1_000_000;

/** The largest file that the app reads, other than a backup. */
export const MAX_FILE_MB = 100;
export const MAX_FILE_BYTES = MAX_FILE_MB * BYTES_PER_MB;

export const NEWER_FILE_MESSAGE =
    "This file was made by a newer Moonpond. Update the app, then try again.";

const leftOutSchema = z.object({
    conversations: countField,
    before: localDateField,
});

/** The conversations that a backup had no room for: those whose last message was before this day. */
export type LeftOut = z.infer<typeof leftOutSchema>;

/** The JSON's first keys. One array for each entity follows, under its name. */
export const archiveHeaderSchema = z.object({
    format: z.literal(FORMAT_NAME),
    formatVersion: z.int().min(1),
    exportedAt: instantField,
    scope: z.object({
        /** False when any record or writing was left out. */
        complete: z.boolean(),
        from: localDateField.nullable(),
        to: localDateField.nullable(),
        /** When false, all writing is blank, which is not an edit. */
        notes: z.boolean(),
        leftOut: leftOutSchema.optional(),
    }),
});

export type ArchiveHeader = z.infer<typeof archiveHeaderSchema>;
