import { readPatternRecords } from "@/actions/patterns/readPatternRecords";
import { eachDay, weekOf } from "@/domain/dates/localDate";
import {
    confidenceOf,
    hasGap,
    isHeadline,
    isOnEveryDay,
    testedOf,
} from "@/domain/patterns/finding";
import { findPatterns } from "@/domain/patterns/findPatterns";
import { testContext } from "@/test/builders/context";
import { seedSample } from "./seedSample";

async function findingsIn(sample, today) {
    const { db } = await testContext(`${today}T12:00`);
    await seedSample(db, sample, today);
    const records = await readPatternRecords(db, today);
    const nameOf = id =>
        [...records.tags, ...records.numbers].find(each => each.id === id)
            ?.name ?? id;
    return findPatterns(records).map(finding => ({
        ...finding,
        name: (finding.lag ? "after " : "") + nameOf(finding.id),
        rivals: finding.mayBe?.map(({ id }) => nameOf(id)),
    }));
}

test.each(eachDay(weekOf("2027-01-21")))(
    "the season opened on %s shows what was planted in it, and not the passenger",
    async today => {
        const findings = await findingsIn("season", today);
        const shown = findings.filter(testedOf).map(({ name }) => name);
        const strong = ["exercise", "sleepMinutes", "after screen time"];

        expect(shown).toEqual(expect.arrayContaining(strong));
        expect([...strong, "social", "reading", "Hours slept"]).toEqual(
            expect.arrayContaining(shown)
        );
        expect(findings.find(({ name }) => name === "outdoors")).toMatchObject({
            why: "explained",
            rivals: expect.arrayContaining(["exercise"]),
        });
    }
);

test("the decade has findings of every kind, and none that was not planted", async () => {
    const findings = await findingsIn("decade", "2027-01-21");
    const confidences = list =>
        Object.fromEntries(
            list.map(each => [each.name, confidenceOf(testedOf(each))])
        );

    expect(confidences(findings.filter(isHeadline))).toEqual({
        exercise: "solid",
        social: "solid",
        "after screen time": "solid",
        sleepMinutes: "solid",
        Pain: "solid",
        deadline: "likely",
        choir: "possible",
    });
    expect(confidences(findings.filter(hasGap))).toEqual({
        reading: "solid",
        swim: "solid",
        argument: "solid",
        baking: "likely",
        dentist: "likely",
    });
    expect(findings.filter(isOnEveryDay).map(({ name }) => name)).toContain(
        "vitamin D"
    );
});
