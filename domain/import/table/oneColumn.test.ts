import fc from "fast-check";
import Papa from "papaparse";
import { addDays } from "@/domain/dates/localDate";
import { readTable } from "./readTable";

const CAUSE = /opened this table as one column.* row \d+/;

/** A cell as each spreadsheet finds it: a quoted part, then a bare one. */
const CELLS = {
    Excel: at => `(?:"((?:[^"]|"")*)(?:"(?!")|$))?([^${at}\\n]*)`,
    LibreOffice: at => `(?:"((?:[^"]|""|"(?!["${at}\\n]))*)"|([^${at}\\n]*))`,
};

/** Opens a table at the wrong separator, and saves it again. */
function resave(text, spreadsheet = "Excel", splitAt = ";") {
    const cell = new RegExp(
        `(?!$)${CELLS[spreadsheet](splitAt)}(${splitAt}|\\n|$)`,
        "g"
    );
    const rows = [[]];
    for (const [, quoted = "", bare = "", end] of text.matchAll(cell)) {
        rows.at(-1).push(quoted.replaceAll('""', '"') + bare);
        if (end === "\n") rows.push([]);
    }
    const length = Math.max(...rows.map(row => row.length));
    return Papa.unparse(
        rows
            .filter(row => row.length > 0)
            .map(row => Array.from({ length }, (_, at) => row[at] ?? "")),
        { delimiter: splitAt }
    );
}

const cellsIn = text =>
    readTable(Buffer.from(text), "2027-01-21").rows.map(row =>
        row.cells.map(cell => cell.trim())
    );

const textOf = (...pieces) =>
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 });

const ANY_TEXT = textOf(...'ab ,;\n"', "2024-03-14,good,");

const COLUMNS = ["date", "mood", "tags", "title", "note"];

function tablesOf(note, title = fc.constantFrom("", "Tea, toast")) {
    const row = fc.record({
        date: fc.nat(999).map(days => addDays("2016-01-01", days)),
        mood: fc.constantFrom("good", "low"),
        tags: fc.constantFrom("", "work | tea"),
        title,
        note,
    });
    return fc
        .record({
            rows: fc.array(row, { minLength: 1, maxLength: 5 }),
            separators: fc.shuffledSubarray([",", ";"], { minLength: 2 }),
            alwaysQuoted: fc.constantFrom([], COLUMNS.slice(2), COLUMNS),
            end: fc.constantFrom("", "\n"),
        })
        .map(({ rows, separators, alwaysQuoted, end }) => {
            const [delimiter, splitAt] = separators;
            const body = Papa.unparse(rows, {
                columns: COLUMNS,
                delimiter,
                header: false,
                newline: "\n",
                quotes: (cell, at) =>
                    alwaysQuoted.includes(COLUMNS[at]) || /[,;]/.test(cell),
            });
            return {
                clean: `${COLUMNS.join(delimiter)}\n${body}${end}`,
                splitAt,
            };
        });
}

test("refuses a note whose last semicolon made it swallow the rows below", () => {
    const saved = [
        "date,mood,note;",
        '"2024-03-14,5,""Soup, tea";"',
        "2024-03-15,3,Plain",
        '2024-03-16,2,Hi, there"""',
    ];
    expect(() => cellsIn(saved.join("\r\n"))).toThrow(/one column.* row 2/);
});

test.each([
    ["no quote in its first rows", '2024-03-14,5,Plain\n2024-03-15,2,"A, b"'],
    ["a note of several lines", '2024-03-14,5,"To do\n\n1. Soup, then; tea"'],
    ["short and long rows", '2024-03-14,"5"\n2024-03-15,2,A, b; c\n\nTotal,7'],
])("reads such a table with %s", (_, rows) => {
    const clean = `"My moods, so far"\ndate,mood,note\n${rows}`;
    expect(cellsIn(resave(clean))).toEqual(cellsIn(clean));
});

test.each([
    ["a comma in its date", '"March 14, 2024",5,A\n"15 March, 2024",2,"B, c"'],
    ["a semicolon at its very end", '2024-03-14,2,"C;"'],
    ["a quotation after a semicolon", '2024-03-14,2,"Said;""hi"" twice"'],
])("refuses a row that has lost the quotation marks of %s", (_, rows) => {
    expect(() => cellsIn(resave(`date,mood,note\n${rows}`))).toThrow(
        /one column.* row 2/
    );
});

test("names the row that has lost its quotation marks", () => {
    const clean = [
        "date,mood,title,note",
        '2024-03-13,3,"","Tea"',
        '2024-03-14,5,"","Soup;"',
        '2024-03-15,2,"","Hi"',
    ].join("\n");
    expect(() => cellsIn(resave(clean, "LibreOffice"))).toThrow(
        /one column.* row 3/
    );
});

test("plain notes come back exactly from Excel", () => {
    const note = textOf("tea ", "rain, ", "late; ").map(
        words => `${words}walk`
    );
    fc.assert(
        fc.property(tablesOf(note), ({ clean, splitAt }) => {
            expect(cellsIn(resave(clean, "Excel", splitAt))).toEqual(
                cellsIn(clean)
            );
        }),
        { seed: 8, numRuns: 200 }
    );
});

describe.each(Object.keys(CELLS))(
    "after %s, a file is refused or",
    spreadsheet => {
        function keeps(partOf, tables) {
            const refusals = [];
            fc.assert(
                fc.property(tables, ({ clean, splitAt }) => {
                    let rows;
                    try {
                        rows = cellsIn(resave(clean, spreadsheet, splitAt));
                    } catch ({ message }) {
                        return void refusals.push(message);
                    }
                    expect(partOf(rows, splitAt)).toEqual(
                        partOf(cellsIn(clean), splitAt)
                    );
                }),
                { seed: 8, numRuns: 200 }
            );
            expect(refusals.filter(message => !CAUSE.test(message))).toEqual(
                []
            );
            expect(refusals.length).toBeLessThan(170);
        }

        test("keeps any note, but for the marks that were dropped without a trace", () =>
            keeps(
                (rows, splitAt) =>
                    rows.map(cells =>
                        cells.map(cell =>
                            cell
                                .replaceAll('"', "")
                                .replaceAll(splitAt, "")
                                .trim()
                        )
                    ),
                tablesOf(ANY_TEXT.map(text => `I${text}`))
            ));

        test("keeps every row apart, whatever its cells hold", () =>
            keeps(
                rows =>
                    rows.flatMap(([date]) => /^20[01].-..-../.exec(date) ?? []),
                tablesOf(ANY_TEXT, ANY_TEXT)
            ));
    }
);
