import fc from "fast-check";
import { addDays } from "@/domain/dates/localDate";
import { rankTags } from "./rankTags";
import { weekStoryOf } from "./weekStory";
import { streakThrough } from "./weekStreak";

const weekStart = "2027-01-11";

/** Monday first. "4ab" is a day that averages 4 with the tags a and b; "-" is skipped. */
const daysOf = text =>
    text.split(" ").flatMap(([score, ...tagIds], offset) =>
        score === "-"
            ? []
            : {
                  localDate: addDays(weekStart, offset),
                  average: Number(score),
                  count: 1,
                  tagIds,
              }
    );

describe("the title", () => {
    test.each([
        ["- 1", "A glimpse of Tuesday"],
        ["5 - - - 4", "A glimpse of Monday and Friday"],
        ["3 1 2 3 4 5 4", "A hard Tuesday, then you climbed"],
        ["2 1 2 3 2 2 1", "A heavy week to carry"],
        ["4 5 4 4 5 5 4", "Bright from start to finish"],
        ["4 - 5 - 4", "Bright on each day you checked in"],
        ["3 3 3 3 3 5 4", "Brighter at the weekend"],
        ["4 4 3 4 4 4 1", "Sunday was the hard one"],
        ["3 3 3 4 5 4 4", "A week that grew brighter"],
        ["5 4 4 3 3 2 2", "Brighter at the start"],
        ["3 3 3 5 3 3 3", "Thursday was the bright spot"],
        ["5 1 4 3 5 4 1", "A week of ups and downs"],
        ["3 3 5 4 4 3 5", "Wednesday and Sunday shone"],
        ["3 2 3 3 2 3 3", "Tuesday and Friday were the hard ones"],
        ["4 3 4 4 3 4 4", "More bright days than not"],
        ["3 3 3 3", "A steady week"],
        ["3 4 3 4 3 4 3", "A week of small ripples"],
    ])("of %s is: %s", (days, title) => {
        expect(weekStoryOf(daysOf(days)).title).toBe(title);
    });

    test("never cheers a week that ends on a hard day", () => {
        const start = fc.array(fc.constantFrom(..."12345-"), { maxLength: 6 });
        fc.assert(
            fc.property(start, fc.constantFrom("1", "2"), (days, last) => {
                const { title } = weekStoryOf(
                    daysOf([...days, last].join(" "))
                );
                expect(title).not.toMatch(
                    /climbed|grew brighter|^Bright |weekend/
                );
            }),
            { seed: 5, numRuns: 3000 }
        );
    });
});

describe("best and hardest tags", () => {
    test("need two days, and differ from the week", () => {
        expect(rankTags(daysOf("5xoe 4oe 3e 2we 1wye"))).toEqual({
            best: [{ id: "o", days: 2, average: 4.5 }],
            hardest: [{ id: "w", days: 2, average: 1.5 }],
        });
    });

    test("are none when the days hardly differ", () => {
        expect(rankTags(daysOf("4a 4a 4b 4b 3b"))).toEqual({
            best: [],
            hardest: [],
        });
    });

    test("are the three furthest out, and more days win a tie", () => {
        const { best } = rankTags(daysOf("5abcd 5abcd 5d 4a 1"));
        expect(best.map(tag => tag.id)).toEqual(["d", "b", "c"]);
    });
});

test.each([
    ["3 3 3 3 3 3 3", 2, 9, { localDate: "2027-01-15", days: 7 }],
    ["3 3 - 3 3 3 -", 29, 31, { localDate: "2027-01-11", days: 30 }],
    ["- 3 3 - 3 3 -", 13, 2, null],
    ["3 3 3 3 3 3 3", 14, 21, null],
])(
    "the streak over %s, after %i days, peaks at %i",
    (days, carried, peak, milestone) => {
        expect(
            streakThrough({ weekStart, days: daysOf(days) }, carried)
        ).toEqual({
            peak,
            milestone,
        });
    }
);
