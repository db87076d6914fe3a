import { fold } from "./fold";
import { wordsIn } from "./spacing";

/** The different words of a search, folded. A blank search has none. */
export function searchWords(search: string): string[] {
    return [...new Set(wordsIn(fold(search)))];
}

/**
 * The rule of every search box: the text holds each word of the search, in any
 * order. No character is a wildcard, and a blank search matches everything.
 */
export function matchesSearch(text: string, search: string): boolean {
    const folded = fold(text);
    return searchWords(search).every(word => folded.includes(word));
}
