/**
 * Text that a spreadsheet could run as a formula. Such text is written after
 * an apostrophe. Apostrophes that the user put before it count too, so that
 * taking one off always gives back what was written.
 */
export const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** The text that one of our own cells stands for. */
export function unescapeFormula(cell: string): string {
    return cell.startsWith("'") && FORMULA_START.test(cell)
        ? cell.slice(1)
        : cell;
}

const LIST_SEPARATOR = " | ";

/** Several values in one cell. A bar inside a value is written `\|`. */
export function joinList(values: readonly string[]): string {
    return values
        .map(value => value.replace(/\|/g, "\\|"))
        .join(LIST_SEPARATOR);
}

export function splitList(cell: string): string[] {
    if (cell === "") return [];
    return cell.split(LIST_SEPARATOR).map(value => value.replace(/\\\|/g, "|"));
}
