import { aNight, nightsUpTo } from "@/test/builders/cbt";
import { averageOf, compareWeeks } from "./diary";
import { efficiencyOf, lastMorningAt, readNight } from "./night";

it("takes both awake times from lights out to final waking, across midnight", () => {
    const reading = readNight({
        ...aNight(),
        intoBed: "23:30",
        lightsOut: "00:15",
        minutesToFallAsleep: 45,
        minutesAwake: 30,
        finalWaking: "06:45",
        outOfBed: "07:30",
    });
    expect(reading).toEqual({ status: "complete", inBed: 480, asleep: 315 });
    expect(efficiencyOf(reading)).toBe(66);
});

it("reads a day's sleep", () => {
    const byDay = {
        intoBed: "08:00",
        lightsOut: "08:10",
        finalWaking: "14:10",
        outOfBed: "14:30",
    };
    expect(readNight(aNight(byDay))).toMatchObject({ inBed: 390, asleep: 360 });
});

it.each([
    { sleepless: true, lightsOut: null, finalWaking: null, minutesAwake: null },
    { sleepless: true },
    { minutesAwake: 480 },
    { finalWaking: "23:00", minutesToFallAsleep: 480 },
    { lightsOut: "23:30", minutesToFallAsleep: 480 },
])("reads %j as a night without sleep", fields => {
    expect(readNight(aNight(fields))).toEqual({
        status: "complete",
        inBed: 480,
        asleep: 0,
    });
});

it.each([
    [{ outOfBed: null }, "unfinished"],
    [{ minutesAwake: null }, "unfinished"],
    [{ lightsOut: "22:30" }, "outOfOrder"],
    [{ finalWaking: "07:30" }, "outOfOrder"],
    [{ intoBed: "11:00" }, "tooLong"],
    [{ minutesToFallAsleep: 240, minutesAwake: 300 }, "tooMuchAwake"],
])("finds that %j is %s", (fields, status) => {
    expect(readNight(aNight(fields))).toEqual({ status });
});

it.each([
    ["2027-01-21T23:59", "2027-01-21"],
    ["2027-01-22T00:30", "2027-01-21"],
    ["2027-01-22T04:00", "2027-01-22"],
])("at %s, last night ended on %s", (now, morning) => {
    expect(lastMorningAt(new Date(now))).toBe(morning);
});

it("works out a week's efficiency from its totals", () => {
    const week = averageOf([
        { inBed: 600, asleep: 300 },
        { inBed: 200, asleep: 200 },
    ]);
    expect(efficiencyOf(week)).toBe(63);
});

it("compares the first and latest week once they are separate", () => {
    const first = nightsUpTo("2027-01-07", 7, { minutesAwake: 120 });
    expect(compareWeeks([...first, ...nightsUpTo("2027-02-10", 6)])).toBeNull();
    expect(compareWeeks([...first, ...nightsUpTo("2027-02-10", 9)])).toEqual({
        first: { inBed: 480, asleep: 360 },
        latest: { inBed: 480, asleep: 480 },
    });
});
