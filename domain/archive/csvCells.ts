import { passesForValue } from "./passesForValue";

const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/**
 * Apostrophes that the user put in front do not count, so that taking one off
 * always gives back what was written.
 */
function needsEscape(text: string): boolean {
    const rest = text.replace(/^'+/, "");
    return FORMULA_START.test(rest) || passesForValue(rest.trim());
}

/** Puts an apostrophe before text that a spreadsheet would run or change. */
export function escapeText(text: string): string {
    return needsEscape(text) ? `'${text}` : text;
}

/** The text that one of our own cells stands for. */
export function unescapeText(cell: string): string {
    return cell.startsWith("'") && needsEscape(cell) ? cell.slice(1) : cell;
}

/** Several values in one cell. A bar inside a value is written `\|`. */
export function joinList(values: readonly string[]): string {
    return values.map(value => value.replace(/\|/g, "\\|")).join(" | ");
}

export function splitList(cell: string): string[] {
    if (cell === "") return [];
    return cell.split(/\s\|\s/).map(value => value.replace(/\\\|/g, "|"));
}
