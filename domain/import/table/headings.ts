import { HEADING_WORDS, type HeadingKind } from "@/data/import/headingWords";
import { memoize } from "@/domain/import/memoize";
import { clip } from "@/domain/text/clip";
import { fold } from "@/domain/text/fold";

/** Only this much of a heading is searched for words. */
const LENGTH_SEARCHED = 200;

const wordsFor = memoize((kind: HeadingKind) =>
    fold(HEADING_WORDS[kind]).split(" ")
);

/** Long words are also found inside compounds, as are those of scripts without spaces. */
const isFoundInside = (word: string) =>
    word.length > 5 || word === "mood" || /^[\u3040-\ud7af]{2}/.test(word);

/** "Hours_Slept" and "hoursSlept" both give "hours" and "slept". */
export function headingWords(heading: string): string[] {
    const spaced = clip(heading, LENGTH_SEARCHED).replace(
        /([a-z])([A-Z])/g,
        "$1 $2"
    );
    return fold(spaced).match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** "Full Date", "full_date" and "Mood (1-5)" become "fulldate" and "mood". */
export function headingKey(heading: string): string {
    return headingWords(heading.replace(/[([（\0][^]*/, "")).join("");
}

export type Heading = ReturnType<typeof readHeading>;

/** What a heading says about its column. */
export function readHeading(text: string) {
    const words = headingWords(text);
    const key = headingKey(text);
    return {
        text,
        words,
        /** It is one of the kind's words and nothing more. */
        is: (...kinds: HeadingKind[]) =>
            kinds.some(kind => wordsFor(kind).includes(key)),
        /** It has one of the kind's words in it. */
        mentions: (...kinds: HeadingKind[]) =>
            kinds
                .flatMap(wordsFor)
                .some(
                    word =>
                        words.includes(word) ||
                        word === key ||
                        (key.includes(word) && isFoundInside(word))
                ),
        /** It has words of these kinds and no others. */
        saysOnly: (...kinds: HeadingKind[]) =>
            words.length > 0 &&
            words.every(word =>
                kinds.some(kind => wordsFor(kind).includes(word))
            ),
        /** Lower for a more telling word, and highest if it is none of the kind's. */
        rankAs(kind: HeadingKind) {
            const place = wordsFor(kind).indexOf(key);
            return place < 0 ? wordsFor(kind).length : place;
        },
    };
}
