import Papa from "papaparse";
import { Refusal } from "@/domain/errors/Refusal";
import { formatCount } from "@/domain/text/wording";
import { findHeader, type Header } from "./header";
import { closeUpQuotes, lastCellEscaper, rejoinOverflow } from "./repairs";
import { unwrapLines } from "./unwrapLines";

/** Fifty a day for ten years. Many more would not fit in a phone's memory. */
export const MAX_ROWS = 200_000;

/** `number` is the row's number in a spreadsheet. */
type TableRow = { number: number; cells: string[] };

/** Nothing, or a rule drawn in dashes or backticks. */
const BLANK = /^[`=_-]*$/;

function eachRow(
    body: string,
    header: Header,
    take: (row: string[], source: string) => void
) {
    const config = { delimiter: header.separator, newline: "\n" } as const;
    const { date = 0, mood = 0 } = header.columns;
    const cell = `[^${header.separator}\\n]*[${header.separator}]`;
    const rowStart = new RegExp(`\\n(?=(?:${cell}){${Math.max(date, mood)}})`);
    const escapeLastCell = lastCellEscaper(header);
    let start = 0;
    Papa.parse<string[]>(body, {
        ...config,
        step({ data, errors, meta }) {
            const source = body.slice(start, meta.cursor);
            start = meta.cursor;
            if (errors.length === 0) return take(data, source);
            // A stray quote runs on into the rows below. Read each on its own.
            for (const line of source.split(rowStart))
                for (const row of Papa.parse<string[]>(
                    escapeLastCell(line.trimEnd()),
                    config
                ).data)
                    take(row, line);
        },
    });
}

export function readTable(fileText: string) {
    const text = unwrapLines(fileText.replace(/\r\n?/g, "\n"));
    const header = findHeader(text);
    const above = header.linesAbove.map(line => `${line}\n`).join("");
    const rows: TableRow[] = [];
    let number = header.linesAbove.length;

    const body = closeUpQuotes(text.slice(above.length), header);
    eachRow(body, header, (row, source) => {
        number += 1;
        const cells = rejoinOverflow(row, source, header).map(cell =>
            cell.trim()
        );
        if (cells.every(cell => BLANK.test(cell))) return;
        if (rows.length === MAX_ROWS) {
            throw new Refusal(
                `This table has more than the ${formatCount(MAX_ROWS)} rows that Moonpond can read at once.`
            );
        }
        rows.push({ number, cells });
    });
    if (rows.length === 0)
        throw new Refusal("This table has headings but no rows under them.");
    return { header, rows };
}
