// Tables that are not quite CSV, as people, spreadsheets and Daylio write them.
import { formatOf } from "./columns";
import type { Header } from "./header";

/** With `a, "b, c"` the space would hide the quote from the parser. */
export function closeUpQuotes(body: string, { separator, headings }: Header) {
    if (!headings.slice(1).every(heading => heading.startsWith(" ")))
        return body;
    const quotedCell = new RegExp(`(^|[${separator}\\n]) *((?:"[^"]*")+)`, "g");
    return body.replace(quotedCell, "$1$2");
}

/** Gives a row's surplus cells back to the text whose bare commas made them. */
export function rejoinOverflow(
    cells: string[],
    source: string,
    { separator, headings, columns }: Header
): string[] {
    const last = headings.length - 1;
    const surplus = cells.length - headings.length;
    if (surplus <= 0) return cells;
    const joinedAt = (column: number) => [
        ...cells.slice(0, column),
        cells.slice(column, column + surplus + 1).join(separator),
        ...cells.slice(column + surplus + 1),
    ];

    // Daylio quotes every cell after the mood, but never the mood's own name.
    const { mood = 0, note, tags } = columns;
    const firstQuoted = source
        .split(separator)
        .findIndex(cell => cell.startsWith('"'));
    if (
        formatOf(columns) === "daylio-csv" &&
        firstQuoted === mood + surplus + 1 &&
        source.trimEnd().endsWith('"')
    )
        return joinedAt(mood);

    const hasText = cells.slice(last + 1).some(cell => cell.trim() !== "");
    return hasText && (last === note || last === tags) ? joinedAt(last) : cells;
}

/** Doubles the quotes in a last cell like `"It was "fine", I guess"`. */
export function lastCellEscaper({ separator, headings }: Header) {
    const cell = `(?:"[^"]*"|[^"${separator}]*)[${separator}]`;
    const shape = new RegExp(`^((?:${cell}){${headings.length - 1}})"([^]*)"$`);
    return (line: string) =>
        line.replace(shape, (whole, before: string, text: string) =>
            text.replaceAll('""', "").includes('"')
                ? `${before}"${text.replaceAll('"', '""')}"`
                : whole
        );
}
