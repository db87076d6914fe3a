/** Trimmed, with one space for each run of spaces and line breaks. */
export function oneLine(text: string): string {
    return text.replace(/\s+/g, " ").trim();
}

/** Lets no line end inside these words. */
export function keepWhole(words: string): string {
    return words.replace(/ /g, "\u00A0");
}

export function wordsIn(text: string): string[] {
    return text.split(/\s+/).filter(Boolean);
}

/** Spaces, control and zero-width characters, lone accents, and the Korean and Braille blanks. */
const INVISIBLE = /^[\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u3164\uFFA0\u2800]*$/u;

/** True when there would be nothing to read, even though the text may not be empty. */
export function isInvisible(text: string): boolean {
    return INVISIBLE.test(text);
}
