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
import {
    confidenceOf,
    hasGap,
    isHeadline,
    isOnEveryDay,
    toRemember,
} from "./finding";
import { findPatterns } from "./findPatterns";

const findingFor = (findings, id, lag = 0) =>
    findings.find(finding => finding.id === id && finding.lag === lag);

const withinDigits = (digits, expected) =>
    Object.fromEntries(
        Object.entries(expected).map(([key, value]) => [
            key,
            typeof value === "number"
                ? expect.closeTo(value, digits)
                : key === "gap"
                  ? withinDigits(digits, value)
                  : value,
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

describe("tiers, gaps, caveats and effects agree with a separate implementation", () => {
    test.each(verdicts.cases)(
        "$person.world after $person.days days",
        ({ person, results }) => {
            const found = findPatterns(simulate(person));
            expect(
                found.filter(({ status, gap }) => status === "link" || gap)
            ).toMatchObject(results.map(result => withinDigits(3, result)));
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
        shortfall: { daysWith: 2, daysWithout: 0, stretches: 2 },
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

test("archiving a tag hides it, and changes no other finding", () => {
    const input = simulate({ world: "passenger", days: 730, seed: 2 });
    const tags = input.tags.map(({ id }) => ({
        id,
        archived: id === "exercise",
    }));
    const before = findPatterns(input);
    const after = findPatterns({ ...input, tags });
    const others = findings => findings.filter(({ id }) => id !== "exercise");

    expect(findingFor(before, "exercise").tier).toBe("solid");
    expect(findingFor(after, "exercise")).toMatchObject({
        r: findingFor(before, "exercise").r,
        tier: "early",
        why: "archived",
    });
    expect(findingFor(after, "outdoors")).toMatchObject({
        why: "explained",
        mayBe: [{ id: "exercise", lag: 0 }],
    });
    expect(others(after)).toEqual(others(before));
});

test("a tag used daily since it began says when, and has nothing to compare", () => {
    const { entries } = patternInputOf(100, index => ({
        mood: 2 + (index % 3),
        tags: { medicine: index >= 70 },
    }));
    const since = addDays(FIRST_DAY, 70);
    const [medicine] = findPatterns({
        entries,
        tags: [{ id: "medicine", since }],
    });
    expect(medicine).toMatchObject({
        status: "no-clear-link",
        r: null,
        n: 30,
        firstUsed: since,
    });
    expect(isOnEveryDay(medicine)).toBe(true);
});

describe("a rare tag whose days are 0.8 brighter", () => {
    const input = patternInputOf(1500, index => {
        const swim = index % 53 === 0;
        return {
            mood: 2 + (index % 3) + (swim ? 0.8 : 0),
            tags: { swim, daily: true },
        };
    });

    test("has no clear link, and a gap that is remembered", () => {
        const findings = findPatterns(input);
        const swim = findingFor(findings, "swim");
        expect(swim).toMatchObject({ status: "no-clear-link", tier: null });
        expect(confidenceOf(swim.gap)).toBe("solid");
        expect(swim.gap.effect).toBeCloseTo(0.8, 0);
        expect(toRemember(findings)).toEqual([{ id: "swim", lag: 0, r: 1 }]);
    });

    test("has no gap once it is archived", () => {
        const tags = [{ id: "swim", archived: true }, { id: "daily" }];
        expect(findPatterns({ ...input, tags }).some(hasGap)).toBe(false);
    });
});

describe("an amount", () => {
    const { entries } = liftedEveryThirdDay(90);
    const findingWith = valueOn => {
        const values = entries.map(({ localDate }, index) => ({
            localDate,
            value: valueOn(index),
        }));
        const numbers = [{ id: "walk", values }];
        return findPatterns({ entries, tags: [], numbers })[0];
    };

    test("has an effect for each unit, which one typo does not decide", () => {
        const minutes = index => (index % 3 === 0 ? 20 : 0);
        const typed = findingWith(minutes);
        const mistyped = findingWith(index =>
            index === 30 ? 200 : minutes(index)
        );
        expect(typed.effect).toBeCloseTo(0.1, 2);
        expect(mistyped.r).toBeLessThan(typed.r / 1.5);
        expect(mistyped.effect).toBeCloseTo(typed.effect, 9);
    });

    test("needs five days away from its usual value", () => {
        expect(findingWith(index => Number(index % 30 === 0))).toMatchObject({
            why: "few-days",
            shortfall: { daysWith: 2, daysWithout: 0, stretches: 0 },
        });
    });
});

test("Possible is a finding whose q is above 0.01", () => {
    expect([0.01, 0.011].map(q => confidenceOf({ tier: "likely", q }))).toEqual(
        ["likely", "possible"]
    );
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
