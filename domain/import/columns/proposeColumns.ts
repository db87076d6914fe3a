import type { LocalDate } from "@/domain/dates/localDate";
import { listMoods } from "@/domain/import/moods";
import { proposeScale } from "@/domain/import/scale";
import { cellAt, type Table, type TableRow } from "@/domain/import/table/table";
import { readIntensity } from "@/domain/import/values/numbers";
import { isGrade, levelNamed, yesOrNo } from "@/domain/import/values/words";
import { nameKey, tidyName } from "@/domain/text/names";
import type { Column, Role } from "./column";
import {
    holdsNumbers,
    holdsTicks,
    type Profile,
    profileOf,
    shareOf,
} from "./profile";
import { findMoods } from "./proposeMood";
import { proposeSplit, proposeTextRole } from "./proposeText";
import {
    findDate,
    findTime,
    holdsClockTimes,
    holdsPieces,
    repeatsDate,
} from "./proposeWhen";

const SAMPLES = 3;
/** The date is looked for, and columns are compared with it, in this many rows. */
const ROWS_COMPARED = 200;
/** Fewer numbers than this could count upwards by chance. */
const SHORTEST_COUNT = 10;

const holdsWords = (profile: Profile) =>
    shareOf(profile, value => /\p{L}{3}/u.test(value)) >= 0.5;

const saysNone = (value: string) =>
    /^none$/i.test(value) || yesOrNo(value) === false;

/** It numbers the rows, or holds their ids. */
function numbersRows(
    { heading, index, counts }: Profile,
    rows: readonly TableRow[]
): boolean {
    const isId = ([value, count]: Profile["counts"][number]) =>
        count === 1 && /^[\w-]+$/.test(value) && /\d/.test(value);
    if (heading.is("rowNumber") && heading.words.join("").endsWith("id"))
        return counts.every(isId);
    const numbers = rows.map(row => Number(cellAt(row, index) || NaN));
    const [first = NaN] = numbers;
    const isUnnamed = heading.words.length === 0 && index === 0;
    return (
        (heading.is("rowNumber", "day") ||
            isUnnamed ||
            rows.length >= SHORTEST_COUNT) &&
        [1, -1].some(step =>
            numbers.every((number, place) => number === first + step * place)
        )
    );
}

/** It has one word, such as "Good", for each of the mood's numbers. */
function namesMood(
    profile: Profile,
    mood: Profile,
    rows: readonly TableRow[]
): boolean {
    if (!profile.values.every(levelNamed) || !profile.heading.mentions("mood"))
        return false;
    const pairs = rows.map(
        row => `${cellAt(row, mood.index)} ${cellAt(row, profile.index)}`
    );
    return (
        new Set(pairs).size ===
        new Set(rows.map(row => cellAt(row, mood.index))).size
    );
}

/** Ones among zeros or gaps are a habit, even under a heading such as "Week" or "Notes". */
function holdsOnesAndGaps(
    profile: Profile,
    rows: readonly TableRow[]
): boolean {
    return (
        profile.numbers.length === profile.values.length &&
        holdsTicks(profile) &&
        rows.some(row => Number(cellAt(row, profile.index)) === 0)
    );
}

/** The role of a column that is not the date, the time or the mood. */
function proposeDetail(profile: Profile, split: Column["split"]): Role {
    const { heading, values } = profile;
    if (heading.is("intensity") && values.every(readIntensity))
        return "intensity";
    // A yes-or-no column headed "Journal" is a habit, but one headed "Notes" is a
    // note.
    if (/^(?:notes?|comments?|remarks?|title)$/i.test(heading.text))
        return "note";
    if (holdsTicks(profile) && !heading.is("tags")) return "habit";
    if (holdsClockTimes(profile)) {
        const isLength =
            heading.mentions("duration", "hours", "measure") &&
            !heading.mentions("otherTime");
        return isLength && holdsNumbers(profile) ? "amount" : "note";
    }
    if (holdsNumbers(profile) && !heading.is("note", "tags")) return "amount";
    return proposeTextRole(profile, split);
}

