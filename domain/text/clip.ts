import { lengthOf } from "./length";
import { oneLine } from "./spacing";

/** The first `limit` characters, as `lengthOf` counts them. */
export function clip(text: string, limit: number): string {
    return [...text.slice(0, 2 * limit)].slice(0, limit).join("");
}

/** One line of at most `limit` characters, cut at a word with "…" if it is longer. */
export function excerpt(text: string, limit: number): string {
    const line = oneLine(text);
    if (lengthOf(line) <= limit) return line;
    const start = clip(line, limit);
    const lastSpace = start.lastIndexOf(" ");
    const kept =
        lastSpace > start.length / 2
            ? start.slice(0, lastSpace)
            : clip(start, limit - 1);
    return `${kept.replace(/[.,;:]+$/, "")}…`;
}
