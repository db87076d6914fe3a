import { BREAK, fileByOpener, type Matcher, type Words } from "./matchers";
import { parsePhrase } from "./notation";

export type Found<Label> = {
    label: Label;
    phrase: string;
    start: number;
    end: number;
};

type PhraseLists<Label extends string> = Record<Label, readonly string[]>;

type Phrase<Label> = Matcher & { label: Label; phrase: string };

const parseAll = <Label extends string>(lists: PhraseLists<Label>) =>
    (Object.keys(lists) as Label[]).flatMap(label =>
        lists[label].map(phrase => ({ label, phrase, ...parsePhrase(phrase) }))
    );

function longestAt<Label>(
    phrases: Phrase<Label>[],
    words: Words,
    start: number
) {
    let longest: Found<Label> | undefined;
    for (const { label, phrase, reach } of phrases)
        for (const end of reach(words, start))
            if (end > (longest?.end ?? start))
                longest = { label, phrase, start, end };
    return longest;
}

/**
 * Makes a search for the longest matches, from left to right. The phrases are
 * parsed on its first use, so they cost nothing at launch.
 */
export function phraseFinder<Label extends string>(lists: PhraseLists<Label>) {
    let opening: ((word: string) => Phrase<Label>[]) | undefined;

    /** Dozens of phrases open with "I", and most need a word that is absent. */
    function shortlist(words: Words) {
        opening ??= fileByOpener(parseAll(lists));
        const vocabulary = new Set(words);
        const byOpener = new Map<string | undefined, Phrase<Label>[]>();
        for (const word of vocabulary) {
            const phrases = opening(word).filter(phrase =>
                phrase.isPossibleWith(vocabulary)
            );
            if (phrases.length > 0) byOpener.set(word, phrases);
        }
        return byOpener;
    }

    return (words: Words): Found<Label>[] => {
        const byOpener = shortlist(words);
        const matches = [];
        for (let at = 0; at < words.length; at++) {
            const phrases = byOpener.get(words[at]);
            const match = phrases && longestAt(phrases, words, at);
            if (!match) continue;
            matches.push(match);
            // The break that closes one match may open the next.
            at = match.end - (words[match.end - 1] === BREAK ? 2 : 1);
        }
        return matches;
    };
}
