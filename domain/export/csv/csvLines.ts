import Papa from "papaparse";
import { escapeText, joinList } from "@/domain/archive/csvCells";

export const LINE_END = "\r\n";

/** Without it Excel reads UTF-8 as the computer's own code page. */
export const BYTE_ORDER_MARK = "\uFEFF";

/** Where a point groups thousands, 3.125 would be read as 3125. 3.1250 is not. */
function toNumberCell(value: number) {
    const isMistakable =
        !Number.isInteger(value) && /\.\d{3}$/.test(`${value}`);
    return isMistakable ? { toString: () => `${value}0` } : value;
}

function toCell(value: unknown): unknown {
    if (typeof value === "number") return toNumberCell(value);
    if (Array.isArray(value))
        return toCell(joinList(value.map(item => String(item ?? ""))));
    // pandas silently drops whatever follows a NUL.
    if (typeof value === "string")
        return escapeText(value.replace(/\0/g, "\uFFFD"));
    return typeof value === "object" && value ? JSON.stringify(value) : value;
}

function unparse(rows: unknown[][]): string {
    return Papa.unparse(
        rows.map(row => row.map(toCell)),
        {
            newline: LINE_END,
            // Spreadsheets may also split bare text at a semicolon or a tab.
            quotes: cell => typeof cell === "string",
        }
    );
}

/** Only the daily table is wider than this, with a column for each tag. */
const WIDE_ROW = 30;

/** Nearly all of its cells are whole numbers or blank, which need none of Papa's checks. */
function wideLine(row: unknown[]): string {
    const cells = row.slice();
    for (let index = 0; index < cells.length; index++) {
        const cell = cells[index];
        if (cell === 0 || cell === null || cell === undefined) continue;
        if (!Number.isInteger(cell)) cells[index] = unparse([[cell]]);
    }
    return cells.join(",");
}

/** Whole lines of RFC 4180 CSV, the same in every locale. */
export function csvLines(rows: unknown[][]): string {
    if (!rows[0]) return "";
    const lines =
        rows[0].length > WIDE_ROW
            ? rows.map(wideLine).join(LINE_END)
            : unparse(rows);
    return lines + LINE_END;
}
