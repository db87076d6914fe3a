import { scatterOf } from "./scatter";

const noLink = { tier: null, lag: 0 };
const health = id => ({ kind: "health", id, phrase: id });
const daysOf = (...values) => values.map(value => ({ value, mood: 3 }));
const labelsFor = (id, ...values) =>
    scatterOf(health(id), noLink, daysOf(...values)).ticks.map(
        ({ label }) => label
    );

test("the axis is marked in round, human units", () => {
    expect(labelsFor("sleepMinutes", 310, 470)).toEqual([
        "5 h",
        "6 h",
        "7 h",
        "8 h",
    ]);
    expect(labelsFor("steps", 1200, 13_900)).toEqual([
        "0",
        "5,000",
        "10,000",
        "15,000",
    ]);
    expect(labelsFor("restingHr", 60, 60)).toEqual(["60", "65"]);
});

test("only a tested finding gets a line, which stays on the mood scale", () => {
    const days = daysOf(0, 4000);
    expect(scatterOf(health("steps"), noLink, days).line).toBeNull();
    expect(
        scatterOf(
            health("steps"),
            { tier: "solid", lag: 0, effect: 0.002 },
            days
        ).line
    ).toEqual([
        { share: 0.25, mood: 1 },
        { share: 0.75, mood: 5 },
    ]);
});
