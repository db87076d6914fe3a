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
        ["- 3", "A glimpse of Tuesday"],
        ["5 - - - 4", "A glimpse of Monday and Friday"],
        ["1 - - 2", "A hard Monday and Thursday"],
        ["3 1 3 3 4 5 4", "A hard Tuesday, then you climbed"],
        ["3 1 2 3 4 5 4", "Two hard days, then you climbed"],
        ["2 1 2 3 2 2 1", "A hard week to carry"],
        ["1 1 1 1 1 4 4", "A hard week with a brighter end"],
        ["4 4 4 4 1 1 1", "A week that turned hard on Friday"],
        ["5 1 5 1 5 1 5", "A hard week to carry"],
        ["4 5 4 4 5 5 4", "Bright from start to finish"],
        ["4 - 5 - 4", "Bright on each day you checked in"],
        ["3 3 3 3 3 5 4", "Brighter at the weekend"],
        ["4 4 3 4 4 4 1", "Sunday was the hard one"],
        ["3 3 3 4 5 4 4", "A week that grew brighter"],
        ["5 4 4 3 3 3 3", "Brighter at the start"],
        ["3 3 3 5 3 3 3", "Thursday was the bright spot"],
        ["5 1 4 3 5 4 1", "Tuesday and Sunday were the hard ones"],
        ["3 3 5 4 4 3 5", "Wednesday and Sunday shone"],
        ["3 2 3 3 2 3 3", "Tuesday and Friday were the hard ones"],
        ["4 3 4 4 3 4 4", "More bright days than not"],
        ["3 3 3 3", "A steady week"],
        ["3 4 3 4 3 4 3", "A week of small ripples"],
    ])("of %s is: %s", (days, title) => {
        expect(weekStoryOf(daysOf(days)).title).toBe(title);
    });

    test("is true of every kind of week", () => {
        const names = "Mon Tue Wed Thu Fri Sat Sun".split(" ");
        const weeks = names.reduce(
            starts =>
                starts.flatMap(start =>
                    [..."134-"].map(day => [...start, day])
                ),
            [[]]
        );
        const untrue = weeks.filter(week => {
            const days = daysOf(week.join(" "));
            if (days.length < 3) return false;
            const { title } = weekStoryOf(days);
            const hard = names.filter((_, day) => week[day] === "1");
            const isCalledHard = /hard week|week that turned hard/.test(title);
            if (hard.length === 0) return /hard/.test(title);
            if (days.at(-1).average < 4 && /climbed|bright/i.test(title))
                return true;
            if (hard.length >= 3 || hard.length >= days.length / 2)
                return !isCalledHard;
            return !(
                isCalledHard ||
                (hard.length === 2 && title.startsWith("Two hard days")) ||
                hard.every(name => title.includes(name))
            );
        });
        expect(weeks).toHaveLength(4 ** 7);
        expect(untrue).toEqual([]);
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
