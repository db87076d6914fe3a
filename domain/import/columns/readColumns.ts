// Reads a table's rows by the roles that its columns were given.
import type { LocalDate } from "@/domain/dates/localDate";
import type { Details } from "@/domain/import/diary";
import type { Reader } from "@/domain/import/formats/format";
import { memoize } from "@/domain/import/memoize";
import { proposeScale } from "@/domain/import/scale";
import { readHeading } from "@/domain/import/table/headings";
import { cellAt, type Table, type TableRow } from "@/domain/import/table/table";
import { fold } from "@/domain/import/text";
import { splitDateAndTime } from "@/domain/import/values/dates";
import { noteFrom } from "@/domain/import/values/notes";
import { readIntensity, readNumber } from "@/domain/import/values/numbers";
import { joinHourAndMinute, readTime } from "@/domain/import/values/times";
import { readWhen } from "@/domain/import/values/when";
import {
    faceOfFeeling,
    isNoValue,
    yesOrNo,
} from "@/domain/import/values/words";
import { countEach } from "@/domain/lists/countEach";
import { findEmoji } from "@/domain/text/emoji";
import { capitalise } from "@/domain/text/wording";
import { type Column, inWords, namesIn, splitCell, withRole } from "./column";
import { partOfDayIn } from "./proposeMood";
import { amountReader, nameAndUnitOf } from "./readAmounts";

type Gathered = Omit<Details, "note"> & { notes: string[] };
type CellReader = (cell: string, row: Gathered) => unknown;

/** The end of a heading such as "Yoga? (y/n)". */
const ASKS_YES_OR_NO = /\??(?: ?\((?:y(?:es)?\/no?|[01]\/[01])\))?$/i;

/** A cell that does not fit its column goes into the note, so that it is not lost. */
function cellReader(
    table: Table,
    column: Column,
    sharesName: boolean
): CellReader | null {
    const name = inWords(column.name);
    const heading = readHeading(table.headings[column.index] ?? "");
    const withName = (cell: string) =>
        `${capitalise(name).replace(/:$/, "")}${name.endsWith("?") ? "" : ":"} ${cell}`;

    switch (column.role) {
        case "feelings":
            return (cell, row) =>
                namesIn(cell, column).forEach(each => row.feelings.push(each));
        case "tags": {
            const group =
                heading.text && !heading.is("tags")
                    ? capitalise(name)
                    : undefined;
            const tagNamed = memoize((each: string) => ({
                name: each,
                group,
            }));
            return (cell, row) =>
                namesIn(cell, column).forEach(each =>
                    row.tags.push(tagNamed(each))
                );
        }
        case "habit": {
            const tag = { name: name.replace(ASKS_YES_OR_NO, "") || name };
            const isTicked = memoize((cell: string) => {
                const number = readNumber(cell);
                return number === null ? yesOrNo(cell) : number > 0;
            });
            return (cell, row) => {
                const answer = isTicked(cell);
                if (answer === undefined) row.notes.push(withName(cell));
                // "No, too tired" is a no, and any other remark is a yes.
                if (
                    answer ??
                    isTicked(cell.split(/[\s,]/, 1).join("")) ??
                    cell !== "?"
                )
                    row.tags.push(tag);
            };
        }
        case "amount": {
            const readAmount = memoize(amountReader(table, column, sharesName));
            return (cell, row) => {
                const amount = readAmount(cell);
                if (amount) row.amounts.push(amount);
                else row.notes.push(withName(cell));
            };
        }
        case "intensity":
            return (cell, row) => {
                row.intensity = readIntensity(cell);
                if (!row.intensity) row.notes.push(withName(cell));
            };
        case "note":
            if (column.keepsName)
                return (cell, row) => row.notes.push(withName(cell));
            return heading.is("title")
                ? (cell, row) => row.notes.unshift(cell)
                : (cell, row) => row.notes.push(cell);
        default:
            return null;
    }
}

