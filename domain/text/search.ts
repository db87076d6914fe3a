import { clip } from "./clip";
import { fold } from "./fold";
import { lengthOf } from "./length";
import { oneLine, wordsIn } from "./spacing";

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

/**
 * A character with all that folding may join to it or that must not be drawn
 * apart from it: accents, voicing marks, the rest of a Korean syllable, a skin
 * tone, and the further parts of an emoji.
 */
const WHOLE_CHARACTER =
    /[^](?:\p{M}|[\uff9e\uff9f\u1160-\u11ff]|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

/** Splits the text, as it was written, so that every odd piece is something the search found. */
export function splitAtWords(text: string, search: string): string[] {
    const words = searchWords(search);
    if (words.length === 0) return [text];

    // Folding can change a character's length, so each is folded by itself.
    const characters = text.match(WHOLE_CHARACTER) ?? [];
    const folds = new Map(
        Array.from(new Set(characters), each => [each, fold(each)])
    );
    const folded = characters.map(each => folds.get(each)).join("");
    const isFound = new Uint8Array(folded.length);
    for (const word of words) {
        let start = folded.indexOf(word);
        for (; start >= 0; start = folded.indexOf(word, start + 1))
            isFound.fill(1, start, start + word.length);
    }

    const pieces = [""];
    let place = 0;
    let isMarking = false;
    for (const character of characters) {
        const end = place + (folds.get(character)?.length ?? 0);
        if (
            end > place &&
            isFound.subarray(place, end).includes(1) !== isMarking
        ) {
            isMarking = !isMarking;
            pieces.push("");
        }
        pieces[pieces.length - 1] += character;
        place = end;
    }
    return pieces;
}

const EXCERPT_LENGTH = 240;
/** How much of what comes before a found word is kept, to give it context. */
const LEAD_IN = 20;

/** One line, with a dot between lines that no punctuation parts, as in a list. */
function joinLines(body: string): string {
    const lines = body.split("\n").map(oneLine).filter(Boolean);
    return lines
        .map((line, index) =>
            index === lines.length - 1 || /\p{P}/u.test(line.slice(-1))
                ? line
                : `${line} ·`
        )
        .join(" ");
}

/** Enough of a long text for a card: its start, or where a search found a word. */
export function excerptOf(body: string, search = ""): string {
    const text = joinLines(body);
    const [before = "", found] = splitAtWords(text, search);
    const skipped = found
        ? clip(before, Math.max(0, lengthOf(before) - LEAD_IN)).replace(
              /(^|\s)\S{0,15}$/u,
              "$1"
          )
        : "";
    const excerpt = clip(text.slice(skipped.length), EXCERPT_LENGTH);
    return skipped ? `…${excerpt}` : excerpt;
}
