import { headingKey } from "./headings";

export type TableRow = {
    /** The row's number in a spreadsheet. */
    number: number;
    /** As they were written, with any spaces around them. */
    cells: string[];
    /** The row's text in the file. */
    source: string;
    /** A quotation mark is not where CSV allows one. */
    hasStrayQuote: boolean;
};

export type Table = {
    separator: string;
    /** Titles and the like, which stand above the header. */
    above: TableRow[];
    /** Empty if the table has no header. */
    headings: string[];
    rows: TableRow[];
};

export const cellAt = (row: TableRow, index: number | undefined) =>
    index === undefined ? "" : (row.cells[index]?.trim() ?? "");

export const filledCells = (row: TableRow) =>
    row.cells.map(cell => cell.trim()).filter(Boolean);

/** Takes headings as `headingKey` gives them. */
export function hasHeadings({ headings }: Table, ...keys: string[]): boolean {
    const present = headings.map(headingKey);
    return keys.every(key => present.includes(key));
}

/** Gives a function that finds a row's cell by its heading's key. A missing cell is empty. */
export function cellFinder({ headings }: Table) {
    // Reversed, so that the first of two columns with one heading is found.
    const places = new Map(
        headings
            .map((heading, index) => [headingKey(heading), index] as const)
            .reverse()
    );
    return (row: TableRow, key: string) => cellAt(row, places.get(key));
}

/** Where the first column with each of these keys is. */
export function placesOf(
    { headings }: Table,
    keys: readonly string[]
): number[] {
    const present = headings.map(headingKey);
    return keys.map(key => present.indexOf(key)).filter(index => index >= 0);
}

/** Gives a row's surplus cells back to the column whose bare separators made them. */
export function joinSurplus(
    row: TableRow,
    column: number,
    table: Table
): TableRow {
    const cells = [...row.cells];
    const pieces = cells.splice(
        column,
        cells.length - table.headings.length + 1
    );
    cells.splice(column, 0, pieces.join(table.separator));
    return { ...row, cells };
}
