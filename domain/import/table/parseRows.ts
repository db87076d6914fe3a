import Papa from "papaparse";
import { Refusal } from "@/domain/errors/Refusal";
import { MAX_CELL_LENGTH } from "@/domain/import/limits";
import { formatCount } from "@/domain/text/wording";
import type { TableRow } from "./table";

/** The text is parsed in pieces, so that an endless row is refused before it fills the memory. */
const PIECE_LENGTH = 250_000;
const MOST_PIECES_IN_A_ROW = 2;

export class RowTooLong extends Refusal {
    constructor(row: number) {
        super(
            `Row ${row} is longer than Moonpond can read. A cell can hold ${formatCount(MAX_CELL_LENGTH)} characters. Shorten it, or look there for a quotation mark that is never closed.`
        );
    }
}

/** Hands over every row, empty ones too, until `take` returns false. */
export function eachRow(
    text: string,
    separator: string,
    take: (row: TableRow) => boolean | void
): void {
    let number = 0;
    let start = 0;
    let piecesInRow = 0;
    // Papa's types allow `chunk` only for files, but it streams text in the same way.
    const inPieces = {
        chunkSize: PIECE_LENGTH,
        chunk() {
            piecesInRow += 1;
            if (piecesInRow > MOST_PIECES_IN_A_ROW)
                throw new RowTooLong(number + 1);
        },
    };
    Papa.parse<string[]>(text, {
        ...(inPieces as object),
        delimiter: separator,
        newline: "\n",
        step({ data: cells, errors, meta }, parser) {
            const source = text.slice(start, meta.cursor);
            number += 1;
            start = meta.cursor;
            piecesInRow = 0;
            const hasStrayQuote = errors.length > 0;
            if (take({ number, cells, source, hasStrayQuote }) === false)
                parser.abort();
        },
    });
}
