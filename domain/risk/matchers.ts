import { once } from "@/domain/work/once";

/** Stands among the words wherever a sentence or a clause ends. */
export const BREAK = "^";

export type Words = readonly string[];

export type Matcher = {
    /** The words that a match can start with. Null when it could be any. */
    openers: Words | null;
    /** False when a text with only these words cannot hold a match. */
    isPossibleWith(vocabulary: ReadonlySet<string>): boolean;
    /** Every position at which a match that starts at `from` can end. */
    reach(words: Words, from: number): readonly number[];
};

const NOWHERE: readonly number[] = [];
const NEEDS_NO_WORD = { openers: null, isPossibleWith: () => true };

export const oneWordOf = (openers: Words): Matcher => ({
    openers,
    isPossibleWith: vocabulary => openers.some(word => vocabulary.has(word)),
    reach: (words, from) =>
        openers.includes(words[from] ?? "") ? [from + 1] : NOWHERE,
});

export const wordLike = (shape: RegExp): Matcher => ({
    ...NEEDS_NO_WORD,
    reach: (words, from) =>
        shape.test(words[from] ?? "") ? [from + 1] : NOWHERE,
});

type GapOptions = { least: number; most: number; crossesBreaks?: boolean };

export const gap = ({ least, most, crossesBreaks }: GapOptions): Matcher => ({
    ...NEEDS_NO_WORD,
    reach(words, from) {
        const ends = [];
        for (let at = from; at <= from + most && at < words.length; at++) {
            if (at >= from + least) ends.push(at);
            if (words[at] === BREAK && !crossesBreaks) break;
        }
        return ends;
    },
});

export const optional = (matcher: Matcher): Matcher => ({
    ...NEEDS_NO_WORD,
    reach: (words, from) => union([from], matcher.reach(words, from)),
});

/** A lookahead: it matches no words, and only checks whether `matcher` comes next. */
export const comesNext = (matcher: Matcher, isWanted: boolean): Matcher => ({
    ...NEEDS_NO_WORD,
    reach: (words, from) =>
        matcher.reach(words, from).length > 0 === isWanted ? [from] : NOWHERE,
});

const followedBy = (first: Matcher, rest: Matcher): Matcher => ({
    openers: first.openers,
    isPossibleWith: vocabulary =>
        rest.isPossibleWith(vocabulary) && first.isPossibleWith(vocabulary),
    reach(words, from) {
        let ends = NOWHERE;
        for (const at of first.reach(words, from))
            ends = union(ends, rest.reach(words, at));
        return ends;
    },
});

export const sequence = (parts: Matcher[]): Matcher =>
    parts.reduceRight((rest, first) => followedBy(first, rest));

/** Gives the matchers that can start at a word, for the price of one look-up. */
export function fileByOpener<Filed extends Matcher>(matchers: Filed[]) {
    const unfiled = matchers.filter(matcher => !matcher.openers);
    const filed = new Map<string | undefined, Filed[]>();
    const opening = (word?: string) => filed.get(word) ?? unfiled;
    for (const matcher of matchers)
        for (const word of new Set(matcher.openers))
            filed.set(word, opening(word).concat(matcher));
    return opening;
}

export function anyOf(options: Matcher[]): Matcher {
    if (options.length === 1 && options[0]) return options[0];
    // Most phrases are never tried, so their options are filed only when needed.
    const filed = once(() => fileByOpener(options));
    return {
        openers: options.every(option => option.openers)
            ? options.flatMap(option => option.openers ?? [])
            : null,
        isPossibleWith: vocabulary =>
            options.some(option => option.isPossibleWith(vocabulary)),
        reach(words, from) {
            let ends = NOWHERE;
            for (const option of filed()(words[from]))
                ends = union(ends, option.reach(words, from));
            return ends;
        },
    };
}

function union(some: readonly number[], others: readonly number[]) {
    if (others.length === 0) return some;
    if (some.length === 0) return others;
    return some.concat(others.filter(position => !some.includes(position)));
}
