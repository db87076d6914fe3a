// A spreadsheet that expects semicolons puts each line of a comma table in one
// cell, or in several where its text has semicolons, and saves it that way. The
// same happens the other way round.
import Papa from "papaparse";
import { Refusal } from "@/domain/errors/Refusal";
import { type Header, headOf, likelyHeader } from "./header";
import { type MissplitTable, restoreQuotes, wasQuoted } from "./lostQuotes";
import { follow, ROW_START } from "./strictCsv";

type Wrapped = MissplitTable & { header: Header };

/** "March 14, 2024" is not one: its comma is a sign of lost quotes. */
const WHOLE_DATE_FIRST = /^"?\d[^,;"]{2,}\d"?[,;]\S/;

/** A spreadsheet pads each row with empty cells, to the width of the widest. */
const unpadded = (row: string[]) =>
    row.slice(0, row.findLastIndex(Boolean) + 1);

const rowsOf = (text: string, delimiter: string) =>
    Papa.parse<string[]>(text.trimEnd(), { delimiter, newline: "\n" }).data;

function wrappedIn(text: string, splitAt: string): Wrapped | null {
    const rows = rowsOf(headOf(text).join("\n"), splitAt);
    const header = likelyHeader(
        rows.map(row => unpadded(row).join(splitAt)).join("\n")
    );
    if (!header || header.separator === splitAt) return null;
    const isWrapped =
        (rows.every(row => row.length > 1) || /^"/m.test(text)) &&
        follow(ROW_START, text, {
            separator: splitAt,
            allowsWidth: () => true,
            allowsLineBreaks: true,
        });
    if (!isWrapped) return null;
    const { separator, headings } = header;
    return { splitAt, separator, width: headings.length, header };
}

/** How many rows from `start` hold one of the table's. 0 if it may have lost a quote. */
function countIntact(rows: string[][], start: number, table: Wrapped): number {
    const { splitAt, separator, width, header } = table;
    const hasWholeDate =
        header.columns.date === 0 &&
        WHOLE_DATE_FIRST.test(rows[start]?.[0] ?? "");
    let place = ROW_START;
    for (let at = start; at < rows.length; at++) {
        const cells = rows[at] ?? [];
        if (cells.some(cell => wasQuoted(cell, table))) break;
        const line = cells.join(splitAt);
        // Inside a note, a line like a row may well be one.
        if (at > start && WHOLE_DATE_FIRST.test(line)) break;
        // Rows may be short or long, where no lost quote can have made them so.
        const isBare = at === start && !line.includes('"');
        const mayBeShort = isBare || (at === start && cells.length === 1);
        const mayBeLong = isBare && hasWholeDate;
        const next = follow(place, `${line}\n`, {
            separator,
            allowsWidth: count =>
                count === width || (count < width ? mayBeShort : mayBeLong),
            allowsLineBreaks: true,
        });
        if (!next) break;
        if (next.within === "start") return at - start + 1;
        place = next;
    }
    return 0;
}

/** The table inside such a file. Any other text comes back as it is. */
export function unwrapLines(text: string): string {
    const table = wrappedIn(text, ";") ?? wrappedIn(text, ",");
    if (!table) return text;
    const rows = rowsOf(text, table.splitAt).map(unpadded);
    const headerRow = table.header.linesAbove.length - 1;

    const lines: string[] = [];
    let intactUntil = headerRow;
    for (const [at, cells] of rows.entries()) {
        if (at >= intactUntil) intactUntil = at + countIntact(rows, at, table);
        const line =
            at < intactUntil
                ? `${cells.join(table.splitAt)}\n`
                : restoreQuotes(cells, at === rows.length - 1, table);
        if (line === null) {
            throw new Refusal(
                `A spreadsheet opened this table as one column, and saved it without some of the quotation marks around row ${at + 1}. Choose the original file instead.`
            );
        }
        lines.push(line);
    }
    return lines.join("");
}
