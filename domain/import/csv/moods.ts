import { type Mood, MOODS } from "@/domain/entities/moodEntry";
import type { DiaryRow } from "@/domain/import/diary";
import { fold } from "@/domain/import/text";
import { moodNearest } from "@/domain/mood/moodScale";

/** Daylio's own five in English, Italian and Polish, best first. */
const DAYLIO_SCALES = [
    ["rad", "good", "meh", "bad", "awful"],
    ["alla grande", "bene", "così così", "male", "malissimo"],
    ["wspaniale", "dobrze", "tak sobie", "źle", "okropnie"],
];

const byName = (scales: (readonly string[])[]) =>
    new Map<string, Mood | undefined>(
        scales.flatMap(names =>
            names.map((name, level) => [name, MOODS[level]] as const)
        )
    );

/** In Daylio "okay" or "3" is a name that someone chose, for any level. */
const DAYLIO_NAMES = byName(DAYLIO_SCALES);
const ALL_NAMES = byName([...DAYLIO_SCALES, MOODS]);

/** What people and spreadsheets put where there is no value. */
const NO_VALUE = /^(?:[-–—]+|#?n\/a|na|nan|null|#[\w/]+[!?])$/;

const numberIn = (text: string) =>
    /^[+-]?\d/.test(text) ? Number(text.replace(",", ".")) : NaN;

/** A whole number from 1 to 5, however a spreadsheet spells it. */
export function readLevel(text: string): number | null {
    const level = numberIn(fold(text).replace(/ ?\/ ?5$/, ""));
    return Number.isInteger(level) && level >= 1 && level <= 5 ? level : null;
}

const BEST_FIRST =
    /\b1\W+(?:is )?(?:best|great|excellent)|\b5\W+(?:is )?(?:worst|awful|terrible)/i;

/** One 7, or a heading like "Mood (1-10)", and a 4 no longer means good. */
function isAnotherScale(heading: string, values: readonly string[]): boolean {
    if (BEST_FIRST.test(heading)) return true;
    return [...(heading.match(/\d+/g) ?? []), ...new Set(values)].some(text => {
        const value = numberIn(fold(text));
        return value < 1 || value > 5;
    });
}

type MoodColumn = {
    heading: string;
    /** Of the rows that have a date, so that a total is not among them. */
    values: readonly string[];
    isDaylio: boolean;
};

/** Reads the cells of one column. An unknown name keeps its first spelling. */
export function moodReader({ heading, values, isDaylio }: MoodColumn) {
    const names = isDaylio ? DAYLIO_NAMES : ALL_NAMES;
    const readsLevels = !isDaylio && !isAnotherScale(heading, values);
    const spellings = new Map<string, string>();

    return (cell: string): DiaryRow["mood"] => {
        const name = fold(cell);
        if (name === "" || (!isDaylio && NO_VALUE.test(name))) return null;
        const level = readsLevels ? readLevel(name) : null;
        const known = level ? moodNearest(level) : names.get(name);
        if (known) return known;
        const unknown = spellings.get(name) ?? cell;
        spellings.set(name, unknown);
        return { unknown };
    };
}
