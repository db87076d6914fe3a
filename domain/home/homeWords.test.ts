import { frogWords } from "./homeWords";

it.each([
    [undefined, false, true],
    ["great", false, true],
    ["great", true, false],
    ["low", false, false],
    ["awful", true, false],
])(
    "with today's mood %s and a hard moment %s, the frog counts fireflies: %s",
    (moodToday, isHardMoment, counts) => {
        const words = frogWords(
            { length: 12, best: 21 },
            { moodToday, isHardMoment }
        );
        expect(words.includes("12 fireflies")).toBe(counts);
    }
);
