import type { LocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import {
    checkTableSize,
    hasTooManyParts,
    MAX_CELL_LENGTH,
    MAX_CELLS,
    MAX_COLUMNS,
    MAX_ROWS,
    PastLimit,
} from "@/domain/import/limits";
import { decodeText } from "@/domain/import/text";
import { lengthOf } from "@/domain/text/length";
import { findHeader, findSeparator } from "./layout";
import { hasLostQuotes, QuotesLost, unwrapColumn } from "./oneColumn";
import { eachRow, RowTooLong } from "./parseRows";
import type { Table, TableRow } from "./table";

/** Nothing, a rule drawn in dashes, a code fence, or Excel's line that names the separator. */
const BLANK = /^(?:[`=_-]*|```\w+|sep=.?)$/;

class StrayQuote extends Refusal {
    constructor(row: number) {
        super(
            `A quotation mark in row ${row} is never closed or is out of place, so what follows it can't be told apart. Remove it and try again.`
        );
    }
}

/** In `a, "b, c"` the space would hide the quotation mark from the parser. */
function closeUpQuotes(text: string, separator: string): string {
    const quotedCell = new RegExp(`(^|[${separator}\\n]) *((?:"[^"]*")+)`, "g");
    return text.replace(quotedCell, "$1$2");
}

const isTooLong = (cell: string) =>
    cell.length > MAX_CELL_LENGTH && lengthOf(cell) > MAX_CELL_LENGTH;

function filledRows(
    text: string,
    separator: string,
    BadQuote: typeof StrayQuote
) {
    const rows: TableRow[] = [];
    let cellCount = 0;
    eachRow(text, separator, row => {
        const { number, cells, source, hasStrayQuote } = row;
        if (hasStrayQuote && source.trimEnd().includes("\n"))
            throw new BadQuote(number);
        if (cells.every(cell => BLANK.test(cell.trim()))) return;
        if (cells.some(isTooLong)) throw new RowTooLong(number);
        if (cells.findLastIndex(Boolean) >= MAX_COLUMNS)
            throw new PastLimit(
                MAX_COLUMNS,
                "columns",
                "At most 2,000 of them can be tags."
            );
        cellCount += cells.length;
        if (cellCount > MAX_CELLS)
            throw new PastLimit(
                MAX_CELLS,
                "cells",
                "Delete its empty columns, or split it into smaller files."
            );
        // The parser's list has spare room, which adds up over many rows.
        row.cells = cells.slice();
        if (rows.push(row) > MAX_ROWS + 1)
            throw new PastLimit(MAX_ROWS, "rows");
    });
    return rows;
}

/** A CSV file's headings and rows, however it was saved. */
export function readTable(bytes: Uint8Array, today: LocalDate): Table {
    checkTableSize(bytes.length);
    const written = decodeText(bytes);
    if (!/\S/.test(written)) throw new Refusal("This file is empty.");
    if (hasTooManyParts(written, /\r\n?|\n/g))
        throw new PastLimit(MAX_ROWS, "rows");

    const lines = written.split(/\r\n?/).join("\n");
    const wrapped = unwrapColumn(lines, today);
    const text = wrapped?.text ?? lines;
    const {
        separator,
        isSpaced,
        width: usualWidth,
    } = findSeparator(text, today);
    const BadQuote = wrapped ? QuotesLost : StrayQuote;
    const table = findHeader(
        filledRows(
            isSpaced ? closeUpQuotes(text, separator) : text,
            separator,
            BadQuote
        ),
        today
    );

    const width = table.headings.length || usualWidth;
    const misread = table.rows.find(row =>
        wrapped
            ? hasLostQuotes(row, { splitAt: wrapped.splitAt, width }, today)
            : row.hasStrayQuote &&
              row.cells.length !== width &&
              !isCutShort(row, width, table.rows)
    );
    if (misread) throw new BadQuote(misread.number);
    return { separator, ...table };
}

/** The last row of a file that ends inside a quoted cell. */
function isCutShort(row: TableRow, width: number, rows: TableRow[]): boolean {
    return (
        row === rows.at(-1) &&
        row.cells.length < width &&
        !row.source.endsWith("\n")
    );
}
