import type { JournalEntry } from "@/domain/entities/journalEntry";
import { clip } from "@/domain/text/clip";
import { oneLine, wordsIn } from "@/domain/text/spacing";

const EXCERPT_LENGTH = 240;
/** How much of what comes before a found word is kept, to give it context. */
const LEAD_IN = 30;

/** Everything that the user wrote in an entry. */
export function entryText({
    title,
    body,
}: Pick<JournalEntry, "title" | "body">): string {
    return `${title?.trim() ?? ""}\n\n${body.trim()}`.trim();
}

/** Splits the text so that every odd piece is a word of the search. */
export function splitAtWords(text: string, search: string): string[] {
    const words = wordsIn(search).map(word =>
        word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replace(/['’]/g, "['’]")
    );
    return words.length > 0
        ? text.split(new RegExp(`(${words.join("|")})`, "i"))
        : [text];
}

/** Enough of the body for a card: its start, or where a search found a word. */
export function excerptOf(body: string, search = ""): string {
    const text = oneLine(body);
    const [before = "", found] = splitAtWords(text, search);
    const skipped = found
        ? before.slice(0, -LEAD_IN).replace(/\S{0,20}$/, "")
        : "";
    const excerpt = clip(text.slice(skipped.length), EXCERPT_LENGTH);
    return skipped ? `…${excerpt}` : excerpt;
}
