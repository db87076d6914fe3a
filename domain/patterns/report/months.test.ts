import { patternInputOf, reportOn } from "@/test/builders/patternInput";
import { describeMonth, monthToName, yearsOfUse } from "./months";

// From 2 March 2026. The tag is on every seventh day until the end of May.
const { patternFor, table } = reportOn(
    patternInputOf(130, index => ({
        mood: 3,
        tags: { swim: index % 7 === 0 && index < 90, never: false },
    }))
);
const swim = patternFor("swim");

test("a tag's days are counted by month, and a month without a check-in is unknown", () => {
    const [months, ...earlier] = yearsOfUse(swim, table, "2026-07-09");
    expect(earlier).toEqual([]);
    expect(months.slice(-6).map(({ value }) => value)).toEqual([
        null,
        5,
        4,
        4,
        0,
        0,
    ]);
    expect(
        describeMonth(
            swim.subject,
            monthToName(months, "2026-07-09"),
            "2026-07-09"
        )
    ).toBe("4 days in May");
});

test("a tag that was dropped long ago opens on its last months", () => {
    expect(yearsOfUse(swim, table, "2030-01-01")[0].at(-1)).toEqual({
        month: "2026-05-01",
        value: 4,
    });
    expect(yearsOfUse(patternFor("never"), table, "2030-01-01")).toEqual([]);
});
