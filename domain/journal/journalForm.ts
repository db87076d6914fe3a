import { z } from "zod";
import { localDateField } from "@/domain/entities/fields";
import {
    JOURNAL_TYPES,
    type JournalEntry,
    type JournalType,
} from "@/domain/entities/journalEntry";
import { lengthOf } from "@/domain/text/length";
import { formatCount } from "@/domain/text/wording";
import { entryText } from "./entryText";

export const TITLE_LIMIT = 80;
export const BODY_LIMIT = 10_000;

/** Whatever has been typed, saveable or not. */
export const journalDraftSchema = z.object({
    type: z.enum(JOURNAL_TYPES),
    title: z.string(),
    body: z.string(),
    /** The day that the user chose, if any. A draft from release 1.0 lacks this field. */
    movedTo: localDateField.nullish(),
});

export const journalFormSchema = journalDraftSchema.extend({
    title: z
        .string()
        .trim()
        .max(TITLE_LIMIT, `A title holds up to ${TITLE_LIMIT} characters.`),
    body: z
        .string()
        .trim()
        .min(1, "Write a few words first.")
        .max(
            BODY_LIMIT,
            `An entry holds up to ${formatCount(BODY_LIMIT)} characters.`
        ),
});

export type JournalForm = z.infer<typeof journalFormSchema>;

export function formOfEntry({ type, title, body }: JournalEntry): JournalForm {
    return { type, title: title ?? "", body, movedTo: null };
}

type Start = { type?: JournalType; prompt?: string; opening?: string };

/**
 * A prompt is the title, or opens the body when it is too long for one. An
 * `opening` is words of the user's own to go on from.
 */
export function blankForm({
    type = "reflection",
    prompt = "",
    opening,
}: Start = {}): JournalForm {
    const body = opening ? `${opening}\n\n` : "";
    return lengthOf(prompt) > TITLE_LIMIT
        ? { type, title: "", body: `${prompt}\n\n${body}` }
        : { type, title: prompt, body };
}

/** Whether saving would change anything. Until there is an entry, a type or a day alone is nothing to save. */
export function differsFromEntry(
    form: JournalForm,
    saved: JournalEntry | null
): boolean {
    if (!saved) return entryText(form) !== "";
    const stored = formOfEntry(saved);
    return (
        (form.movedTo ?? saved.localDate) !== saved.localDate ||
        (["type", "title", "body"] as const).some(
            field => form[field].trim() !== stored[field].trim()
        )
    );
}
