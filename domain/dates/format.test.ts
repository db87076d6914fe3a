import { formatSpan, keepDatesWhole } from "./format";

const showJoins = (words: string) => words.replaceAll("\u00A0", "_");

test.each([
    ["Wednesday 30 September 2026", "Wednesday 30_September 2026"],
    ["Last made on 1 Nov 2026", "Last made on 1_Nov_2026"],
    ["Check-in, 21 Jan 2027, 8:10 am", "Check-in, 21_Jan_2027, 8:10_am"],
    ["2 amounts", "2 amounts"],
    ["3 days in a row", "3 days in a row"],
])("%j may break only as %j", (words, joined) => {
    expect(showJoins(keepDatesWhole(words))).toBe(joined);
});

test("a span breaks only between its dates", () => {
    expect(
        showJoins(formatSpan({ from: "2026-10-17", to: "2027-01-12" }))
    ).toBe("17_Oct_2026 to 12_Jan_2027");
});