/** Gives a function that reads everything in a row but its date, time and mood. */
export function detailsReader(table: Table, columns: readonly Column[]) {
    const amountName = (column: Column) =>
        nameAndUnitOf(column).name.toLowerCase();
    const amountNames = countEach(withRole(columns, "amount").map(amountName));
    const readers = columns.flatMap(column => {
        const read = cellReader(
            table,
            column,
            amountNames.get(amountName(column)) !== 1
        );
        return read ? { index: column.index, role: column.role, read } : [];
    });

    return (row: TableRow): Details => {
        const gathered: Gathered = {
            intensity: null,
            tags: [],
            feelings: [],
            amounts: [],
            notes: [],
        };
        for (const { index, role, read } of readers) {
            // Most cells of a wide table are habits that were not done.
            if (role === "habit" && row.cells[index] === "0") continue;
            const cell = cellAt(row, index);
            if (cell && (role === "note" || !isNoValue(cell)))
                read(cell, gathered);
        }
        const { intensity, tags, feelings, amounts, notes } = gathered;
        return { intensity, tags, feelings, amounts, note: noteFrom(...notes) };
    };
}

/** Year, month and day where the headings say so. Otherwise the year goes after a day and month. */
function inDateOrder(columns: Column[]): Column[] {
    const [year, month] = (["year", "month"] as const).map(kind =>
        columns.find(({ name }) => readHeading(name).is(kind))
    );
    const others = columns.filter(
        column => column !== year && column !== month
    );
    if (!year) return columns;
    return month ? [year, month, ...others] : [...others, year];
}

function whenReader(
    table: Table,
    columns: readonly Column[],
    today: LocalDate
) {
    const dates = inDateOrder(withRole(columns, "date"));
    const times = withRole(columns, "time");
    const piecesOf = (row: TableRow, from: Column[]) =>
        from.map(({ index, isPiece }) =>
            isPiece
                ? cellAt(row, index).replace(/\.0$/, "")
                : cellAt(row, index)
        );
    function dateOf(row: TableRow) {
        const pieces = piecesOf(row, dates).map(piece =>
            splitDateAndTime(fold(piece))
        );
        return {
            date: pieces.map(([date]) => date).join(" "),
            time: pieces.map(([, time]) => time).join(""),
        };
    }
    function timeOf(row: TableRow) {
        const [time = "", minute] = piecesOf(row, times);
        return times[0]?.isPiece ? joinHourAndMinute(time, minute) : time;
    }
    // A program that has only dates writes midnight after every one of them.
    const hasTimesInDates = table.rows.some(row => {
        const { time } = dateOf(row);
        return time !== "" && readTime(time) !== "00:00";
    });

    return (row: TableRow) => {
        const { date, time } = dateOf(row);
        const when = readWhen(date, timeOf(row), today);
        return when.localTime || !hasTimesInDates || !time
            ? when
            : readWhen(date, time, today);
    };
}

/** A mood written as feelings, such as "Calm, tired", keeps them as well. */
function readMood(cell: string) {
    const names = splitCell(cell, "commas");
    const feelings = names.map(name =>
        name.replace(findEmoji(name) ?? "", "").trim()
    );
    return feelings.some(faceOfFeeling)
        ? { mood: names, feelings }
        : { mood: [cell] };
}

/** Reads the date, time and mood of a table that no app's format knows. Each mood in a row is a check-in. */
export function plainReader(
    table: Table,
    columns: readonly Column[],
    today: LocalDate
): Reader<TableRow> {
    const whenOf = whenReader(table, columns, today);
    const moodOf = memoize(readMood);
    const moods = withRole(columns, "mood").map(({ index, name }) => ({
        index,
        name,
        partOfDay: partOfDayIn(readHeading(name)),
    }));
    return {
        timeColumn: withRole(columns, "time")[0]?.name,
        proposeScale: written => proposeScale(written, moods[0]?.name),
        read(row) {
            const when = whenOf(row);
            const filled = moods.filter(
                ({ index }) => !isNoValue(cellAt(row, index))
            );
            if (filled.length === 0) return [when];
            return filled.map(({ index, partOfDay = when.partOfDay }) => ({
                ...when,
                ...moodOf(cellAt(row, index)),
                partOfDay,
            }));
        },
    };
}
