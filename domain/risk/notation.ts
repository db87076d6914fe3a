import { WORD_LISTS } from "@/data/risk/wordLists";
import {
    anyOf,
    comesNext,
    gap,
    type Matcher,
    oneWordOf,
    optional,
    sequence,
    wordLike,
} from "./matchers";

const SYMBOL = /<[^>]+>|\.\.\.|[a-z0-9]+(?:\/[a-z0-9]+)*|\S/g;

const wordLists = new Map<string, Matcher>([
    ["number", wordLike(/^\d+$/)],
    ["ten or more", wordLike(/^([1-9]\d|ten|fifteen|(twen|thir|for|fif)ty)$/)],
    ["thousands", wordLike(/^([3-9]|\d{2,})\d{3}$/)],
]);

/** Phrases are written with capitals and apostrophes, and matched without. */
export const plainPhrase = (phrase: string) =>
    phrase.toLowerCase().replace(/'/g, "");

function wordList(name: string): Matcher {
    const known = wordLists.get(name);
    if (known) return known;
    const entry = Object.entries(WORD_LISTS).find(
        ([key]) => plainPhrase(key) === name
    );
    if (!entry) throw new Error(`No word list is called <${name}>`);
    const matcher = parsePhrase(entry[1]);
    wordLists.set(name, matcher);
    return matcher;
}

/** Reads the notation that data/risk/README.md describes. */
export function parsePhrase(phrase: string): Matcher {
    const symbols = plainPhrase(phrase).match(SYMBOL) ?? [];
    let next = 0;

    function readOptions(closer?: string): Matcher {
        const options = [];
        do {
            const parts = [readPart()];
            while (symbols[next] !== "|" && symbols[next] !== closer)
                parts.push(readPart());
            options.push(sequence(parts));
        } while (symbols[next++] === "|");
        return anyOf(options);
    }

    function readPart(): Matcher {
        const symbol = symbols[next++] ?? "";
        switch (symbol) {
            case "(":
                return readOptions(")");
            case "[":
                return optional(readOptions("]"));
            case "!":
                return comesNext(readPart(), false);
            case ".":
                return comesNext(wordList("ending"), true);
            case "_":
                return gap({ least: 1, most: 1 });
            case "...":
                return gap({ least: 0, most: 4 });
            case "~":
                return gap({ least: 0, most: 25, crossesBreaks: true });
        }
        if (symbol.startsWith("<")) return wordList(symbol.slice(1, -1));
        if (/^[a-z0-9^]/.test(symbol)) return oneWordOf(symbol.split("/"));
        throw new Error(`Cannot read the phrase "${phrase}"`);
    }

    return readOptions();
}
