import { describeMoodAndFeelings } from "./feelingWording";
import { isStrong } from "./intensity";

test.each([
    [[], "Low"],
    [["Anxious", "Burnt out", "FOMO"], "Low · anxious, burnt out, FOMO"],
])("the feelings %j follow the mood", (feelings, words) => {
    expect(describeMoodAndFeelings({ mood: "low", feelings })).toBe(words);
});

test("only an intensity of 4 or 5 is strong", () => {
    expect([null, 1, 2, 3, 4, 5].filter(isStrong)).toEqual([4, 5]);
});
