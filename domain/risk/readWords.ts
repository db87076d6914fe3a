import {
    FILLER_WORDS,
    LOOK_ALIKES,
    MASKED_WORDS,
    MISTYPED_WORDS,
    NOT_TYPOS,
    SPELLINGS,
} from "@/data/risk/spellings";
import { wordsIn } from "@/domain/text/spacing";
import { BREAK, type Words } from "./matchers";
import { plainPhrase } from "./notation";
import { phraseFinder } from "./phraseFinder";

const FILLERS = new Set(wordsIn(FILLER_WORDS));
const MASKED = wordsIn(MASKED_WORDS);
const MISTYPED = wordsIn(MISTYPED_WORDS);
const SPELT_RIGHT = new Set([...MISTYPED, ...wordsIn(NOT_TYPOS)]);

const APOSTROPHES = /['‘’ʼ`´′]/g;
const ACCENTS_AND_INVISIBLES =
    /[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g;
const MASKABLE_WORD = /[a-z0-9@$]+(?:[!*#]+[a-z0-9@$]+)*\**/g;
/** "I want to... die": a pause after one of these words ends nothing. */
const HESITATION = /\b(want to|wanna|just|kill|my) ?(?:\.{2,}|,|\n)/g;

/**
 * A symbol can stand for any letter, but a digit only for one that it looks like:
 * "5ms" is not "kms".
 */
const standsFor = (sign: string, letter = "") =>
    sign === letter || (LOOK_ALIKES[sign]?.includes(letter) ?? /\W/.test(sign));

function unmask(word: string): string {
    const masks = word.match(/[^a-z]/g);
    if (!masks || masks.length > word.length / 2) return word;
    const fits = (target: string) =>
        target.length === word.length &&
        Array.from(word).every((sign, at) => standsFor(sign, target[at]));
    return MASKED.find(fits) ?? word;
}

/**
 * Whether the words differ by one typo. It compares what is left between their
 * shared start and end.
 */
function isOneSlipFrom(word: string, target: string): boolean {
    if (Math.abs(word.length - target.length) > 1) return false;
    const shortest = Math.min(word.length, target.length);
    let head = 0;
    while (head < shortest && word[head] === target[head]) head++;
    let tail = 0;
    while (
        head + tail < shortest &&
        word[word.length - 1 - tail] === target[target.length - 1 - tail]
    )
        tail++;
    const typed = word.slice(head, word.length - tail);
    const meant = target.slice(head, target.length - tail);
    return (
        (typed.length <= 1 && meant.length <= 1) ||
        (meant.length === 2 && typed === `${meant[1]}${meant[0]}`)
    );
}

const fixTypo = (word: string) =>
    word.length < 5 || SPELT_RIGHT.has(word)
        ? word
        : (MISTYPED.find(target => isOneSlipFrom(word, target)) ?? word);

/**
 * False for a repeated word, as in "I I want to to die". The double "l" of "k i l
 * l" is kept.
 */
const isNoStammer = (word: string, at: number, words: Words) =>
    word !== words[at - 1] || word === "l";

const findSpellings = phraseFinder(SPELLINGS);

function respell(words: Words): Words {
    const respelt = [...words];
    for (const { label, start, end } of findSpellings(words)) {
        respelt.fill("", start, end);
        respelt[start] = plainPhrase(label);
    }
    return wordsIn(respelt.join(" "));
}

/** A text as the plain words that the phrases are written in. */
export function readWords(text: string): Words {
    const words = `.${text}.`
        .replace(APOSTROPHES, "")
        .normalize("NFKD")
        .toLowerCase()
        .replace(ACCENTS_AND_INVISIBLES, "")
        .replace(MASKABLE_WORD, unmask)
        .replace(/([a-z])\1{2,}/g, "$1")
        .replace(/(\d)mg\b/g, "$1 mg")
        .replace(HESITATION, "$1 ")
        .replace(/[^a-z0-9.!?;,:\n—]+/g, " ")
        .replace(/[.!?;,:\n—][^a-z0-9]*/g, ` ${BREAK} `)
        .split(" ");
    return respell(
        words
            .filter(word => word && !FILLERS.has(word))
            .filter(isNoStammer)
            .map(fixTypo)
    );
}
