import { aNight, nightsUpTo } from "@/test/builders/cbt";
import { averageOf, compareWeeks } from "./diary";
import { efficiencyOf, nightSchema, readNight } from "./night";

it("takes both awake times from lights out to final waking, across midnight", () => {
    const reading = readNight({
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

it("reads a day's sleep and a night with none", () => {
    const byDay = {
        intoBed: "08:00",
        lightsOut: "08:10",
        finalWaking: "14:10",
        outOfBed: "14:30",
    };
    expect(readNight(aNight(byDay))).toMatchObject({ inBed: 390, asleep: 360 });
    expect(readNight(aNight({ minutesAwake: 480 }))).toMatchObject({
        asleep: 0,
    });
});

it.each([
    [{ outOfBed: undefined }, "unfinished"],
    [{ minutesAwake: undefined }, "unfinished"],
    [{ lightsOut: "22:30" }, "outOfOrder"],
    [{ finalWaking: "07:30" }, "outOfOrder"],
    [{ intoBed: "11:00" }, "tooLong"],
    [{ minutesToFallAsleep: 240, minutesAwake: 245 }, "tooMuchAwake"],
])("finds that %j is %s", (fields, status) => {
    expect(readNight(aNight(fields))).toEqual({ status });
});

it("keeps the readable parts of a damaged night", () => {
    expect(
        nightSchema.parse({ intoBed: "23:00", lightsOut: 7, minutesAwake: -5 })
    ).toEqual({ intoBed: "23:00" });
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
