import { simulate } from "@/bench/patterns/simulation/simulate";
import { addDays } from "@/domain/dates/localDate";
import { mean } from "@/domain/statistics/mean";
import {
    FIRST_DAY,
    patternInputOf,
    liftedEveryThirdDay,
    reportOn,
} from "@/test/builders/patternInput";
import pearsonCases from "@/test/fixtures/patterns/pearson-cases.json";
import { compareDays } from "./comparison";
import { daysBehind } from "./evidence";
import { describeHealth, standingOf } from "./listWording";
import {
    describeR,
    formatR,
    headlineTitle,
    labelOf,
    patternTitle,
} from "./patternWording";
import { outlookOf } from "./reasoning";

const exerciseIn = name =>
    reportOn(pearsonCases.cases.find(each => each.name === name)).patternFor(
        "exercise"
    );

const everything = reportOn(simulate({ world: "mixed", days: 365, seed: 38 }));

test.each([
    ["13-days", "Need more data", null],
    ["14-days", "Likely", "+0.71"],
    ["r-just-under-0.2", "No clear link", "+0.19"],
    ["r-exactly-minus-0.2", "Too early", "−0.20"],
    ["tag-never-used", "No clear link", null],
])("%s reads %s, with r %s", (name, label, r) => {
    const { sameDay } = exerciseIn(name);
    expect([labelOf(sameDay), formatR(sameDay)]).toEqual([label, r]);
});

test("below 14 days no sentence gives away r or its direction", () => {
    const pattern = exerciseIn("10-days");
    expect(describeR(pattern)).toBeNull();
    expect(patternTitle(pattern)).toBe("Too soon to tell about exercise");
    expect(outlookOf(pattern)).toBe(
        "It can be measured after 4 more days with a check-in."
    );
});

test("tags that always come together share one headline", () => {
    const { headlines } = reportOn(liftedEveryThirdDay(90, "Run", "Park"));
    expect(headlines.map(headlineTitle)).toEqual([
        "Brighter with Run and Park",
    ]);
});

test("a tag on every day since it began has nothing to compare, and says since when", () => {
    const { entries } = patternInputOf(100, index => ({
        mood: 2 + (index % 3),
        tags: { pill: index >= 70 },
    }));
    const tags = [{ id: "pill", since: addDays(FIRST_DAY, 70) }];
    const { patternFor, table } = reportOn({ entries, tags });
    const pill = patternFor("pill");

    expect(standingOf(pill)).toEqual(["Nothing to compare yet"]);
    expect(patternTitle(pill)).toBe("Nothing to compare yet");
    expect(outlookOf(pill)).toMatch(/^You began using it on 11\sMay\s2026/);
    expect(compareDays(pill, pill.lead, table)).toBeNull();
});

test("a link with a caveat names the other explanation", () => {
    expect(standingOf(everything.patternFor("outdoors"))).toContainEqual(
        expect.stringMatching(/^May just be exercise/)
    );
});

test("every health value with a reading is named with its standing", () => {
    expect(describeHealth(everything.patterns)).toMatch(
        /^Time asleep: (Solid|Likely)\. .*(S|s)teps/
    );
    expect(
        describeHealth(reportOn(liftedEveryThirdDay(20)).patterns)
    ).toBeNull();
});

test("a link from too few days says how many it lacks", () => {
    expect(outlookOf(exerciseIn("tag-used-once"))).toMatch(
        "It can be tested after 4 more days with it, spread apart."
    );
});

test("a next-day link is never shown as an early sign", () => {
    const input = patternInputOf(20, index => ({
        mood: index === 6 ? 1 : 4,
        tags: { party: index === 5 },
    }));
    const report = reportOn(input);
    expect(report.earlySigns).toEqual([]);
    expect(report.patternFor("party")).toMatchObject({
        nextDay: null,
        lead: { lag: 0 },
    });
});

test("the days behind a next-day headline are the days after", () => {
    const report = reportOn(
        patternInputOf(100, index => ({
            mood: (index % 5 === 1 ? 1 : 4) + Number(index % 3 === 0),
            tags: { wine: index % 5 === 0 },
        }))
    );
    const days = daysBehind(report.patternFor("wine"), report.table);
    expect(report.headlines.map(headlineTitle)).toEqual(["Lower after wine"]);
    expect(days[0].date).toBe(addDays(FIRST_DAY, 1));
    expect(days).toHaveLength(20);
});

test("the days shown for each pattern are the ones that were measured", () => {
    for (const pattern of everything.patterns) {
        const { n, daysWith, meanWith } = pattern.lead;
        const days = daysBehind(pattern, everything.table);
        expect(days).toHaveLength(daysWith ?? n);
        if (daysWith)
            expect(mean(days.map(day => day.mood))).toBeCloseTo(meanWith, 9);
    }
});
