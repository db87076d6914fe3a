import { describeAverage, describeStreak } from "./reportWording";

test.each([
    [3.1, -0.4, "Average 3.1 · down 0.4 on the week before"],
    // Shown as 3.3 after 3.1, although the exact change rounds to 0.1.
    [3.2857, 0.1428, "Average 3.3 · up 0.2 on the week before"],
    [3.14, 0.08, "Average 3.1 · same as the week before"],
    [3, null, "Average 3.0 · no check-ins the week before"],
])("an average of %d and a change of %s", (avgMood, deltaVsPrev, words) => {
    expect(describeAverage({ avgMood, deltaVsPrev })).toBe(words);
});

test.each([
    [
        4,
        0,
        "Your streak reached 4 days",
        "The week ended on 0, and that's fine",
    ],
    [
        13,
        13,
        "The week ended on a streak of 13",
        "1 day from the 14-day milestone",
    ],
    [1697, 1697, "The week ended on a streak of 1,697", "Every lily is open"],
])(
    "a streak that peaked at %i and ended on %i",
    (peak, endedOn, title, detail) => {
        expect(describeStreak({ peak, milestone: null }, endedOn)).toEqual({
            title,
            detail,
        });
    }
);
