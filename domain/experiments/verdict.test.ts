import { planFrom } from "./plan";
import { verdictMessage, verdictTitle } from "./resultWording";
import { swarm } from "./swarm";
import { resultOf } from "./verdict";

const WALK = { name: "walk" };

/** The result of pairs of [habit day, other day], with the habit first in every other pair. */
function resultFor(pairs) {
    const tosses = pairs.map((_, at) => at % 2 === 0);
    const moods = pairs.flatMap(([habit, usual], at) =>
        tosses[at] ? [habit, usual] : [usual, habit]
    );
    return resultOf(planFrom(tosses), moods);
}
const withGaps = gaps => resultFor(gaps.map(gap => [3 + gap, 3]));

test("is a paired t test with a 90% range", () => {
    // Mean 0.75, standard error 0.3134, and t = 1.8946 at 7 degrees of freedom.
    const result = withGaps([1, 1, 0, 2, 1, -1, 1, 1]);
    expect(result).toMatchObject({ verdict: "brighter", gap: 0.75 });
    expect(result.low).toBeCloseTo(0.1563, 3);
    expect(result.high).toBeCloseTo(1.3437, 3);
});

test.each([
    ["maybe-brighter", [1, 1, 0, 1, 0, -1, 1, 0]],
    ["no-clear-difference", [1, -1, 0, 1, 0, -1, 1, 0]],
    ["no-clear-difference", [-1, -1, 0, -1, 0, 1, -1, 0]],
    ["lower", [-1, -1, 0, -2, -1, 1, -1, -1]],
])("is %s for gaps of %j", (verdict, gaps) => {
    expect(withGaps(gaps).verdict).toBe(verdict);
});

test("a tiny gap that never varies is not clear", () => {
    expect(withGaps(Array(7).fill(0.1)).verdict).toBe("no-clear-difference");
});

test("needs seven pairs with both check-ins", () => {
    const halves = [
        [5, null],
        [null, 1],
    ];
    const whole = count => Array(count).fill([4, 3]);
    expect(resultFor([...halves, ...whole(6)]).verdict).toBe("too-few-days");
    expect(resultFor([...halves, ...whole(7)])).toMatchObject({
        verdict: "brighter",
        gap: 1,
    });
});

describe("its words", () => {
    test("count good days, and name a cause only when brighter", () => {
        const brighter = withGaps([1, 1, 1, 1, 1, 1, 1, 1, 0, 0]);
        expect(verdictTitle(brighter, WALK)).toBe("Walk days were brighter");
        expect(verdictMessage(brighter, WALK)).toBe(
            "Good on 8 days in 10, against 0. Chance picked the days, so it was probably the walk."
        );
        const maybe = withGaps([1, 1, 0, 1, 0, -1, 1, 0]);
        expect(verdictMessage(maybe, WALK)).not.toMatch(/probably/);
    });

    test("give averages where a count of good days would hide the gap", () => {
        expect(verdictMessage(resultFor(Array(10).fill([3, 2])), WALK)).toMatch(
            /^Your mood averaged 3.0, against 2.0\./
        );
    });
});

test("21 days with one mood are drawn as 21 dots that do not touch", () => {
    const dots = swarm(Array(21).fill(100), 10);
    for (const [at, dot] of dots.entries()) {
        expect(Math.abs(dot.x - 100)).toBeLessThanOrEqual(25);
        for (const other of dots.slice(0, at))
            expect(
                Math.hypot(dot.x - other.x, dot.y - other.y)
            ).toBeGreaterThan(9.9);
    }
});

test("says 10 in 10 only of all the days, and 0 only of none", () => {
    const result = resultFor([...Array(20).fill([4, 3]), [3, 4]]);
    expect(verdictMessage(result, WALK)).toMatch(
        /^Good on 9 days in 10, against 1\./
    );
});
