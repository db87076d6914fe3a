import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { splitList, unescapeText } from "@/domain/archive/csvCells";
import { tidyName } from "@/domain/text/names";
import { anyText } from "@/test/builders/records";
import { csvLines } from "./csvLines";

const readBack = row => parse(csvLines([row]), { record_delimiter: "\r\n" })[0];

test.each([
    "=1+1",
    "+44 20 7946",
    "- a list\n- of two",
    "@home",
    "\t=1",
    "\r=1",
    "  =1+1",
    "＝1+1",
    '=HYPERLINK("x")\nsecond line',
    "-5",
    "'=already marked",
])("%j cannot run as a formula", text => {
    expect(readBack([text])).toEqual([`'${text}`]);
});

// prettier-ignore
test.each([
    "7/10", "007", "1,000", "1.50", "1e5", "10%", "$5", "(5)", "3pm", "9:30", "May 5", "5. März",
    "true", "1234567890123456789012345678901234567890", "'7/10",
])("%j cannot become a number or a date", text => {
    expect(readBack([text, [text]])).toEqual([`'${text}`, `'${text}`]);
    expect(unescapeText(`'${text}`)).toBe(text);
});

// prettier-ignore
test.each([
    "a = b", "'tis fine", "'5", "7/10 today", "5k", "March", "🐸", "478", "2027-01-04", "21:04",
    "2027-01-04T21:04:00.000Z", "00000000-0000-4000-8000-000000000001",
])(
    "%j is left as written",
    text => {
        expect(readBack([text])).toEqual([text]);
    }
);

test("numbers stay bare, also below zero, and a missing value is empty", () => {
    expect(csvLines([[-1.5, 0, 12000, null, true, "a;b"]])).toBe(
        '-1.5,0,12000,,true,"a;b"\r\n'
    );
});

test("no decimal can pass for a number of thousands", () => {
    expect(csvLines([[3.125, -0.375, 3.25, 3.6667]])).toBe(
        "3.1250,-0.3750,3.25,3.6667\r\n"
    );
});

test("a NUL is replaced, so that no reader stops at it", () => {
    expect(readBack(["a\0b"])).toEqual(["a\uFFFDb"]);
});

test("any text comes back exactly", () => {
    fc.assert(
        fc.property(fc.array(anyText, { minLength: 1 }), texts => {
            expect(readBack(texts).map(unescapeText)).toEqual(texts);
        }),
        { seed: 1, numRuns: 500 }
    );
});

test("any list of names comes back exactly", () => {
    fc.assert(
        fc.property(fc.array(anyText.map(tidyName).filter(Boolean)), names => {
            const [cell] = readBack([names]);
            expect(splitList(unescapeText(cell))).toEqual(names);
        }),
        { seed: 2, numRuns: 500 }
    );
});

test("a wide row's cells are written as a narrow row's are", () => {
    const cells = [
        0,
        1,
        null,
        undefined,
        3.125,
        -2,
        true,
        "",
        'a "b", c',
        "=1",
        ["x", "y"],
    ];
    const narrow = csvLines([cells]).trimEnd();
    expect(csvLines([Array(5).fill(cells).flat()])).toBe(
        `${Array(5).fill(narrow).join(",")}\r\n`
    );
});
