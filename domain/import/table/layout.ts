// Finds a table's separator and header from its first rows. Both go by where the
// dates are, so neither needs a heading in a language that we know.
import type { LocalDate } from "@/domain/dates/localDate";
import { looksLikeDate } from "@/domain/import/values/dates";
import { commonest } from "@/domain/lists/countEach";
import { readHeading } from "./headings";
import { eachRow } from "./parseRows";
import { filledCells, type Table, type TableRow } from "./table";

const SEPARATORS = [",", ";", "\t", "|"];
const ROWS_SEARCHED = 60;
const CHARACTERS_SEARCHED = 120_000;
/** A date or a telling heading is near one end of even the widest table. */
const CELLS_SEARCHED = 30;

const isSearched = (index: number, { length }: readonly string[]) =>
    index < CELLS_SEARCHED || index >= length - CELLS_SEARCHED;

const datePlacesIn = ({ cells }: TableRow, today: LocalDate) =>
    [...cells.keys()].filter(
        index =>
            isSearched(index, cells) &&
            looksLikeDate(cells[index]?.trim() ?? "", today)
    );

export function firstRows(text: string, separator: string): TableRow[] {
    const rows: TableRow[] = [];
    eachRow(text.trimStart().slice(0, CHARACTERS_SEARCHED), separator, row => {
        if (row.source.trim()) rows.push(row);
        return rows.length < ROWS_SEARCHED;
    });
    return rows;
}

const headingsIn = ({ cells }: TableRow) =>
    cells.filter((_, index) => isSearched(index, cells)).map(readHeading);

function namesDateAndMood(row: TableRow): boolean {
    const headings = headingsIn(row);
    return (
        headings.some(each => each.is("date")) &&
        headings.some(each => each.is("mood"))
    );
}

/**
 * The separator that gives a header with a date and a mood. Failing that, the one
 * that sets a date apart in the most rows, and then gives the most even rows.
 */
export function findSeparator(text: string, today: LocalDate) {
    const tries = SEPARATORS.map(separator => {
        const rows = firstRows(text, separator).filter(
            row => row.cells.length > 1
        );
        const width = commonest(rows.map(row => row.cells.length)) ?? 0;
        const count = (test: (row: TableRow) => unknown) =>
            rows.filter(test).length;
        const undated = rows.filter(
            row => datePlacesIn(row, today).length === 0
        );
        return {
            separator,
            width,
            hasHeader: undated.some(namesDateAndMood),
            datedRows: rows.length - undated.length,
            evenness: rows.length + count(row => row.cells.length === width),
            isSpaced:
                count(row => row.cells[1]?.startsWith(" ")) > rows.length / 2,
        };
    });
    return tries.reduce((best, next) => {
        const gain =
            Number(next.hasHeader) - Number(best.hasHeader) ||
            next.datedRows - best.datedRows ||
            next.evenness - best.evenness ||
            next.width - best.width;
        return gain > 0 ? next : best;
    });
}

/** Parts the rows into the header, what stands above it and what follows it. */
export function findHeader(
    rows: TableRow[],
    today: LocalDate
): Omit<Table, "separator"> {
    const first = rows.slice(0, ROWS_SEARCHED);
    const datePlaces = first.map(row => datePlacesIn(row, today));
    const dateColumn = commonest(datePlaces.flat().reverse()) ?? 0;
    const firstDated = datePlaces.findIndex(places =>
        places.includes(dateColumn)
    );

    /** 0 for a row that cannot be the header. */
    function scoreAsHeader(row: TableRow, place: number): number {
        const cells = filledCells(row);
        const named = headingsIn(row).filter(heading =>
            heading.is(
                "date",
                "year",
                "month",
                "day",
                "time",
                "mood",
                "tags",
                "note"
            )
        ).length;
        const isAboveData = firstDated < 0 || place < firstDated;
        const hasValues = cells.some(cell => /^[\d\s.,:/+-]+$/.test(cell));
        // A line such as "Exported on 1 May 2024" has a date too, but few cells.
        const isWidestSoFar = first
            .slice(0, place)
            .every(above => filledCells(above).length < cells.length);
        const isPossible =
            row.cells.length > 1 &&
            datePlaces[place]?.length === 0 &&
            (isAboveData
                ? named > 0 || !hasValues
                : (named > 1 || isWidestSoFar) && !hasValues);
        return isPossible ? cells.length + 2 * named : 0;
    }

    const scores = first.map(scoreAsHeader);
    const place = scores.indexOf(Math.max(1, ...scores));
    const header = rows[place];
    if (header) {
        return {
            above: rows.slice(0, place),
            headings: header.cells.map(cell => cell.trim()),
            rows: rows.slice(place + 1),
        };
    }
    // A damaged row above the first date is still a row, to be read or reported.
    const start = first.findIndex(
        (row, index) => index === firstDated || /^\W*\d/.test(row.source)
    );
    const above = rows.slice(0, Math.max(start, 0));
    return { above, headings: [], rows: rows.slice(above.length) };
}
