import { listTags } from "@/database/repositories/activityTags";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { addDays, toInstant } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { shareWith, tagsWithFeeling } from "@/domain/insights/feelingTags";
import { describeCommonest } from "@/domain/insights/feelingsWording";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { readFeelings } from "./readFeelings";
import { readLongView } from "./readLongView";
import { readPeriod } from "./readPeriod";

const TODAY = "2027-01-21";
const ago = (days, fields) => aCheckIn(addDays(TODAY, -days), fields);

async function dbWith(checkIns) {
    const { db } = await testContext();
    for (const checkIn of checkIns) await putCheckIn(db, checkIn);
    return db;
}

test("a day counts once, against exactly the period before", async () => {
    const db = await dbWith([
        ago(-1, { mood: "awful" }),
        ago(5, { mood: "great" }),
        ...[1, 2, 3].map(() => ago(6, { mood: "awful" })),
        ago(7, { mood: "great" }),
        ago(13, { mood: "good" }),
        ago(14, { mood: "awful" }),
    ]);
    const week = await readPeriod(db, TODAY, 7);
    expect(week).toMatchObject({
        average: 3,
        loggedDays: 2,
        before: { average: 4.5, days: 2 },
    });
    expect(week.chart.points.map(day => day.average)).toEqual([
        1,
        5,
        ...Array(5).fill(null),
    ]);
});

test("a diary that ended years ago opens on All", async () => {
    expect(await readPeriod(await dbWith([]), TODAY)).toBeNull();
    expect(
        await readPeriod(await dbWith([ago(2000), ago(2900)]), TODAY)
    ).toMatchObject({
        length: "all",
        loggedDays: 2,
    });
});

test("mornings and evenings leave out back-dated times and days without both", async () => {
    const at = (days, localTime, mood, writtenAgo = days) =>
        ago(days, {
            localTime,
            mood,
            createdAt: toInstant(
                addDays(TODAY, -writtenAgo),
                localTime
            ).toISOString(),
        });
    const db = await dbWith([
        at(3, "08:00", "low"),
        at(3, "21:00", "great"),
        at(2, "08:00", "awful", 1),
        at(2, "21:00", "okay"),
        at(0, "08:00", "good"),
    ]);
    expect((await readLongView(db, TODAY)).timesOfDay).toMatchObject([
        { days: 1, average: 2 },
        { days: 1, average: 5 },
    ]);
});

describe("feelings", () => {
    test("count days, in any letter case, and only 4 and 5 as strong", async () => {
        const db = await dbWith([
            ago(8, { feelings: ["Calm"] }),
            ago(4),
            ago(3, { feelings: ["Foggy"], intensity: 3 }),
            ago(2, { feelings: ["foggy"], intensity: null }),
            ago(1, { feelings: ["Foggy"], intensity: 4 }),
            ago(1, { feelings: ["Foggy", "Calm"], intensity: 2 }),
        ]);
        const feelings = await readFeelings(db, TODAY, 7);
        expect(feelings.counts).toEqual([
            { word: "Foggy", days: 3, ratedDays: 2, strongDays: 1 },
            { word: "Calm", days: 1, ratedDays: 1, strongDays: 0 },
        ]);
        expect(describeCommonest(feelings).short).toBe("Foggy on 3 days");
        expect(shareWith("Calm", feelings.change.earlier.days)).toEqual({
            some: 1,
            all: 1,
        });
        expect((await readFeelings(db, TODAY, 30)).change).toBeNull();
    });

    test("come with a tag only if it is rarer on the other days since it began", async () => {
        const { work, family, exercise } = BUILT_IN_TAGS;
        const db = await dbWith(
            Array.from({ length: 20 }, (_, days) => {
                const isAnxious = days < 8 && days % 2 === 0;
                return ago(days, {
                    feelings: [isAnxious ? "Anxious" : "Calm"],
                    tagIds: [
                        family.id,
                        ...(isAnxious ? [work.id] : []),
                        ...(days < 8 ? [exercise.id] : []),
                    ],
                });
            })
        );
        const { period } = await readFeelings(db, TODAY, 30);
        const tags = (await listTags(db)).map(tag => ({
            ...tag,
            since: addDays(TODAY, -7),
        }));
        expect(tagsWithFeeling("Anxious", period.days, tags)).toMatchObject([
            {
                tag: { id: work.id },
                withFeeling: { some: 4, all: 4 },
                without: { some: 0, all: 4 },
            },
        ]);
    });
});
