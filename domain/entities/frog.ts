import { z } from "zod";
import { lengthOf } from "@/domain/text/length";
import { isInvisible, oneLine } from "@/domain/text/spacing";
import type { Descriptor } from "./descriptor";
import { instantField } from "./fields";
import { newerEdit } from "./mergeRules";

export const FROG_ID = "frog";
export const FROG_NAME_LIMIT = 16;

/** Control characters, and those that would turn the frog's sentence backwards. */
const UNSAYABLE = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

/** The name as the frog can say it, or null if there is nothing to read. */
export function sayableName(stored: string): string | null {
    const name = oneLine(oneLine(stored).replace(UNSAYABLE, ""));
    return isInvisible(name) ? null : name;
}

export const frogNameSchema = z
    .string()
    .refine(
        name => lengthOf(name) <= FROG_NAME_LIMIT,
        `Keep the name to ${FROG_NAME_LIMIT} characters.`
    );

export const frogSchema = z.object({
    id: z.literal(FROG_ID),
    /** Empty once the user has taken the name away. */
    name: frogNameSchema,
    updatedAt: instantField,
});

export type Frog = z.infer<typeof frogSchema>;

export const frogDescriptor = {
    schema: frogSchema,
    noun: ["name for the frog", "names for the frog"],
    key: "id",
    blankWriting: { name: "" },
    isMostlyWriting: true,
    selected: { by: "nothing" },
    merge: newerEdit,
    isUncounted: true,
} as const satisfies Descriptor<Frog>;
