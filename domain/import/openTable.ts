import type { LocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import { excerpt } from "@/domain/text/clip";
import { countOf, listOf } from "@/domain/text/wording";
import type { Progress } from "@/domain/work/progress";
import { buildDiary } from "./buildDiary";
import { type Column, type Role, ROLES, withRole } from "./columns/column";
import { proposeColumns } from "./columns/proposeColumns";
import { detailsReader, plainReader } from "./columns/readColumns";
import { type Diary, joinDetails } from "./diary";
import type { TableReader } from "./formats/format";
import { limitChecker, MAX_ROWS, PastLimit } from "./limits";
import type { LeftBehind } from "./skipped";
import { readHeading } from "./table/headings";
import {
    filledCells,
    joinSurplus,
    type Table,
    type TableRow,
} from "./table/table";
import { quoted } from "./text";

/** A table whose columns the user has yet to check. */
export type OpenTable = {
    kind: "table";
    table: Table;
    today: LocalDate;
    /** Set if an app wrote the table. Its format reads the columns that it knows. */
    known: { app: string; reader: TableReader } | null;
    /** A proposal for every other column. */
    columns: Column[];
};

const CELLS_IN_EXCERPT = 5;
const CELL_EXCERPT_LENGTH = 40;
const EXCERPT_LENGTH = 80;

/** Someone who types a table leaves the quotation marks off a last column of text. */
function withLastColumnWhole(table: Table): Table {
    const last = table.headings.length - 1;
    if (!readHeading(table.headings[last] ?? "").mentions("note", "tags"))
        return table;
    const overflows = ({ cells }: TableRow) =>
        cells.slice(last + 1).some(cell => cell.trim());
    return {
        ...table,
        rows: table.rows.map(row =>
            overflows(row) ? joinSurplus(row, last, table) : row
        ),
    };
}

/** The roles that the user can choose from. An app's format reads when and how they felt. */
export function rolesFor({ known }: OpenTable): Role[] {
    return ROLES.filter(
        role => !known || !["date", "time", "mood"].includes(role)
    );
}

/** The date or the mood, if no column has been given that role. */
export function missingRole({ known }: OpenTable, columns: readonly Column[]) {
    const needed = known ? [] : (["date", "mood"] as const);
    return needed.find(role => withRole(columns, role).length === 0);
}

export function openTable(
    written: Table,
    known: OpenTable["known"],
    today: LocalDate
): OpenTable {
    const table = withLastColumnWhole(known?.reader.table ?? written);
    const columns = proposeColumns(table, today, known?.reader.columns);
    const open: OpenTable = { kind: "table", table, today, known, columns };
    if (missingRole(open, columns) === "date") {
        throw new Refusal(
            table.headings.some(heading => readHeading(heading).is("mood"))
                ? "This table has no date column. Give each row a date, such as 2024-03-14, and try again."
                : "This isn't a file that Moonpond can read. Choose an export from a mood app, or a UTF-8 CSV with a date and a mood in each row."
        );
    }
    if (table.rows.length === 0)
        throw new Refusal("This table has headings but no rows under them.");
    return open;
}

function whyLeftOut({
    samples,
    isRedundant,
}: Column): [one: string, many: string] {
    if (samples.length === 0) return ["empty column", "empty columns"];
    return isRedundant
        ? ["column that adds nothing new", "columns that add nothing new"]
        : ["column that you left out", "columns that you left out"];
}

function leftBehindOf(
    { above }: Table,
    columns: readonly Column[]
): LeftBehind[] {
    const leftOut = withRole(columns, "leftOut");
    const reasons = new Map(leftOut.map(whyLeftOut));
    return [
        ...Array.from(reasons, ([one, many]) => {
            const names = leftOut
                .filter(column => whyLeftOut(column)[0] === one)
                .map(({ name }) => quoted(excerpt(name, EXCERPT_LENGTH)));
            return {
                title: countOf(names.length, one, many),
                detail: listOf(names),
            };
        }),
        ...above.map(row => ({
            title: `Row ${row.number}, above the table`,
            detail: excerpt(filledCells(row).join(", "), EXCERPT_LENGTH),
        })),
    ];
}

/** A quick pass that leaves out dates and notes, so that a refusal comes before the slow reading. */
function checkLimits({ table, known }: OpenTable, columns: readonly Column[]) {
    // A row with several moods is read as one row for each, and one for its details.
    const moods = withRole(columns, "mood").length;
    const mostRows = moods > 1 ? Math.floor(MAX_ROWS / (moods + 1)) : MAX_ROWS;
    if (table.rows.length > mostRows) throw new PastLimit(mostRows, "rows");

    const check = limitChecker();
    const listsOf = detailsReader(
        table,
        columns.filter(({ role }) => role !== "note")
    );
    for (const row of table.rows) {
        const ofFormat = known?.reader.listsOf?.(row);
        check(ofFormat ? joinDetails([ofFormat, listsOf(row)]) : listsOf(row));
    }
}

/** Reads the table with its columns as the user left them. */
export async function readOpenTable(
    open: OpenTable,
    columns: readonly Column[],
    progress: Progress
): Promise<{ kind: "diary"; diary: Diary }> {
    const { table, known, today } = open;
    const missing = missingRole(open, columns);
    if (missing)
        throw new Refusal(
            `This table has no ${missing} column, and a check-in needs one.`
        );
    const reader = known?.reader ?? plainReader(table, columns, today);
    checkLimits(open, columns);
    const detailsOf = detailsReader(table, columns);

    const diary = await buildDiary(
        {
            ...reader,
            app: known?.app ?? null,
            items: table.rows,
            leftBehind: [
                ...leftBehindOf(table, columns),
                ...(reader.leftBehind ?? []),
            ],
            describe: ({ number, cells }) => ({
                place: `Row ${number}`,
                excerpt: cells
                    .filter(Boolean)
                    .slice(0, CELLS_IN_EXCERPT)
                    .map(cell => excerpt(cell.trim(), CELL_EXCERPT_LENGTH))
                    .join(", "),
            }),
            read(row) {
                const checkIns = reader.read(row);
                const [first = {}] = checkIns;
                const details = detailsOf(row);
                // Any of several moods may be skipped, so their row's details belong to the day.
                return checkIns.length > 1
                    ? [
                          ...checkIns,
                          { ...first, ...details, mood: [], kind: "detail" },
                      ]
                    : [Object.assign(first, joinDetails([first, details]))];
            },
        },
        progress
    );
    return { kind: "diary", diary };
}
