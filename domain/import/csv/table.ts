import Papa from "papaparse";
import { findHeader, type Header } from "./header";

/** `number` is the row's number in a spreadsheet. */
export type TableRow = { number: number; cells: string[] };

/** Nothing but spaces, or a rule drawn in dashes or backticks. */
const BLANK = /^[\s`=_-]*$/;

/** With `a, "b, c"` the space would hide the quote from the parser. */
function closeUpQuotes(body: string, { separator, headings }: Header) {
    if (!headings.slice(1).every(heading => heading.startsWith(" ")))
        return body;
    const quotedCell = new RegExp(`([${separator}]) *((?:"[^"]*")+)`, "g");
    return body.replace(quotedCell, "$1$2");
}

function splitRows(body: string, header: Header): string[][] {
    const config = { delimiter: header.separator, newline: "\n" } as const;
    const { date = 0, mood = 0 } = header.columns;
    const cell = `[^${header.separator}\\n]*[${header.separator}]`;
    const rowStart = new RegExp(`\\n(?=(?:${cell}){${Math.max(date, mood)}})`);
    const rows: string[][] = [];
    let start = 0;
    Papa.parse<string[]>(body, {
        ...config,
        step({ data, errors, meta }) {
            if (errors.length === 0) rows.push(data);
            // A stray quote runs on into the rows below. Read each on its own.
            else {
                for (const row of body
                    .slice(start, meta.cursor)
                    .split(rowStart))
                    rows.push(
                        ...Papa.parse<string[]>(row.trimEnd(), config).data
                    );
            }
            start = meta.cursor;
        },
    });
    return rows;
}

/** Commas typed without quotes in a last column of text still belong to it. */
function rejoinOverflow(cells: string[], header: Header): string[] {
    const last = header.headings.length - 1;
    const { note, tags } = header.columns;
    const overflows = cells.slice(last + 1).some(cell => cell.trim() !== "");
    if (!overflows || (last !== note && last !== tags)) return cells;
    return [...cells.slice(0, last), cells.slice(last).join(header.separator)];
}

export function readTable(fileText: string) {
    const text = fileText.replace(/\r\n?/g, "\n");
    const header = findHeader(text);
    const above = header.linesAbove.map(line => `${line}\n`).join("");
    const body = closeUpQuotes(text.slice(above.length), header);
    const rows: TableRow[] = splitRows(body, header)
        .map((cells, index) => ({
            number: header.linesAbove.length + index + 1,
            cells: rejoinOverflow(cells, header).map(cell => cell.trim()),
        }))
        .filter(({ cells }) => !cells.every(cell => BLANK.test(cell)));
    return { header, rows };
}
