import {
    DAY_OF_LOOK,
    simulateRhythms,
} from "@/bench/patterns/simulation/rhythmJournal";
import cases from "@/test/fixtures/patterns/rhythms.json";
import { findRhythms } from "./findRhythms";
import { toRhythmDays } from "./rhythmDays";
import { describeRhythms, leadingRhythm } from "./rhythmWording";

const rhythmsOf = (person, today = DAY_OF_LOOK) =>
    findRhythms(toRhythmDays(simulateRhythms(person).reverse()), today);

// The expected values come from a separate implementation of the same method.
test.each(cases)("the rhythms of $person", ({ person, expected }) => {
    const found = rhythmsOf(person);
    for (const [name, [status, count, agree, gap]] of Object.entries(
        expected
    )) {
        expect(found[name]).toMatchObject({ status, count });
        if (gap !== undefined)
            expect(found[name]).toMatchObject({
                agree,
                gap: expect.closeTo(gap, 5),
            });
    }
});

test("no check-ins need more data", () => {
    expect(leadingRhythm(findRhythms([], DAY_OF_LOOK))).toBe(
        "Too early to tell a rhythm"
    );
});

test("seasons are looked at once a quarter, and years once a year", () => {
    const days = toRhythmDays(simulateRhythms({ seed: 1, days: 1825 }));
    const on = today =>
        findRhythms(
            days.filter(day => day.localDate <= today),
            today
        );
    expect(on("2026-08-31").season).toEqual(on("2026-06-01").season);
    expect(on("2026-09-01").season).not.toEqual(on("2026-08-31").season);
    expect(on("2026-12-31").year).toEqual(on("2026-01-01").year);
    expect(on("2027-01-01").year).not.toEqual(on("2026-12-31").year);
});

test.each([
    [{ weekend: 1 }, "weekend", "Your weekends are brighter"],
    [{ weekend: -1 }, "weekend", "Your weekends are harder"],
    [{ evening: -1 }, "evening", "Your mornings are brighter"],
    [{ season: -1.5 }, "season", "June to August is a harder time"],
    [{ year: 1 }, "year", "2026 was brighter than 2025"],
    [{}, "weekend", null],
])("with %j, the %s reads: %s", (lifts, name, claim) => {
    const words = describeRhythms(rhythmsOf({ seed: 2, days: 1825, lifts }));
    expect(words[name].claim).toBe(claim);
});
