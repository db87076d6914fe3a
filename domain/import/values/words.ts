import {
    FEELING_WORDS,
    GRADE_WORDS,
    LEVEL_WORDS,
    NO_MOOD_WORDS,
    NO_WORDS,
    PARTS_OF_DAY,
    YES_WORDS,
} from "@/data/import/cellWords";
import { MOODS } from "@/domain/entities/moodEntry";
import type { MoodChoice } from "@/domain/import/diary";
import { findEmoji } from "@/domain/text/emoji";
import { fold } from "@/domain/text/fold";
import { oneLine } from "@/domain/text/spacing";

const LONGEST_WORDS = 40;

const keyOf = (text: string) => oneLine(fold(text)).replace(/[.!]$/, "");

/** Gives a function that finds a cell in some lists of words, and says what that list means. */
function lookUp<Meaning>(lists: (readonly [words: string, Meaning])[]) {
    const meanings = new Map(
        lists.flatMap(([words, meaning]) =>
            words.split(",").map(word => [keyOf(word), meaning] as const)
        )
    );
    return (cell: string) =>
        cell.length > LONGEST_WORDS ? undefined : meanings.get(keyOf(cell));
}

export const yesOrNo = lookUp([
    [YES_WORDS, true],
    [NO_WORDS, false],
]);

/** From 0 for the morning. */
export const partOfDayNamed = lookUp(
    PARTS_OF_DAY.map((words, place) => [words, place])
);

export const levelNamed = lookUp(MOODS.map(mood => [LEVEL_WORDS[mood], mood]));

export const faceOfFeeling = lookUp(
    MOODS.map(mood => [FEELING_WORDS[mood], mood])
);

const gradeNamed = lookUp([[GRADE_WORDS, true]]);
const skipNamed = lookUp<"skip">([[NO_MOOD_WORDS, "skip"]]);

/** Words like "poor", "high" and "yes", which do not say what they are about. */
export function isGrade(cell: string): boolean {
    return (
        (gradeNamed(cell) ?? levelNamed(cell) ?? yesOrNo(cell)) !== undefined
    );
}

/** In "😊 Calm" the word counts for more than the picture. */
export function proposeMood(name: string): MoodChoice | undefined {
    const emoji = findEmoji(name) ?? "";
    const words = name.replace(emoji, "");
    return (
        levelNamed(words) ??
        faceOfFeeling(words) ??
        levelNamed(emoji) ??
        skipNamed(words)
    );
}

/** An empty cell, or what people and spreadsheets put where there is no value. */
export function isNoValue(cell: string): boolean {
    // "Nan" may be someone's grandmother, while "NaN" is a missing value.
    return (
        cell !== "Nan" &&
        /^(?:[-–—]*|#?n\/a|na|nan|null|#[\w/]+[!?])$/i.test(cell)
    );
}
