import { describeMood } from "./formatMood";

test.each([
    [3.44, "Okay, 3.4"],
    [3.46, "Good, 3.5"],
    [3.5, "Good, 3.5"],
])("an average of %d reads %s", (average, words) => {
    expect(describeMood(average)).toBe(words);
});