/** Gives a function that names each column in turn, and numbers any repeats. */
function columnNamer() {
    const counts = new Map<string, number>();
    return ({ heading, index }: Profile) => {
        const name = tidyName(heading.text) || `Column ${index + 1}`;
        const count = (counts.get(nameKey(name)) ?? 0) + 1;
        counts.set(nameKey(name), count);
        return count > 1 ? `${name} ${count}` : name;
    };
}

/**
 * Proposes a role for each column, from its values and its heading. `known` are
 * the columns that an app's format reads itself, the date and mood among them.
 */
export function proposeColumns(
    table: Table,
    today: LocalDate,
    known?: readonly number[]
): Column[] {
    // One pass finds the empty columns, so that each is not searched to its end.
    const isFilled: boolean[] = [];
    for (const { cells } of table.rows)
        cells.forEach((cell, index) => {
            if (!isFilled[index] && cell.trim()) isFilled[index] = true;
        });
    const width = Math.max(
        isFilled.length,
        table.headings.findLastIndex(Boolean) + 1
    );
    const places = Array.from({ length: width }, (_, index) => index);
    const open = places.filter(index => !known?.includes(index));
    if (open.length === 0) return [];
    const profilesOf = (indexes: number[], rows: TableRow[]) =>
        indexes.map(index =>
            profileOf(isFilled[index] ? rows : [], index, table.headings[index])
        );

    // A row of totals or units has no date, and says nothing about its columns.
    const dates = findDate(
        profilesOf(places, table.rows.slice(0, ROWS_COMPARED)),
        today
    );
    const [date] = dates;
    const datedRows = table.rows.filter(row =>
        /\d/.test(cellAt(row, date?.index))
    );
    const rows = datedRows.length > 0 ? datedRows : table.rows;
    const compared = rows.slice(0, ROWS_COMPARED);
    const dated = date && { date, rows: compared, today };
    const profiles = profilesOf(open, rows);

    const roles = new Map<number, Role>();
    const rest = () => profiles.filter(({ index }) => !roles.has(index));
    function assign(role: Role, found: Profile[]) {
        for (const { index } of found) roles.set(index, role);
        return found;
    }
    if (!known) assign("date", dates);
    if (!known && dated) assign("time", findTime(rest(), dated));
    const notMood = () =>
        rest().filter(({ heading }) => known || !heading.is("mood"));
    assign(
        "leftOut",
        notMood().filter(
            each => each.values.length === 0 || numbersRows(each, compared)
        )
    );
    assign(
        "habit",
        notMood().filter(each => holdsOnesAndGaps(each, rows))
    );
    if (dated)
        assign(
            "leftOut",
            notMood().filter(each => repeatsDate(each, dated))
        );
    const [mood] = known ? [] : assign("mood", findMoods(rest()));
    if (mood)
        assign(
            "leftOut",
            rest().filter(each => namesMood(each, mood, rows))
        );

    const proposals = profiles.map(profile => {
        const split = proposeSplit(profile);
        return {
            profile,
            split,
            role: roles.get(profile.index) ?? proposeDetail(profile, split),
        };
    });
    const hasManyNotes =
        proposals.filter(
            ({ role, profile }) => role === "note" && holdsWords(profile)
        ).length > 1;

    function keepsName(profile: Profile, role: Role): boolean {
        const { heading } = profile;
        if (!heading.text || heading.is("tags", "note", "title")) return false;
        if (role !== "note")
            return (
                shareOf(profile, isGrade) >= 0.5 ||
                holdsNumbers(profile) ||
                profile.values.some(saysNone)
            );
        return hasManyNotes || !holdsWords(profile);
    }

    const nameOf = columnNamer();
    return proposals.map(({ profile, split, role }) => ({
        index: profile.index,
        name: nameOf(profile),
        samples: profile.values.slice(0, SAMPLES),
        role,
        split,
        keepsName: keepsName(profile, role),
        isRedundant: role === "leftOut",
        isPiece: holdsPieces(profile) || (role === "date" && dates.length > 1),
        scale: proposeScale(
            listMoods(profile.counts, levelNamed),
            profile.heading.text
        ),
    }));
}
