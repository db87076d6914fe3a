import { describeAverage, describeStreak } from "./reportWording";

test.each([
    [3.1, -0.4, "Average 3.1 · down 0.4 on the week before"],
    // Shown as 3.3 after 3.1, although the exact change rounds to 0.1.
    [3.2857, 0.1428, "Average 3.3 · up 0.2 on the week before"],
    [3.14, 0.08, "Average 3.1 · same as the week before"],
    [3, null, "Average 3.0 · no check-ins the week before"],
])("an average of %d and a change of %s", (avgMood, deltaVsPrev, words) => {
    expect(describeAverage({ avgMood, deltaVsPrev }, 7)).toBe(words);
});

test("a change from a week with few check-ins says how few", () => {
    expect(describeAverage({ avgMood: 3, deltaVsPrev: -2 }, 1)).toBe(
        "Average 3.0 · down 2.0 on the week before (1 day with a check-in)"
    );
});

test.each([
    [
        4,
        0,
        "Your streak reached 4 days",
        "Then came a day off, and that's fine",
    ],
    [
        13,
        13,
        "By Sunday your streak was 13 days",
        "1 day from the 14-day milestone",
    ],
    [1697, 1697, "By Sunday your streak was 1,697 days", "Every lily is open"],
])(
    "a streak that peaked at %i and ended on %i",
    (peak, endedOn, title, detail) => {
        expect(describeStreak({ peak, milestone: null }, endedOn)).toEqual({
            title,
            detail,
        });
    }
);
