import { addDays } from "@/domain/dates/localDate";
import { aCheckIn } from "@/test/builders/checkIn";
import { openingLength, summarisePeriod } from "./period";
import {
    describeChange,
    describeMix,
    describeRhythm,
    describeTagAverages,
} from "./periodWording";
import { trendOf } from "./trend";

const TODAY = "2027-01-24";
const MONDAY = "2027-01-18";
const TUESDAY = "2027-01-19";
const tags = ["Work", "Walk", "Unused"].map(name => ({
    id: name,
    name,
    since: TODAY,
}));

const week = (checkIns, length = 7) =>
    summarisePeriod({ checkIns, tags }, length, TODAY);

const hardMonday = [
    aCheckIn(MONDAY, { mood: "awful", tagIds: ["Work"] }),
    aCheckIn(MONDAY, { mood: "awful", tagIds: ["Work", "Walk"] }),
    aCheckIn(MONDAY, { mood: "awful" }),
    aCheckIn(TUESDAY, { mood: "great", tagIds: ["Walk"] }),
];

test("each day counts once, and a skipped day is a gap", () => {
    const period = week(hardMonday);
    expect(period).toMatchObject({ average: 3, loggedDays: 2, change: null });
    expect(period.days.map(day => day.average)).toEqual([
        1,
        5,
        ...Array(5).fill(null),
    ]);
});

test("a tag's average is over its days, brightest first", () => {
    expect(week(hardMonday).tags).toMatchObject([
        { tag: { name: "Walk" }, average: 3, days: 2 },
        { tag: { name: "Work" }, average: 1, days: 1 },
    ]);
});

test("the change compares with exactly the period before", () => {
    const period = week([
        ...hardMonday,
        aCheckIn(addDays(MONDAY, -1), { mood: "great" }),
        aCheckIn(addDays(MONDAY, -7), { mood: "good" }),
        aCheckIn(addDays(MONDAY, -8), { mood: "awful" }),
    ]);
    expect(describeChange(period)).toBe("−1.5 on 2 earlier days");
});

test.each([
    [30, null],
    [31, "Same as 1 earlier day"],
    [40, "Same as the 30 before"],
])("after %i days in a row the month's change reads %s", (length, words) => {
    const checkIns = Array.from({ length }, (_, age) =>
        aCheckIn(addDays(TODAY, -age))
    );
    expect(describeChange(week(checkIns, 30))).toBe(words);
});

test("a tag used once comes last, however bright its day", () => {
    const period = week([
        aCheckIn(MONDAY, { mood: "low", tagIds: ["Work"] }),
        aCheckIn(TUESDAY, { mood: "great", tagIds: ["Work", "Walk"] }),
    ]);
    expect(period.tags.map(({ tag }) => tag.name)).toEqual(["Work", "Walk"]);
});

test("the mix counts check-ins and names every mood that ties", () => {
    const mixOf = (...moods) =>
        describeMix(week(moods.map(mood => aCheckIn(MONDAY, { mood }))));
    expect(describeMix(week(hardMonday))).toBe("You felt awful most often.");
    expect(mixOf("low", "good")).toBe("Good and low came up equally often.");
    expect(mixOf("okay", "okay")).toBe(
        "You felt okay each time you checked in."
    );
});

test("the weekday rhythm averages each weekday over the weeks", () => {
    const period = week(
        [...hardMonday, aCheckIn(addDays(MONDAY, -7), { mood: "okay" })],
        30
    );
    expect(period.weekdays.map(day => day.average).slice(0, 3)).toEqual([
        2,
        5,
        null,
    ]);
    expect(describeRhythm(period)).toBe(
        "Brightest on Tuesday, lowest on Mondays."
    );
});

test("one day is never enough to name a best tag or weekday", () => {
    expect(describeTagAverages(week(hardMonday))).not.toMatch(/Walk|Work/);
    expect(describeRhythm(week([aCheckIn(MONDAY)]))).not.toMatch(/Monday/);
});

test.each([
    [[], 7],
    [[0, 6], 7],
    [[0, 7], 30],
    [[45], 90],
])("check-ins %j days ago open on %i days", (ages, length) => {
    const checkIns = ages.map(age => aCheckIn(addDays(TODAY, -age)));
    expect(openingLength(checkIns, TODAY)).toBe(length);
});

test("skipped days neither appear in the trend nor pull it down", () => {
    const checkIns = [0, 1, 9, 29].map(age => aCheckIn(addDays(TODAY, -age)));
    expect(trendOf(week(checkIns, 30).days)).toEqual(
        [0, 20, 28, 29].map(index => ({ index, level: expect.closeTo(4, 9) }))
    );
});
