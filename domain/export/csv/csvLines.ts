import Papa from "papaparse";
import { FORMULA_START, joinList } from "../../archive/csvCells";

export const LINE_END = "\r\n";

/** Without it Excel reads UTF-8 as the computer's own code page. */
export const BYTE_ORDER_MARK = "\uFEFF";

function toCell(value: unknown): unknown {
    // pandas silently drops whatever follows a NUL.
    if (typeof value === "string") return value.replace(/\0/g, "\uFFFD");
    if (typeof value !== "object" || value === null) return value;
    return Array.isArray(value) ? joinList(value) : JSON.stringify(value);
}

/** Whole lines of RFC 4180 CSV, the same in every locale. */
export function csvLines(rows: unknown[][]): string {
    if (rows.length === 0) return "";
    const lines = Papa.unparse(
        rows.map(row => row.map(toCell)),
        {
            newline: LINE_END,
            escapeFormulae: FORMULA_START,
            // Spreadsheets may also split bare text at a semicolon or a tab.
            quotes: cell => typeof cell === "string",
        }
    );
    return lines + LINE_END;
}
