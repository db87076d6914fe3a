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
    if (Array.isArray(value)) return toCell(joinList(value));
    // pandas silently drops whatever follows a NUL.
    if (typeof value === "string")
        return escapeText(value.replace(/\0/g, "\uFFFD"));
    return typeof value === "object" && value ? JSON.stringify(value) : value;
}

/** Whole lines of RFC 4180 CSV, the same in every locale. */
export function csvLines(rows: unknown[][]): string {
    if (rows.length === 0) return "";
    const lines = Papa.unparse(
        rows.map(row => row.map(toCell)),
        {
            newline: LINE_END,
            // Spreadsheets may also split bare text at a semicolon or a tab.
            quotes: cell => typeof cell === "string",
        }
    );
    return lines + LINE_END;
}
