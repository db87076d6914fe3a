import { readTypedAmount } from "./typedAmount";

test.each([
    ["hours", "6.5", 6.5],
    ["hours", " 6,5 ", 6.5],
    ["hours", "6:45", 6.75],
    ["hours", ",5", 0.5],
    ["hours", "٦٫٥", 6.5],
    ["hours", "1,125", 1.125],
    ["count", "0", 0],
    ["count", "4,210", 4210],
    ["count", "4.210", 4210],
    ["number", "12 000", 12000],
    ["number", "1.234,5", 1234.5],
    ["number", "1,234.5", 1234.5],
    ["number", "0,125", 0.125],
    ["number", "−3", -3],
    ["number", "-0", 0],
    ["count", " ", null],
])("as %s, %j is %s", (kind, typed, value) => {
    expect(readTypedAmount(kind, typed)).toEqual({ value });
});

test.each([
    ["hours", "25", "Type a number from 0 to 24."],
    ["hours", "six", "Type a number from 0 to 24."],
    ["scale", "1e1", "Type a number from 0 to 10."],
    ["count", "1.5", "Type a whole number from 0 to 9,999,999."],
    ["count", "-1", "Type a whole number from 0 to 9,999,999."],
    ["number", "1,2,3", "Type a number from -9,999,999 to 9,999,999."],
    ["number", "0.1234", "Use at most 3 decimal places."],
])("as %s, %j is refused", (kind, typed, problem) => {
    expect(readTypedAmount(kind, typed)).toEqual({ problem });
});

test("a mark that could set off thousands or decimals is asked about", () => {
    expect(readTypedAmount("number", "1,250")).toMatchObject({
        readings: [1250, 1.25],
    });
});
