import { frogWords } from "./homeWords";

it.each([
    [undefined, false],
    ["awful", false],
    ["low", false],
    ["okay", true],
    ["great", true],
])(
    "with today's mood %s, the frog tells of a new report: %s",
    (mood, tells) => {
        const words = frogWords(
            { length: 12, best: 21 },
            { moodToday: mood, hasNewReport: true }
        );
        expect(words.includes("report")).toBe(tells);
    }
);
