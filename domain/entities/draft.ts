import { z } from "zod";
import { checkInDraftSchema } from "@/domain/checkIn/checkInForm";
import { journalDraftSchema } from "@/domain/journal/journalForm";
import { supportDraftSchema } from "@/domain/pro/supportRequest";
import { SENSES } from "@/domain/tools/grounding";
import type { Descriptor } from "./descriptor";

/**
 * Each schema must accept anything that can be typed, and every draft that an
 * earlier release wrote.
 */
export const DRAFT_SCHEMAS = {
    checkIn: checkInDraftSchema,
    journal: journalDraftSchema,
    coach: z.string(),
    grounding: z.partialRecord(z.enum(SENSES), z.string()),
    summary: z.string(),
    support: supportDraftSchema,
};

export type DraftKind = keyof typeof DRAFT_SCHEMAS;

export type DraftOf<Kind extends DraftKind> = z.infer<
    (typeof DRAFT_SCHEMAS)[Kind]
>;

/** The kind alone, or followed by the id of the record that the draft is for. */
export function draftKey(kind: DraftKind, recordId?: string): string {
    return recordId === undefined ? kind : `${kind}:${recordId}`;
}

export function partsOfDraftKey(key: string) {
    const [kind = "", ...id] = key.split(":");
    return { kind, recordId: id.join(":") };
}

const schemasByKind = new Map(Object.entries(DRAFT_SCHEMAS));

export const draftSchema = z
    .object({ key: z.string(), value: z.unknown() })
    // An editor could not open with a draft of the wrong shape.
    .refine(
        ({ key, value }) =>
            schemasByKind.get(partsOfDraftKey(key).kind)?.safeParse(value)
                .success
    );

export type Draft = z.infer<typeof draftSchema>;

export const draftDescriptor = {
    schema: draftSchema,
    noun: ["draft"],
    key: "key",
    blankWriting: { value: null },
    isMostlyWriting: true,
    selected: { by: "nothing" },
    // What is being written on this phone is never replaced.
    merge: ours => ours,
} as const satisfies Descriptor<Draft>;
