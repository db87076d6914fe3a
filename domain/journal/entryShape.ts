import type { JournalType } from "@/domain/entities/journalEntry";

/** How an entry's one stored text is laid out in several fields. */
export type Shape = {
    split(body: string): string[];
    join(parts: string[]): string;
};

const LINE_COUNT = 3;

/** The last line holds whatever follows the first two. */
export const THREE_LINES: Shape = {
    split(body) {
        const [first = "", second = "", ...rest] = body.split("\n");
        return [first, second, rest.join("\n")];
    },
    join(parts) {
        const used = parts.map(part => part !== "").lastIndexOf(true) + 1;
        return parts.slice(0, used).join("\n");
    },
};

/** Names the step in the text itself, so that it reads the same in an export. */
const STEP = "First step: ";
const ENDS_WITH_STEP = new RegExp(
    `^(?:([^]+)\\n\\n)?${STEP}(?=[^\\n]*\\S)([^\\n]+)$`
);

export const AIM_AND_STEP: Shape = {
    split(body) {
        const [, aim = "", step] = ENDS_WITH_STEP.exec(body) ?? [];
        return step === undefined ? [body, ""] : [aim, step];
    },
    join: ([aim, step]) =>
        [aim, step?.trim() && STEP + step].filter(Boolean).join("\n\n"),
};

/** Null for an open page: a reflection, or gratitude that was written as paragraphs. */
export function shapeOf(type: JournalType, body: string): Shape | null {
    if (type === "goal") return AIM_AND_STEP;
    const fitsLines = body.trimEnd().split("\n").length <= LINE_COUNT;
    return type === "gratitude" && fitsLines ? THREE_LINES : null;
}
