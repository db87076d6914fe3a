import { type Heading, readHeading } from "@/domain/import/table/headings";
import { cellAt, type TableRow } from "@/domain/import/table/table";
import { readMeasure, readNumber } from "@/domain/import/values/numbers";
import { isNoValue, yesOrNo } from "@/domain/import/values/words";
import { sumOf } from "@/domain/lists/sumOf";

/** What a column holds, as far as a proposal needs to know. */
export type Profile = {
    index: number;
    heading: Heading;
    /** Its first different values, and how often each occurs. */
    counts: [value: string, count: number][];
    values: string[];
    /** Those of the values that are numbers. */
    numbers: number[];
};

const VALUES_KEPT = 300;
const CELLS_READ = 5_000;

/** A few cells may be mistyped, or hold a remark, without changing what a column is. */
const MOST = 0.75;

export function profileOf(
    rows: readonly TableRow[],
    index: number,
    heading = ""
): Profile {
    const seen = new Map<string, number>();
    let filled = 0;
    for (const row of rows) {
        const cell = cellAt(row, index);
        if (cell === "") continue;
        seen.set(cell, (seen.get(cell) ?? 0) + 1);
        filled += 1;
        if (seen.size === VALUES_KEPT || filled === CELLS_READ) break;
    }
    const counts = [...seen].filter(([value]) => !isNoValue(value));
    const values = counts.map(([value]) => value);
    return {
        index,
        heading: readHeading(heading),
        counts,
        values,
        numbers: values.flatMap(value => readNumber(value) ?? []),
    };
}

/** The share of a column's filled cells that pass, from 0 to 1. */
export function shareOf(
    { counts }: Profile,
    passes: (value: string) => unknown
): number {
    const passing = sumOf(counts, ([value, count]) =>
        passes(value) ? count : 0
    );
    return passing && passing / sumOf(counts, ([, count]) => count);
}

export const isMostly = (
    profile: Profile,
    passes: (value: string) => unknown
) => shareOf(profile, passes) >= MOST;

export const holdsNumbers = (profile: Profile) =>
    shareOf(profile, value => readNumber(value) !== null) > 0.5;

export const holdsWholeNumbers = (profile: Profile, from: number, to: number) =>
    isMostly(profile, value => {
        const number = Number(value);
        return Number.isInteger(number) && number >= from && number <= to;
    });

/** Habit trackers write 2 for done, 0 for not done and -1 for unknown, and now and then a 1 or 3. */
function holdsTrackerMarks(profile: Profile): boolean {
    const { numbers } = profile;
    return (
        Math.min(...numbers) === -1 &&
        [-1, 0, 2, 3].includes(Math.max(...numbers)) &&
        isMostly(profile, value => [-1, 0, 2].includes(Number(value)))
    );
}

/** Yes and no in words or marks, or as 1 and 0. */
export function holdsTicks(profile: Profile): boolean {
    const isTick = (value: string) =>
        readMeasure(value)?.unit === "" || yesOrNo(value) !== undefined;
    return profile.numbers.every(number => number === 0 || number === 1)
        ? isMostly(profile, isTick)
        : holdsTrackerMarks(profile);
}
