const QUOTES = /["`´ʻʼ‘’‚‛“”„‟′″«»‹›＂「」『』]/g;

/**
 * Accents, Hebrew and Arabic vowel points, and invisible characters. The marks
 * of Indic scripts, Thai and kana make a different letter, so they stay.
 */
const IGNORED =
    /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe0e\ufe0f\u0640\u00ad\u200b-\u200f]/g;

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
    ς: "σ",
    ı: "i",
    ß: "ss",
    ø: "o",
    ł: "l",
    đ: "d",
    ħ: "h",
    æ: "ae",
    œ: "oe",
};
const OTHER_LETTERS = new RegExp(
    `[${Object.keys(PLAIN_LETTERS).join("")}]`,
    "g"
);

/**
 * Text without its accents, letter case and kinds of quote, for searching. The
 * database keeps folded copies, so a change here needs a migration that empties them.
 */
export function fold(text: string): string {
    return text
        .replace(QUOTES, "'")
        .normalize("NFKD")
        .toLowerCase()
        .replace(IGNORED, "")
        .replace(OTHER_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter)
        .normalize("NFC");
}
