import { formatMood } from "./formatMood";
import { isGoodDay } from "./goodDays";
import { moodMixOf } from "./moodMix";
import { moodNearest, moodsByDate, moodShown } from "./moodScale";

test("every average has the face of the figure that it is written as", () => {
    for (let hundredths = 100; hundredths <= 500; hundredths++) {
        const average = hundredths / 100;
        expect(moodShown(average)).toBe(
            moodNearest(Number(formatMood(average)))
        );
    }
});

test("the calendar, the mix and the count of good days agree on 3.46", () => {
    const day = { localDate: "2027-01-21", average: 3.46, count: 13 };
    expect(moodsByDate([day]).get(day.localDate)).toBe("good");
    expect(moodMixOf([3.46])).toContainEqual({ mood: "good", count: 1 });
    expect(isGoodDay(3.46)).toBe(true);
});
