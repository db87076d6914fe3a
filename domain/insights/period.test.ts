import { addDays, eachDay, yearOf } from "@/domain/dates/localDate";
import { describeAverage } from "@/domain/reports/reportWording";
import { ticksOf } from "./chartPoints";
import { describeMonths } from "./months";
import { summarisePeriod } from "./period";
import { openingLength, rangeOf } from "./periodLength";
import { describeMix, describePeriod } from "./periodWording";
import { trendOf } from "./trend";

const TODAY = "2027-01-24";

/** The last is today's, and "-" is a skipped day. */
const endingToday = text =>
    [...text].flatMap((score, place) =>
        score === "-"
            ? []
            : {
                  localDate: addDays(TODAY, place + 1 - text.length),
                  average: Number(score),
              }
    );

function periodOf(days, length) {
    const journal = { from: days[0].localDate, to: days.at(-1).localDate };
    return summarisePeriod(days, length, rangeOf(length, TODAY, journal));
}

/** From 2021, each year with this many good days in ten, and the rest okay. */
const yearsWith = (...tenths) =>
    tenths.flatMap((good, year) =>
        eachDay(yearOf(`${2021 + year}-01-01`))
            .slice(0, 360)
            .map((localDate, day) => ({
                localDate,
                average: day % 10 < good ? 4 : 3,
            }))
    );

test.each([
    ["445-332", "3 of 6 days were good"],
    ["1124453", "3 of 7 days were hard"],
    ["3", "One day, and it was okay"],
])("the week %s opens with: %s", (days, title) => {
    expect(describePeriod(periodOf(endingToday(days), 7), true).title).toBe(
        title
    );
});

test("the change says how few days it rests on, and is not in the free view", () => {
    const week = periodOf(endingToday("4-----515-----"), 7);
    expect(describePeriod(week, true).detail).toBe(
        "Average 3.0 · down 1.5 on the 7 days before (2 days with a check-in)"
    );
    expect(describePeriod(week, false).detail).toBe("Average 3.0");
});

test("the chart and the weekly report round a change alike", () => {
    const week = periodOf(endingToday("33333343333344"), 7);
    expect(describePeriod(week, true).detail).toContain("3.3 · up 0.2");
    expect(
        describeAverage({ avgMood: 3.2857, deltaVsPrev: 0.1428 }, 7)
    ).toContain("3.3 · up 0.2");
});

test("the mix counts days, as the chart does", () => {
    expect(describeMix(periodOf(endingToday("42423"), 7))).toBe(
        "Great or good on 2 of 5 days, low or awful on 2."
    );
});

test.each([
    [[4, 5, 6, 7], "Your mood has risen year by year"],
    [[3, 5, 4, 6, 7], "Your mood has risen over the years"],
    [[8, 6, 4], "Your later years have been harder"],
    [[4, 8, 4], "2022 was your brightest year"],
    [[8, 4, 8], "2021 was brighter than 2022"],
    [[4, 7], "2022 was brighter than 2021"],
    [[5, 6, 5], "Your years have been much alike"],
    [[7], "252 of 360 days were good"],
])("years with %j good days in ten read: %s", (tenths, title) => {
    expect(
        describePeriod(periodOf(yearsWith(...tenths), "all"), true).title
    ).toBe(title);
});

test("years show their days, and a few weeks never make a year", () => {
    const days = [...yearsWith(4, 5, 7), ...endingToday("5".repeat(24))];
    expect(describePeriod(periodOf(days, "all"), true)).toEqual({
        title: "Your mood has risen year by year",
        detail: "Good on 7 days in 10 in 2023, against 4 in 2021.",
        basis: "From 360 days in 2023 and 360 in 2021.",
    });
});

test("a month with few days is never singled out", () => {
    const days = endingToday(
        "2".repeat(30) + "4".repeat(31) + "5" + "-".repeat(23)
    );
    expect(describeMonths(periodOf(days, 365).months)).toBe(
        "Good on 31 of 31 days in December, against 0 of 30 in November."
    );
});

test.each([
    [1, "day", 7],
    [90, "day", 90],
    [91, "week", 13],
    [3650, "month", 121],
])(
    "All over %i days has a point for each %s, and loses no day",
    (length, step, count) => {
        const { chart } = periodOf(endingToday("3".repeat(length)), "all");
        expect([chart.step, chart.points.length]).toEqual([step, count]);
        expect(chart.points.reduce((sum, point) => sum + point.days, 0)).toBe(
            length
        );
        expect(ticksOf(chart).length).toBeLessThanOrEqual(7);
    }
);

test.each([
    [6, 0, 7],
    [7, 0, 30],
    [45, 45, 90],
    [3000, 90, "all"],
])("check-ins from %i to %i days ago open on %s", (first, last, length) => {
    const journal = { from: addDays(TODAY, -first), to: addDays(TODAY, -last) };
    expect(openingLength(journal, TODAY)).toBe(length);
});

test("skipped days neither appear in the trend nor pull it down", () => {
    const { chart } = periodOf(endingToday(`4${"-".repeat(19)}4-------44`), 30);
    expect(trendOf(chart)).toEqual(
        [0, 20, 28, 29].map(index => ({ index, level: expect.closeTo(4, 9) }))
    );
});
