import type { Scale } from "@/domain/import/diary";
import { oneLine } from "@/domain/text/spacing";
import { capitalise } from "@/domain/text/wording";

/** What a column can be read as. A `habit` is one tag, named by the heading. */
export const ROLES = [
    "date",
    "time",
    "mood",
    "feelings",
    "tags",
    "habit",
    "amount",
    "intensity",
    "note",
    "leftOut",
] as const;

export type Role = (typeof ROLES)[number];

/** What a list of tags or feelings can be split on. */
export const SPLITS = {
    commas: /[,;，；、\n]/,
    semicolons: /[;；\n]/,
    bars: /\|/,
    slashes: /\//,
    pluses: /\+/,
    spaces: /\s/,
    nothing: null,
};

export type Split = keyof typeof SPLITS;

export type Column = {
    /** Its place in the table, from 0. */
    index: number;
    /** Its heading, or "Column 3". No two columns have the same name. */
    name: string;
    /** A few of its values. Empty if the column is. */
    samples: string[];
    role: Role;
    split: Split;
    /** Tags and notes start with the column's name, as in "Sleep quality: poor". */
    keepsName: boolean;
    /** It says nothing that the other columns do not. */
    isRedundant: boolean;
    /** It could be one piece of a date or a time, such as the month or the minute. */
    isPiece: boolean;
    /** The scale that would be proposed if it held the mood. */
    scale: Scale | null;
};

export const withRole = (columns: readonly Column[], role: Role) =>
    columns.filter(column => column.role === role);

export function splitCell(cell: string, split: Split): string[] {
    const mark = SPLITS[split];
    return (mark ? cell.split(mark) : [cell])
        .map(piece => piece.trim())
        .filter(Boolean);
}

/** "sleep_quality" becomes "sleep quality". */
export const inWords = (name: string) =>
    oneLine(name.replaceAll("_", " ")) || name;

/** A program may write a list as `['work', 'gym']`. */
const withoutListMarks = (cell: string) =>
    /^\[[^[\]]*\]$/.test(cell)
        ? cell
              .slice(1, -1)
              .replace(/^['"]|['"]$/g, "")
              .replace(/['"], ?['"]/g, ",")
        : cell;

/** The tags or feelings that one of a column's cells gives. */
export function namesIn(
    cell: string,
    { name, role, split, keepsName }: Column
): string[] {
    return splitCell(withoutListMarks(cell), split).map(piece =>
        role === "tags" && keepsName
            ? `${capitalise(inWords(name))}: ${piece.toLowerCase()}`
            : piece
    );
}

/** A row has one date, time and intensity, so the column that held it before is left out. */
export function withColumn(
    columns: readonly Column[],
    changed: Column
): Column[] {
    const givesWay = ({ role, isPiece }: Column) =>
        role === changed.role &&
        (role === "intensity" ||
            ((role === "date" || role === "time") &&
                !(isPiece && changed.isPiece)));
    return columns.map(column => {
        if (column.index === changed.index) return changed;
        return givesWay(column) ? { ...column, role: "leftOut" } : column;
    });
}
