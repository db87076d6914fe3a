// A spreadsheet takes the quotes off any cell that starts with one. If it split
// the lines at the wrong separator, those were the quotes that keep rows apart.
import { follow, type Place, ROW_START } from "./strictCsv";

/** A table that a spreadsheet has split at the wrong separator. */
export type MissplitTable = {
    /** The spreadsheet's separator. */
    splitAt: string;
    /** The table's own. */
    separator: string;
    width: number;
};

/** One guess at what some cells were before the spreadsheet read them. */
type Reading = {
    text: string;
    place: Place;
    repairs: number;
    /** Another guess fits just as well. */
    hasRival: boolean;
};

const CUTS_TRIED = 100;

/** Only quotes, now gone, could have kept either of these inside a cell. */
export const wasQuoted = (cell: string, { splitAt }: MissplitTable) =>
    cell.includes("\n") || cell.includes(splitAt);

const opened = (text: string) => `"${text.replaceAll('"', '""')}`;

/** Where a quoted part may have ended: at the edge of one of the table's cells. */
function cutsIn(cell: string, { splitAt, separator }: MissplitTable): number[] {
    const start = Math.max(
        cell.lastIndexOf("\n"),
        cell.lastIndexOf(splitAt),
        0
    );
    const cuts = [];
    let isAtEdge = false;
    for (let at = start; at < cell.length && cuts.length < CUTS_TRIED; at++) {
        const [before, after = separator] = [cell[at], cell[at + 1]];
        if (before !== '"') isAtEdge = before === separator || before === "\n";
        if (after === separator || (isAtEdge && after !== '"'))
            cuts.push(at + 1);
    }
    return cuts;
}

/**
 * All that a cell may have been. Excel quotes up to the next lone quote or, if
 * there is none, to the end of the file. LibreOffice quotes to the end of the cell.
 */
function formsOf(cell: string, endsFile: boolean, table: MissplitTable) {
    const forms = new Set([`"${cell}"`]);
    for (const cut of cutsIn(cell, table))
        forms.add(`${opened(cell.slice(0, cut))}"${cell.slice(cut)}`);
    if (endsFile) forms.add(opened(cell.trimEnd()));
    if (wasQuoted(cell, table)) return forms;
    if (endsFile) forms.add(`${cell}${table.splitAt}"`);
    return forms.add(cell);
}

/** Quotes around a lone separator, or around a line's first few cells, fit only by chance. */
function chanceFit({ separator }: MissplitTable) {
    const [edge, quote] = [`[${separator}]`, '"(?:"")*'];
    return new RegExp(
        `${edge}${quote}${edge}${quote}${edge}|^"(?:[^"]|"")*${edge}(?! )`
    );
}

/**
 * The lines behind one of the spreadsheet's rows, if the fewest repairs make
 * full rows of it in just one way. No repair puts a line break inside a cell,
 * so none can make one row part of another.
 */
export function restoreQuotes(
    cells: readonly string[],
    isLastRow: boolean,
    table: MissplitTable
): string | null {
    const grammar = {
        separator: table.separator,
        allowsWidth: (width: number) => width === table.width,
        allowsLineBreaks: false,
    };
    const byChance = chanceFit(table);
    let readings: Reading[] = [
        { text: "", place: ROW_START, repairs: 0, hasRival: false },
    ];
    for (const [index, cell] of cells.entries()) {
        const isLast = index === cells.length - 1;
        const bestAt = new Map<string, Reading>();
        for (const form of formsOf(cell, isLastRow && isLast, table)) {
            const more =
                (index > 0 ? table.splitAt : "") + form + (isLast ? "\n" : "");
            if (byChance.test(more)) continue;
            for (const reading of readings) {
                const place = follow(reading.place, more, grammar);
                if (!place) continue;
                const key = `${place.column} ${place.within}`;
                const repairs = reading.repairs + (form === cell ? 0 : 1);
                const best = bestAt.get(key);
                if (best?.repairs === repairs) best.hasRival = true;
                if (best && best.repairs <= repairs) continue;
                const text = reading.text + more;
                bestAt.set(key, { ...reading, text, place, repairs });
            }
        }
        readings = [...bestAt.values()];
    }
    return readings.find(({ hasRival }) => !hasRival)?.text ?? null;
}
