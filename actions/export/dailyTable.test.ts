import fc from "fast-check";
import { lookForPatterns } from "@/actions/patterns/lookForPatterns";
import { addDays } from "@/domain/dates/localDate";
import { EVERYTHING } from "@/domain/export/scope";
import { findPatternsInTable } from "@/domain/patterns/findPatterns";
import { finishAtOnce } from "@/domain/work/pausable";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { readTables } from "@/test/builders/exportFiles";
import { storeRecords } from "@/test/builders/records";
import { aTag } from "@/test/builders/tag";
import { buildExport } from "./buildExport";

const TODAY = "2027-01-21";

async function dailyTableOf(records) {
    const context = await testContext(`${TODAY}T21:00`);
    await storeRecords(context.db, records);
    const zip = await buildExport(context, {
        format: "csv",
        scope: EVERYTHING,
    });
    return { context, rows: (await readTables(zip.bytes)).Daily };
}

/** A spreadsheet's CORREL, which skips a row when either cell is empty. */
function correl(left, right) {
    const pairs = left
        .map((cell, row) => [cell, right[row]])
        .filter(pair => !pair.includes(""))
        .map(pair => pair.map(Number));
    const mean = side =>
        pairs.reduce((sum, pair) => sum + pair[side], 0) / pairs.length;
    const product = (a, b) =>
        pairs.reduce(
            (sum, pair) => sum + (pair[a] - mean(a)) * (pair[b] - mean(b)),
            0
        );
    return product(0, 1) / Math.sqrt(product(0, 0) * product(1, 1));
}

test("a day averages its check-ins, and what is unknown is empty, never 0", async () => {
    const { rows } = await dailyTableOf({
        ActivityTag: [aTag("Choir"), aTag("Swim", { since: "2027-01-20" })],
        MoodEntry: [
            aCheckIn("2027-01-18", { mood: "awful", tagIds: ["Choir"] }),
            aCheckIn("2027-01-18", { mood: "good" }),
            aCheckIn(TODAY, { mood: "great" }),
        ],
        HealthDaily: [
            {
                localDate: "2027-01-19",
                steps: 0,
                sleepMinutes: null,
                restingHr: 60,
            },
            {
                localDate: TODAY,
                steps: 120,
                sleepMinutes: 400,
                restingHr: null,
            },
        ],
    });

    expect(
        rows.map(row => [
            row.localDate,
            row.avgMood,
            row.steps,
            row.sleepMinutes,
            row.Choir,
            row.Swim,
        ])
    ).toEqual([
        ["2027-01-18", "2.5", "", "", "1", ""],
        ["2027-01-19", "", "0", "", "", ""],
        ["2027-01-20", "", "", "", "", ""],
        [TODAY, "5", "", "400", "0", "0"],
    ]);
});

test("every tag has its own heading, and none is a formula", async () => {
    const { rows } = await dailyTableOf({
        ActivityTag: [
            aTag("=1+1"),
            aTag("Steps"),
            aTag("Work", { id: "old-work" }),
        ],
        MoodEntry: [aCheckIn(TODAY, { tagIds: ["=1+1", "Steps", "old-work"] })],
    });

    expect(rows).toMatchObject([
        {
            "'=1+1": "1",
            steps: "",
            "Steps (2)": "1",
            work: "0",
            "Work (2)": "1",
        },
    ]);
});

test("a mistyped year does not add centuries of empty rows", async () => {
    const { rows } = await dailyTableOf({
        MoodEntry: [aCheckIn("1027-01-20"), aCheckIn(TODAY)],
    });

    expect(rows.map(row => row.localDate)).toEqual([
        "1027-01-20",
        "1027-01-21",
        TODAY,
    ]);
});

test("CORREL gives the r that Insights shows, for old and new tags and for health", async () => {
    const names = ["Choir", "Swim", "Late shift"];
    const days = fc
        .sample(
            fc.noBias(
                fc.record({
                    moods: fc.array(fc.constantFrom("great", "okay", "low"), {
                        maxLength: 3,
                    }),
                    tagIds: fc.subarray(names),
                    steps: fc.nat(15_000),
                    sleepMinutes: fc.option(fc.nat(600)),
                })
            ),
            { seed: 7, numRuns: 120 }
        )
        .map((day, daysAgo) => ({
            ...day,
            localDate: addDays(TODAY, -daysAgo),
        }));
    const swimSince = addDays(TODAY, -60);

    const { context, rows } = await dailyTableOf({
        ActivityTag: [
            aTag("Choir"),
            aTag("Swim", { since: swimSince }),
            aTag("Late shift", { since: TODAY }),
        ],
        MoodEntry: [
            aCheckIn(TODAY),
            aCheckIn(addDays(swimSince, -1), {
                createdAt: `${TODAY}T09:00:00.000Z`,
            }),
            ...days.flatMap(({ localDate, moods, tagIds }) =>
                moods.map(mood =>
                    aCheckIn(localDate, {
                        mood,
                        tagIds: tagIds.filter(
                            id => id !== "Swim" || localDate >= swimSince
                        ),
                    })
                )
            ),
        ],
        HealthDaily: days.map(day => ({ ...day, restingHr: null })),
    });
    const findings = finishAtOnce(
        findPatternsInTable((await lookForPatterns(context)).table, [])
    );
    const rOf = (id, lag) =>
        findings.find(each => each.id === id && each.lag === lag).r;
    const mood = rows.map(row => row.avgMood);

    for (const name of [...names, "steps", "sleepMinutes"]) {
        const column = rows.map(row => row[name]);
        const onCheckInDays = rows.map(row => row.avgMood && row[name]);
        expect(correl(mood, column)).toBeCloseTo(rOf(name, 0), 12);
        expect(correl(mood.slice(1), onCheckInDays)).toBeCloseTo(
            rOf(name, 1),
            12
        );
    }
});
