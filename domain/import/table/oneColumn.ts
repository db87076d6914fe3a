// A spreadsheet that expects semicolons puts each line of a comma table in one
// cell, or in several where its text has semicolons, and saves it that way. The
// same happens the other way round. It also takes the quotation marks off any of
// those cells that starts with one, and there is no sure way to put them back.
import type { LocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import { looksLikeDate } from "@/domain/import/values/dates";
import { findSeparator, firstRows } from "./layout";
import { eachRow } from "./parseRows";
import { cellAt, type TableRow } from "./table";

export class QuotesLost extends Refusal {
    constructor(row: number) {
        super(
            `A spreadsheet opened this table as one column, and saved it without some of the quotation marks around row ${row}. Choose the original file instead.`
        );
    }
}

/** A spreadsheet pads each row with empty cells, to the width of the widest. */
const lineOf = ({ cells }: TableRow, splitAt: string) =>
    cells.slice(0, cells.findLastIndex(Boolean) + 1).join(splitAt);

/** A spreadsheet doubles every quotation mark inside a cell. */
const isFromSpreadsheet = ({ cells, source, hasStrayQuote }: TableRow) =>
    !hasStrayQuote &&
    cells.every(
        cell =>
            !cell.includes('"') ||
            source.includes(`"${cell.replaceAll('"', '""')}"`)
    );

function holdsTable(text: string, splitAt: string, today: LocalDate): boolean {
    const rows = firstRows(text, splitAt);
    const isPadded =
        rows.every(row => row.cells.length > 1) &&
        rows.some(row => row.cells.at(-1) === "");
    if (!isPadded && !/^"/m.test(text)) return false;
    const inner = findSeparator(
        rows.map(row => lineOf(row, splitAt)).join("\n"),
        today
    );
    return (
        inner.separator !== splitAt &&
        inner.width > 1 &&
        rows.some(row => !lineOf(row, splitAt).includes(splitAt))
    );
}

function unwrapAt(text: string, splitAt: string) {
    const lines: string[] = [];
    let isSpreadsheets = true;
    let damagedRow: number | undefined;
    eachRow(text, splitAt, row => {
        // Only quotation marks, now gone, could have kept these inside a cell.
        if (
            row.cells.some(
                cell => cell.includes("\n") || cell.includes(splitAt)
            )
        )
            damagedRow ??= row.number;
        lines.push(lineOf(row, splitAt));
        isSpreadsheets = isFromSpreadsheet(row);
        return isSpreadsheets;
    });
    if (!isSpreadsheets) return null;
    if (damagedRow) throw new QuotesLost(damagedRow);
    return { text: lines.join("\n"), splitAt };
}

/** The table inside such a file, and the spreadsheet's separator. Null for any other file. */
export function unwrapColumn(text: string, today: LocalDate) {
    const splitAt = [";", ","].find(mark => holdsTable(text, mark, today));
    return splitAt ? unwrapAt(text, splitAt) : null;
}

/** Whether a row of the table inside shows that it once had more quotation marks. */
export function hasLostQuotes(
    row: TableRow,
    { splitAt, width }: { splitAt: string; width: number },
    today: LocalDate
): boolean {
    const hasUnpairedQuote = (cell: string) => cell.split('"').length % 2 === 0;
    // Inside a note, a line that starts with a date may well be a swallowed row.
    const startsLikeRow = (line: string) =>
        looksLikeDate(/^"*([^,;"]*)"*[,;]\S/.exec(line)?.[1] ?? "", today);
    const isFirstCellSplit =
        row.cells.length > width &&
        (row.source.includes('"') || !looksLikeDate(cellAt(row, 0), today));
    return (
        row.hasStrayQuote ||
        isFirstCellSplit ||
        row.source.split("\n").slice(1).some(startsLikeRow) ||
        row.cells.some(cell => cell.includes(splitAt) && hasUnpairedQuote(cell))
    );
}
