import { parsePhrase } from "./notation";
import { BREAK, fileByOpener, type Words } from "./patterns";

export type Found<Label> = {
    label: Label;
    phrase: string;
    start: number;
    end: number;
};

type PhraseLists<Label extends string> = Record<Label, readonly string[]>;

const parseAll = <Label extends string>(lists: PhraseLists<Label>) =>
    fileByOpener(
        (Object.keys(lists) as Label[]).flatMap(label =>
            lists[label].map(phrase => ({
                label,
                phrase,
                ...parsePhrase(phrase),
            }))
        )
    );

/**
 * Makes a search for the longest matches, from left to right. The phrases are
 * parsed on its first use, so they cost nothing at launch.
 */
export function phraseFinder<Label extends string>(lists: PhraseLists<Label>) {
    let opening: ReturnType<typeof parseAll<Label>> | undefined;

    function longestAt(words: Words, start: number) {
        opening ??= parseAll(lists);
        let longest: Found<Label> | undefined;
        for (const { label, phrase, reach } of opening(words[start]))
            for (const end of reach(words, start))
                if (end > (longest?.end ?? start))
                    longest = { label, phrase, start, end };
        return longest;
    }

    return (words: Words): Found<Label>[] => {
        const matches = [];
        for (let at = 0; at < words.length; at++) {
            const match = longestAt(words, at);
            if (!match) continue;
            matches.push(match);
            // The break that closes one match may open the next.
            at = match.end - (words[match.end - 1] === BREAK ? 2 : 1);
        }
        return matches;
    };
}
