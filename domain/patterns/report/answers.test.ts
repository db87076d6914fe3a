import { simulate } from "@/bench/patterns/simulation/simulate";
import {
    liftedEveryThirdDay,
    patternInputOf,
    reportOn,
} from "@/test/builders/patternInput";
import { findingsInWords, groupFindings } from "./answers";
import { compareDays } from "./comparison";
import { nameSides } from "./comparisonWording";
import { standingOf } from "./listWording";
import { outlookOf } from "./reasoning";

const linesOf = input =>
    findingsInWords(reportOn(input)).map(
        ({ group, name, counts }) => `${group}: ${name}: ${counts}`
    );

test("a finding is given in counts of days, with its tier", () => {
    expect(findingsInWords(reportOn(liftedEveryThirdDay(90, "Run")))).toEqual([
        expect.objectContaining({
            title: "Brighter with Run",
            counts: "Good on 10 days in 10, against 0",
            tier: "Solid",
            isHarder: false,
        }),
    ]);
});

test.each([
    ["always good", 4, "Great on 10 days in 10, against 0"],
    ["never good", 2, "Low on 0 days in 10, against 10"],
    ["always low", 1, "Awful on 0 days in 10, against 10"],
])(
    "someone who is %s is counted by the days that differ",
    (_, base, counts) => {
        const input = patternInputOf(90, index => ({
            mood: base + Number(index % 3 === 0),
            tags: { Run: index % 3 === 0, daily: true },
        }));
        expect(linesOf(input)).toEqual([`better: Run: ${counts}`]);
    }
);

test("a habit taken up in a good year is set against that year", () => {
    const input = patternInputOf(400, index => {
        const hasRun = index >= 200 && index % 3 === 0;
        return {
            mood: index < 200 ? 3 : 3 + Number(hasRun || index % 2 === 0),
            tags: { Run: hasRun, daily: true },
        };
    });
    // Against all other days it would be 2 in 10.
    expect(linesOf(input)).toEqual([
        "better: Run: Good on 10 days in 10, against 5",
    ]);
});

test("what lifts one day and lowers the next is in both lists", () => {
    const input = patternInputOf(200, index => ({
        mood: [5, 1, 3, 4, 3][index % 5],
        tags: { Party: index % 5 === 0, daily: true },
    }));
    expect(linesOf(input)).toEqual(
        expect.arrayContaining([
            expect.stringMatching(/^better: Party: /),
            expect.stringMatching(/^harder: Party the day before: /),
        ])
    );
});

test("an amount that is mostly 0 is split into some and none", () => {
    const { entries } = patternInputOf(120, index => ({
        mood: index % 4 === 0 ? 2 : 3 + (index % 2),
    }));
    const values = entries.map(({ localDate }, index) => ({
        localDate,
        value: index % 4 === 0 ? 2 + Number(index % 3 === 0) : 0,
    }));
    const input = { entries, tags: [], numbers: [{ id: "Drinks", values }] };
    const { patternFor, table } = reportOn(input);
    const drinks = patternFor("Drinks");

    expect(linesOf(input)[0]).toMatch(
        /^harder: More Drinks: Good on 0 days in 10, against [67]$/
    );
    expect(
        nameSides(
            drinks.subject,
            drinks.lead,
            compareDays(drinks, drinks.lead, table)
        )
    ).toEqual(["30 days with 2 or more", "Nearby days with less"]);
});

test("a rare tag is a gap: an average, whose r still reads no clear link", () => {
    const report = reportOn(
        patternInputOf(1000, index => ({
            mood:
                [1, 4, 2, 3, 4, 1, 3, 2, 4, 2, 3][index % 11] +
                Number(index % 43 === 0),
            tags: { Swim: index % 43 === 0, daily: true },
        }))
    );
    const swim = report.patternFor("Swim");

    expect(findingsInWords(report)).toEqual([
        expect.objectContaining({
            group: "smaller",
            counts: expect.stringMatching(
                /^\d\.\d brighter on average, over 24 days$/
            ),
        }),
    ]);
    expect(standingOf(swim)[0]).toMatch(/^No clear link · r\s\+0\.1/);
    expect(outlookOf(swim)).toMatch(/too rare.*no clear link/);
});

test("no count of days ever points against its finding", () => {
    let counted = 0;
    for (let seed = 1; seed <= 24; seed++) {
        const days = [40, 120, 500][seed % 3];
        const report = reportOn(simulate({ world: "mixed", days, seed }));
        const findings = [
            ...report.headlines,
            ...report.gaps,
            ...report.earlySigns.map(each => ({
                pattern: each,
                finding: each.lead,
            })),
        ];
        for (const { pattern, finding } of findings) {
            const shown = compareDays(pattern, finding, report.table);
            if (!shown) continue;
            const { face, these, others } = shown;
            const more =
                these.count / these.outOf - others.count / others.outOf;
            const brighter = ["good", "great"].includes(face) ? more : -more;
            expect(brighter * finding.r).toBeGreaterThanOrEqual(-1e-9);
            if (shown.showsFinding) expect(more).not.toBe(0);
            counted++;
        }
    }
    expect(counted).toBeGreaterThan(100);
});

test("a short list keeps something from every group", () => {
    const findings = [..."bbbbbbhss"].map(letter => ({
        group: { b: "better", h: "harder", s: "smaller" }[letter],
    }));
    expect(
        groupFindings(findings, 6).map(each => [
            each.group,
            each.findings.length,
        ])
    ).toEqual([
        ["better", 3],
        ["harder", 1],
        ["smaller", 2],
    ]);
});

test("a Possible finding never takes the place of a surer one", () => {
    const solid = () => ({ group: "better", confidence: "solid" });
    const findings = [
        solid(),
        solid(),
        { group: "harder", confidence: "possible" },
    ];
    expect(groupFindings(findings, 2).map(each => each.group)).toEqual([
        "better",
    ]);
});

test("hours slept and the watch's sleep are told once, and each keeps its own label", () => {
    const hours = index => 5 + ((index * index * 7 + index * 3) % 11) / 3;
    const input = patternInputOf(300, index => ({
        mood: Math.round(hours(index) - 4) + Number(index % 4 === 0),
    }));
    const days = input.entries.map(({ localDate }, index) => ({
        localDate,
        index,
    }));
    const report = reportOn({
        ...input,
        health: days.slice(0, 200).map(({ localDate, index }) => ({
            localDate,
            steps: null,
            restingHr: null,
            sleepMinutes: 60 * hours(index),
        })),
        numbers: [
            {
                id: "Slept",
                values: days.slice(100).map(({ localDate, index }) => ({
                    localDate,
                    value: hours(index),
                })),
            },
        ],
    });
    for (const id of ["sleepMinutes", "Slept"])
        expect(standingOf(report.patternFor(id))[0]).toMatch(/^(Solid|Likely)/);
    expect(report.headlines).toHaveLength(1);
});

test("a link that another tag explains is hard to tell, however many years it has", () => {
    const report = reportOn(
        simulate({ world: "passenger", days: 1825, seed: 1 })
    );
    expect(standingOf(report.patternFor("outdoors"))).toEqual([
        expect.stringMatching(/^Hard to tell · r\s\+/),
        "May just be exercise",
    ]);
});
