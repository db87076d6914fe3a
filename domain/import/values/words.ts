import {
    FEELING_WORDS,
    GRADE_WORDS,
    LEVEL_WORDS,
    MILDER_WORDS,
    NO_MOOD_WORDS,
    NO_WORDS,
    PARTS_OF_DAY,
    STRONGER_WORDS,
    YES_WORDS,
} from "@/data/import/cellWords";
import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import type { MoodChoice } from "@/domain/import/diary";
import { findEmoji } from "@/domain/text/emoji";
import { fold } from "@/domain/text/fold";
import { oneLine } from "@/domain/text/spacing";

const LONGEST_WORDS = 40;

const keyOf = (text: string) =>
    oneLine(fold(text).replaceAll("_", " ")).replace(/[.!]$/, "");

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

const makesStronger = lookUp([
    [STRONGER_WORDS, true],
    [MILDER_WORDS, false],
]);
const STRONGER: Partial<Record<Mood, Mood>> = { good: "great", low: "awful" };

/** The face that a feeling suggests, or a phrase such as "a bit tired" or "really happy". */
export function guessFace(words: string): Mood | undefined {
    if (words.length > LONGEST_WORDS) return undefined;
    const [, degree = "", last = ""] = /^(.+) (\S+)$/.exec(keyOf(words)) ?? [];
    const isStronger = makesStronger(degree);
    if (isStronger === undefined) return faceOfFeeling(words);
    const face = levelNamed(last) ?? faceOfFeeling(last);
    return face && isStronger ? (STRONGER[face] ?? face) : face;
}

/** In "😊 Calm" the word counts for more than the picture. */
export function proposeMood(name: string): MoodChoice | undefined {
    const emoji = findEmoji(name) ?? "";
    const words = name.replace(emoji, "");
    return (
        levelNamed(words) ??
        guessFace(words) ??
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
