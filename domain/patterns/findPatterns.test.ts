import fc from "fast-check";
import { scoreOneLook } from "@/bench/patterns/score";
import { simulate } from "@/bench/patterns/simulation/simulate";
import { addDays } from "@/domain/dates/localDate";
import {
    FIRST_DAY,
    patternInputOf,
    liftedEveryThirdDay,
} from "@/test/builders/patternInput";
import pearsonCases from "@/test/fixtures/patterns/pearson-cases.json";
import verdicts from "@/test/fixtures/patterns/verdicts.json";
import { isHeadline } from "./finding";
import { findPatterns } from "./findPatterns";

const findingFor = (findings, id, lag = 0) =>
    findings.find(finding => finding.id === id && finding.lag === lag);

const withinDigits = (digits, expected) =>
    Object.fromEntries(
        Object.entries(expected).map(([key, value]) => [
            key,
            typeof value === "number" ? expect.closeTo(value, digits) : value,
        ])
    );

describe("Pearson's r agrees with SciPy", () => {
    test.each(pearsonCases.cases)("$name", ({ expected, ...input }) => {
        const findings = findPatterns(input);
        for (const finding of expected)
            expect(findingFor(findings, finding.id, finding.lag)).toMatchObject(
                withinDigits(9, finding)
            );
    });
});

describe("tiers, caveats and effects agree with a separate implementation", () => {
    test.each(verdicts.cases)(
        "$person.world after $person.days days",
        ({ person, links }) => {
            const found = findPatterns(simulate(person));
            expect(
                found.filter(({ status }) => status === "link")
            ).toMatchObject(links.map(link => withinDigits(3, link)));
        }
    );
});

test("a strong, steady link is Solid, with a range that holds its effect", () => {
    const run = findingFor(findPatterns(liftedEveryThirdDay(90, "run")), "run");
    expect(run).toMatchObject({ tier: "solid", daysWith: 30, mayBe: [] });
    expect(run.low).toBeLessThan(2);
    expect(run.high).toBeGreaterThan(2);
    expect(run.high - run.low).toBeLessThan(0.6);
});

test("nothing is Solid before 28 days", () => {
    const tierAfter = days =>
        findingFor(findPatterns(liftedEveryThirdDay(days, "run")), "run").tier;
    expect([tierAfter(27), tierAfter(28)]).toEqual(["likely", "solid"]);
});

test("a link from one short stretch says what it lacks", () => {
    const holiday = patternInputOf(20, index => ({
        mood: index < 3 ? 5 : 3,
        tags: { beach: index < 3 },
    }));
    expect(findingFor(findPatterns(holiday), "beach")).toMatchObject({
        tier: "early",
        why: "few-days",
        shortfall: { days: 0, daysWith: 2, daysWithout: 0, stretches: 2 },
    });
});

test("a tag on exactly the weekdays may just be weekends", () => {
    const office = patternInputOf(140, index => ({
        mood: index % 7 < 5 ? 2 + (index % 2) : 5,
        tags: { work: index % 7 < 5 },
    }));
    expect(findingFor(findPatterns(office), "work")).toMatchObject({
        tier: "early",
        why: "explained",
        mayBeWeekend: true,
    });
});

test("two tags that always come together are Likely and name each other", () => {
    const findings = findPatterns(liftedEveryThirdDay(90, "run", "park"));
    expect([
        findingFor(findings, "run"),
        findingFor(findings, "park"),
    ]).toMatchObject([
        { tier: "likely", mayBe: [{ id: "park", lag: 0 }] },
        { tier: "likely", mayBe: [{ id: "run", lag: 0 }] },
    ]);
});

test("an archived tag keeps its r, and is neither headline nor caveat", () => {
    const { entries } = liftedEveryThirdDay(90, "run", "park");
    const tags = [
        { id: "run" },
        { id: "park", archived: true },
        { id: "daily" },
    ];
    const findings = findPatterns({ entries, tags });
    const run = findingFor(findings, "run");
    expect(run).toMatchObject({ tier: "solid", mayBe: [] });
    expect(findingFor(findings, "park")).toMatchObject({
        r: run.r,
        tier: "early",
        why: "archived",
    });
});

test("a habit added after five years is judged only on the days since", () => {
    const { entries } = patternInputOf(1900, index => {
        const swim = index >= 1826 && index % 3 === 0;
        return {
            mood: 2 + (index % 2) + Number(swim),
            tags: { swim, daily: true },
        };
    });
    const since = addDays(FIRST_DAY, 1826);
    const tags = [{ id: "swim", since }, { id: "daily" }];
    expect(findingFor(findPatterns({ entries, tags }), "swim")).toMatchObject({
        n: 74,
        tier: "solid",
    });
});

test("a tag used before its first day is judged from that use", () => {
    const { entries } = patternInputOf(30, index => ({
        mood: 3,
        tags: { run: index === 10 },
    }));
    const tags = [{ id: "run", since: addDays(FIRST_DAY, 29) }];
    expect(findPatterns({ entries, tags })).toMatchObject([
        { lag: 0, n: 20, daysWith: 1 },
        { lag: 1, n: 19, daysWith: 1 },
    ]);
});

test("a headline stays on weaker evidence, unless it has changed direction", () => {
    const input = simulate({ world: "same-0.5", days: 90, seed: 22 });
    const tierAfter = previous =>
        findingFor(findPatterns(input, previous), "exercise").tier;
    expect(tierAfter([])).toBe("early");
    expect(tierAfter([{ id: "exercise", lag: 0, r: 0.4 }])).toBe("likely");
    expect(tierAfter([{ id: "exercise", lag: 0, r: -0.4 }])).toBe("early");
});

test("the order of the records makes no difference", () => {
    const input = simulate({ world: "mixed", days: 120, seed: 4 });
    const expected = findPatterns(input);
    expect(expected.some(isHeadline)).toBe(true);
    const shuffled = list =>
        fc.shuffledSubarray(list, { minLength: list.length });
    fc.assert(
        fc.property(
            shuffled(input.entries),
            shuffled(input.health),
            (entries, health) => {
                expect(findPatterns({ ...input, entries, health })).toEqual(
                    expected
                );
            }
        ),
        { seed: 3, numRuns: 10 }
    );
});

test("few people whose habits do nothing see a headline after 30 days", () => {
    const seeds = Array.from({ length: 200 }, (_, index) => index + 1);
    expect(scoreOneLook("null", 30, seeds)("anyFalse")).toBeLessThanOrEqual(3);
});
