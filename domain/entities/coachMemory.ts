import { z } from "zod";
import { lengthOf } from "@/domain/text/length";
import type { Descriptor } from "./descriptor";
import { instantField } from "./fields";
import { newerEdit } from "./mergeRules";

export const COACH_MEMORY_ID = "memory";
export const MEMORY_LIMIT = 1500;

const linesOf = (text: string) =>
    text.split("\n").filter(line => line.trim() !== "");

export const coachMemorySchema = z.object({
    id: z.literal(COACH_MEMORY_ID),
    summary: z.string().max(MEMORY_LIMIT),
    updatedAt: instantField,
    /** Notes that did not fit when an import joined two memories. They wait here to be condensed. */
    overflow: z
        .string()
        .refine(text =>
            linesOf(text).every(line => lengthOf(line) <= MEMORY_LIMIT)
        ),
});

export type CoachMemory = z.infer<typeof coachMemorySchema>;

/** Each line is one note. */
export function notesOf({ summary, overflow }: CoachMemory): string[] {
    return [summary, overflow].flatMap(linesOf);
}

/** Puts as many whole notes in a summary as it has room for. */
export function fitNotes(
    text: string
): Pick<CoachMemory, "summary" | "overflow"> {
    const end = `${text}\n`.lastIndexOf("\n", MEMORY_LIMIT);
    return { summary: text.slice(0, end), overflow: text.slice(end + 1) };
}

/** Two phones can remember different talks, so every note of both is kept, the newer ones first. */
function joinMemories(ours: CoachMemory, theirs: CoachMemory): CoachMemory {
    const known = new Set(notesOf(ours));
    if (notesOf(theirs).every(note => known.has(note))) return ours;
    const newer = newerEdit(ours, theirs);
    const notes = new Set([newer, ours, theirs].flatMap(notesOf));
    return { ...newer, ...fitNotes([...notes].join("\n")) };
}

export const coachMemoryDescriptor = {
    schema: coachMemorySchema,
    noun: ["coach memory", "coach memories"],
    key: "id",
    blankWriting: { summary: "", overflow: "" },
    aiMark: { name: "aiGenerated", after: "summary", of: () => true },
    // No selection holds it, because it sums up conversations from every date.
    selected: { by: "nothing" },
    merge: joinMemories,
    mergesByAdding: true,
    addedAs: "the coach's notes",
} as const satisfies Descriptor<CoachMemory>;
