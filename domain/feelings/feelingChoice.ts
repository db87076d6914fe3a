import { z } from "zod";
import { FEELING_FAMILIES, FIRST_FEELINGS } from "@/data/feelings";
import { type Mood, type MoodEntry, MOODS } from "@/domain/entities/moodEntry";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";
import { commonestFirst } from "@/domain/lists/countEach";
import {
    firstSpellings,
    isSameName,
    nameKey,
    tidyName,
} from "@/domain/text/names";
import { isInvisible } from "@/domain/text/spacing";
import { capitalise } from "@/domain/text/wording";

export const FEELING_LIMIT = 24;
const WORDS_IN_ROW = 5;

const BUILT_IN: string[] = FEELING_FAMILIES.flatMap(family => family.words);
const BUILT_IN_BY_KEY = new Map(BUILT_IN.map(word => [nameKey(word), word]));

/** Like tags, two words that differ only by letter case are one feeling. */
export function isSameFeeling(one: string, other: string): boolean {
    return isSameName(one, other);
}

export function hasFeeling(words: readonly string[], word: string): boolean {
    return words.some(each => isSameFeeling(each, word));
}

export function isOwnFeeling(word: string): boolean {
    const builtIn = BUILT_IN_BY_KEY.get(nameKey(word));
    return !builtIn || !isSameFeeling(builtIn, word);
}

export function eachFeelingOnce(words: readonly string[]): string[] {
    return [...new Set(words.map(firstSpellings()))];
}

/** Puts `to` in the place of `from`, or takes `from` away if `to` is null. */
export function replaceFeeling(
    words: readonly string[],
    from: string,
    to: string | null
): string[] {
    return eachFeelingOnce(
        words.flatMap(word => (isSameFeeling(word, from) ? (to ?? []) : word))
    );
}

export function toggleFeeling(
    words: readonly string[],
    word: string
): string[] {
    return hasFeeling(words, word)
        ? replaceFeeling(words, word, null)
        : [...words, word];
}

/** The row under the faces: the words most used with this face, then its usual ones. */
export function suggestFeelings(
    mood: Mood | undefined,
    recent: readonly Pick<MoodEntry, "mood" | "feelings">[]
): string[] {
    const used = recent.flatMap(checkIn =>
        !mood || checkIn.mood === mood ? checkIn.feelings : []
    );
    const usual = mood
        ? FIRST_FEELINGS[mood]
        : MOODS.flatMap(each => FIRST_FEELINGS[each].slice(0, 1));
    return eachFeelingOnce([
        ...commonestFirst(used.map(firstSpellings())),
        ...usual,
    ]).slice(0, WORDS_IN_ROW);
}

/** Every family, starting with those that fit this face. */
export function familiesFor(mood: Mood | undefined) {
    const fitting = FEELING_FAMILIES.filter(({ moods }) =>
        moods.some(each => each === mood)
    );
    return [...new Set([...fitting, ...FEELING_FAMILIES])];
}

export type FeelingUse = { word: string; uses: number };

/** The user's own words, most used first, with the uses of all their spellings added up. */
export function ownFeelingsAmong(all: readonly FeelingUse[]): FeelingUse[] {
    const own = new Map<string, FeelingUse>();
    const spell = firstSpellings();
    for (const use of all.filter(({ word }) => isOwnFeeling(word))) {
        const word = spell(use.word);
        own.set(word, { word, uses: (own.get(word)?.uses ?? 0) + use.uses });
    }
    return [...own.values()].sort((a, b) => b.uses - a.uses);
}

const typedFeelingSchema = z
    .string()
    .refine(word => !isInvisible(word), "Type a word for the feeling.")
    .max(FEELING_LIMIT, `A feeling holds up to ${FEELING_LIMIT} characters.`);

/** A typed word as it is stored. One that is built in or `known` keeps that spelling. */
export function parseFeeling(typed: string, known: readonly string[]): string {
    const name = parseOrRefuse(typedFeelingSchema, tidyName(typed));
    return (
        [...BUILT_IN, ...known].find(word => isSameFeeling(word, name)) ??
        (name === name.toLowerCase() ? capitalise(name) : name)
    );
}
