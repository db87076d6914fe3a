import { oneLine } from "./spacing";

/** At most `limit` characters, without cutting an emoji's code point in half. */
export function clip(text: string, limit: number): string {
    return text.slice(0, limit).replace(/[\uD800-\uDBFF]$/, "");
}

/** One line of at most `limit` characters, cut at a word with "…" if it is longer. */
export function excerpt(text: string, limit: number): string {
    const line = oneLine(text);
    if (line.length <= limit) return line;
    const lastSpace = line.lastIndexOf(" ", limit - 1);
    const kept = clip(line, lastSpace > limit / 2 ? lastSpace : limit - 1);
    return `${kept.replace(/[.,;:]+$/, "")}…`;
}
