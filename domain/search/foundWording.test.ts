import {
    describeDates,
    describeDaysFound,
    describeRecordsFound,
} from "./foundWording";

const TODAY = "2027-06-21";

it.each([
    [7, "2027-03-01", "2027-03-31", "7 days in March"],
    [1, "2026-03-04", "2026-03-04", "1 day in March 2026"],
    [12, "2026-03-04", "2026-04-01", "12 days in 2026"],
    [1200, "2019-03-04", "2027-03-04", "1,200 days from Mar 2019 to Mar 2027"],
])("%i days from %s to %s are %s", (days, from, to, words) => {
    expect(describeDaysFound({ days, from, to }, TODAY)).toBe(words);
});

it("names only the kinds that were found", () => {
    expect(describeRecordsFound({ checkIns: 9, entries: 2 })).toBe(
        "9 check-ins and 2 entries"
    );
    expect(describeRecordsFound({ checkIns: 0, entries: 1 })).toBe("1 entry");
});

it.each([
    ["2027-02-01", "2027-02-28", /^February$/],
    ["2025-01-01", "2025-12-31", /^2025$/],
    ["2027-02-01", "2027-02-27", /^1\sFeb\s2027 to 27\sFeb\s2027$/],
])("names the dates from %s to %s", (from, to, words) => {
    expect(describeDates({ from, to }, TODAY)).toMatch(words);
});
