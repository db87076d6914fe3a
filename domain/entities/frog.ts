import { z } from "zod";
import { lengthOf } from "@/domain/text/length";
import type { Descriptor } from "./descriptor";
import { instantField } from "./fields";
import { newerEdit } from "./mergeRules";

export const FROG_ID = "frog";
export const FROG_NAME_LIMIT = 16;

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
