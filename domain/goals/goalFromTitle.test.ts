import { goalFromTitle } from "./goalFromTitle";

// prettier-ignore
test.each([
    ["Phone out of the bedroom, five nights", "Phone out of the bedroom", 5, undefined],
    ["Swim at least twice a week", "Swim", 2, "at-least"],
    ["TV: no more than 3 evenings this week.", "TV", 3, "at-most"],
    ["Run (4x/week)", "Run", 4, undefined],
    ["Read every night!", "Read", 7, undefined],
])("%j is a name and how often", (title, name, days, direction) => {
    expect(goalFromTitle(title)).toEqual({ name, days, direction });
});

test.each([
    "Meds three times a day",
    "Sober for 30 days",
    "Try sushi once",
    "Five nights",
    "",
])("%j says nothing of a week", title => {
    expect(goalFromTitle(title)).toEqual({ name: title });
});
