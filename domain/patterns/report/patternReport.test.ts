import { simulate } from "@/bench/patterns/simulation/simulate";
import { addDays } from "@/domain/dates/localDate";
import {
    FIRST_DAY,
    patternInputOf,
    liftedEveryThirdDay,
    reportOn,
} from "@/test/builders/patternInput";
import pearsonCases from "@/test/fixtures/patterns/pearson-cases.json";
import { evidenceFor } from "./evidence";
import { previewsOf } from "./patternReport";
import {
    describeR,
    formatR,
    headlineDetail,
    headlineTitle,
    labelOf,
    patternTitle,
} from "./patternWording";
import { nextStepOf, outlookOf } from "./reasoning";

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

test("until there is a headline, tags with days on both sides are compared", () => {
    const previewsAfter = days =>
        previewsOf(reportOn(liftedEveryThirdDay(days, "run"))).map(
            ({ subject }) => subject.id
        );
    expect([1, 10, 60].map(previewsAfter)).toEqual([[], ["run"], []]);
});

test("tags that always come together share one headline", () => {
    const { headlines } = reportOn(liftedEveryThirdDay(90, "Run", "Park"));
    expect(headlines.map(headlineTitle)).toEqual([
        "Brighter with Run and Park",
    ]);
    expect(headlines.map(headlineDetail)).toEqual(["+1.9 · on 30 of 90 days"]);
});

test("headlines come strongest first, and sleep is given by the hour", () => {
    expect(
        everything.headlines.map(
            group => `${headlineTitle(group)}: ${headlineDetail(group)}`
        )
    ).toEqual([
        "Brighter with exercise: +0.7 · on 99 of 365 days",
        "Brighter after sleep: +0.7 the next day · 83 days",
        "Lower with screen: −0.6 · on 45 of 365 days",
        "Brighter after longer sleep: +0.2 an hour · 279 nights",
    ]);
});

test("a link with a caveat gives that instead of asking for more days", () => {
    expect(nextStepOf(everything.patternFor("outdoors"))).toBe(
        "May just be exercise. They often come together, so days with only one of them would tell."
    );
});

test("a link from too few days says how many it lacks", () => {
    expect(nextStepOf(exerciseIn("tag-used-once"))).toMatch(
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
    const { days, groups } = evidenceFor(
        report.patternFor("wine"),
        report.table
    );
    expect(report.headlines.map(headlineTitle)).toEqual(["Lower after wine"]);
    expect(days[0].date).toBe(addDays(FIRST_DAY, 1));
    expect(groups.map(group => group.label)).toEqual([
        "20 days after it",
        "79 other days",
    ]);
});

test("the days shown for each pattern are the ones that were measured", () => {
    for (const pattern of everything.patterns) {
        const { n, daysWith, meanWith, meanWithout } = pattern.lead;
        const { days, groups } = evidenceFor(pattern, everything.table);
        expect(days).toHaveLength(daysWith ?? n);
        if (!daysWith) continue;
        expect(groups[0].average).toBeCloseTo(meanWith, 9);
        expect(groups[1].average).toBeCloseTo(meanWithout, 9);
    }
});
