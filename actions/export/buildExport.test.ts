import fc from "fast-check";
import { readFileSync } from "node:fs";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { splitList, unescapeText } from "@/domain/archive/csvCells";
import { addDays } from "@/domain/dates/localDate";
import { ENTITY_NAMES, ENTITIES } from "@/domain/entities/entities";
import { entitiesIn, EVERYTHING, RECORD_TYPES } from "@/domain/export/scope";
import { progressTo } from "@/domain/work/progress";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { readJson, readTables, unzip } from "@/test/builders/exportFiles";
import { anyRecords, storeRecords } from "@/test/builders/records";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { buildExport } from "./buildExport";
import { countExport } from "./countExport";

const FIRST_WEEK = { from: "2027-01-04", to: "2027-01-10" };
const SECOND_WEEK = { from: "2027-01-11", to: "2027-01-17" };

async function phoneWith(records = SMALL_DIARY) {
    const context = await testContext();
    await storeRecords(context.db, records);
    const bytes = async (format, choices, progress) => {
        const scope = { ...EVERYTHING, ...choices };
        return (await buildExport(context, { format, scope }, progress)).bytes;
    };
    return {
        ...context,
        bytes,
        json: async (choices, progress) =>
            readJson(await bytes("json", choices, progress)),
        tables: async (choices, progress) =>
            readTables(await bytes("csv", choices, progress)),
    };
}

const manyCheckIns = length => ({
    MoodEntry: Array.from({ length }, (_, index) =>
        aCheckIn(addDays("2027-01-20", -index))
    ),
});

describe("JSON", () => {
    test("holds the format version and every field of every entity", async () => {
        const phone = await phoneWith();
        const file = await phone.json();

        expect(file).toMatchObject({
            ...SMALL_DIARY,
            ActivityTag: expect.arrayContaining(SMALL_DIARY.ActivityTag),
            format: "moonpond",
            formatVersion: 2,
            exportedAt: phone.clock.now().toISOString(),
            scope: { complete: true, from: null, to: null, notes: true },
        });
        for (const name of entitiesIn(EVERYTHING))
            expect(ENTITIES[name].schema.safeParse(file[name][0]).success).toBe(
                true
            );
    });

    test("marks what an AI wrote, and nothing else", async () => {
        const file = await (await phoneWith()).json();

        expect(file.Message.map(row => row.aiGenerated)).toEqual([
            false,
            true,
            false,
            true,
        ]);
        expect(file.JournalEntry[0].insightAiGenerated).toBe(true);
        expect(file.CoachMemory[0].aiGenerated).toBe(true);
    });

    test("of a fresh install has an empty array for each kind of record", async () => {
        const file = await (await phoneWith({})).json();
        for (const type of RECORD_TYPES) expect(file[type]).toEqual([]);
    });
});

describe("CSV", () => {
    test("every table has its header and a byte-order mark, also when empty", async () => {
        const files = await unzip(await (await phoneWith({})).bytes("csv"));

        for (const name of entitiesIn(EVERYTHING))
            expect(files[`${name}.csv`]).toMatch(/^\uFEFF"\w+",/);
        expect(files["HealthDaily.csv"]).toBe(
            '\uFEFF"localDate","steps","sleepMinutes","restingHr"\r\n'
        );
    });

    test("the check-in table can be read alone, archived tags too", async () => {
        const { MoodEntry } = await (await phoneWith()).tables();

        expect(MoodEntry).toHaveLength(6);
        expect(MoodEntry[4]).toMatchObject({
            localDate: "2027-01-12",
            mood: "low",
            tagNames: "work | Night shift",
            note: 'A private note, with "quotes"\nand a second line',
        });
        expect(MoodEntry[5].note).toBe("'=private+1");
    });

    test("feelings and amounts are named, and a blank amount is not 0", async () => {
        const { MoodEntry, Daily } = await (await phoneWith()).tables();

        expect(MoodEntry[4].namedAmounts).toBe("Tea: 0 | Weight: 71.5");
        expect(Daily.filter(day => day.avgMood).slice(-2)).toMatchObject([
            {
                Tea: "0",
                "Weight (kg)": "71.5",
                feelings: "Anxious | Weltschmerz",
            },
            { Tea: "", "Weight (kg)": "", feelings: "" },
        ]);
    });

    test("CBT answers stand beside their questions", async () => {
        const { CbtAnswer, CbtProgram } = await (await phoneWith()).tables();

        expect(CbtAnswer[0]).toMatchObject({
            programTitle: "Stress",
            sessionTitle: "The stress loop",
            question: "What went through your mind",
            answer: 'A private thought, "quoted"\nand long',
        });
        expect(CbtProgram.map(row => row.id)).toEqual([
            "stress",
            "burnout",
            "anxiety",
            "insomnia",
        ]);
    });

    test("reports and messages show names beside ids", async () => {
        const { WeeklyReport, Message } = await (await phoneWith()).tables();

        expect(WeeklyReport).toMatchObject([
            { topTags: "choir", topTagNames: "Chór 🎶", deltaVsPrev: "" },
            { avgMood: "2.5", deltaVsPrev: "-1.5" },
        ]);
        expect(Message[1]).toMatchObject({
            conversationTitle: "A private talk",
            aiGenerated: "true",
        });
    });
});

test("both formats give back every stored value of any database", async () => {
    const readCell = (cell, like) => {
        if (like === null) return cell === "" ? null : cell;
        if (Array.isArray(like))
            return splitList(unescapeText(cell)).map((item, at) =>
                typeof like[at] === "string" ? item : JSON.parse(item)
            );
        return typeof like === "string" ? unescapeText(cell) : JSON.parse(cell);
    };
    const keyOf = row => row.id ?? row.localDate;

    await fc.assert(
        fc.asyncProperty(anyRecords, async records => {
            const phone = await phoneWith(records);
            const [json, tables] = [await phone.json(), await phone.tables()];
            for (const [name, stored] of Object.entries(records))
                for (const record of stored) {
                    const isSame = row => keyOf(row) === keyOf(record);
                    expect(json[name].filter(isSame)).toMatchObject([record]);
                    const row = tables[name].find(isSame);
                    for (const [field, value] of Object.entries(record))
                        expect(readCell(row[field], value)).toEqual(value);
                }
        }),
        { seed: 4, numRuns: 30 }
    );
});

describe("a selection", () => {
    test("names only the amounts and groups that its check-ins use", async () => {
        const phone = await phoneWith();
        const namesIn = async range => {
            const { TagGroup, Amount } = await phone.json({ range });
            return [...TagGroup, ...Amount].map(({ name }) => name);
        };

        expect(await namesIn({ from: "2027-01-04", to: "2027-01-10" })).toEqual(
            ["Evenings"]
        );
        expect(await namesIn(SECOND_WEEK)).toEqual(["Tea", "Weight"]);
    });

    test("of moods holds no conversation, memory or setting", async () => {
        const phone = await phoneWith();
        const moods = { types: ["MoodEntry"] };
        const file = await phone.json(moods);
        const tables = await phone.tables(moods);

        expect(ENTITY_NAMES.filter(name => name in file)).toEqual([
            "TagGroup",
            "ActivityTag",
            "Amount",
            "MoodEntry",
        ]);
        expect(Object.keys(tables)).toEqual([
            "TagGroup",
            "ActivityTag",
            "Amount",
            "MoodEntry",
            "Daily",
        ]);
        expect(tables.Daily[0]).not.toHaveProperty("steps");
    });

    test.each([
        { types: RECORD_TYPES.filter(type => type !== "HealthDaily") },
        { range: { from: "2000-01-01", to: "2100-01-01" } },
        { notes: false },
    ])("leaves out the coach's memory: %j", async choices => {
        expect(await (await phoneWith()).json(choices)).not.toHaveProperty(
            "CoachMemory"
        );
    });

    test("without notes keeps every record and not a word of writing", async () => {
        const phone = await phoneWith();
        const file = await phone.json({ notes: false });
        const zip = await unzip(await phone.bytes("csv", { notes: false }));

        expect(JSON.stringify([file, zip])).not.toContain("private");
        expect(file.MoodEntry).toHaveLength(6);
        expect(file.JournalEntry).toMatchObject([
            { type: "gratitude", insightAiGenerated: false },
        ]);
    });

    test("of dates names only the tags of those days", async () => {
        const file = await (await phoneWith()).json({ range: FIRST_WEEK });

        expect(file.MoodEntry).toHaveLength(4);
        expect(file.ActivityTag.map(tag => tag.name)).toEqual([
            "outdoors",
            "Chór 🎶",
        ]);
    });

    test.each([
        [FIRST_WEEK, [0, 1]],
        [SECOND_WEEK, [2, 3]],
        [{ from: "2027-01-13", to: "2027-01-13" }, [2, 3]],
    ])(
        "of %j takes only those days from a longer conversation",
        async (range, positions) => {
            const file = await (await phoneWith()).json({ range });

            expect(file.Conversation).toHaveLength(1);
            expect(file.Message.map(message => message.position)).toEqual(
                positions
            );
        }
    );

    test("of dates takes only the reports of whole weeks", async () => {
        const range = { from: FIRST_WEEK.from, to: "2027-01-16" };
        const file = await (await phoneWith()).json({ range });

        expect(file.WeeklyReport).toMatchObject([
            { weekStart: FIRST_WEEK.from },
        ]);
    });

    test.each([null, FIRST_WEEK, SECOND_WEEK])(
        "of %j holds what was counted",
        async range => {
            const phone = await phoneWith();
            const counts = await countExport(phone, range);
            const file = await phone.json({ range });

            for (const type of RECORD_TYPES)
                expect(file[type]).toHaveLength(counts[type]);
        }
    );
});

describe.each(["json", "tables"])("a long export to %s", format => {
    test("has each record once, oldest first, and progress only rises", async () => {
        const records = manyCheckIns(2500);
        const steps = [];
        const file = await (
            await phoneWith(records)
        )[format]({}, async step => void steps.push(step));

        expect(file.MoodEntry.map(row => row.id)).toEqual(
            records.MoodEntry.map(row => row.id).reverse()
        );
        expect(steps).toEqual([...steps].sort((a, b) => a - b));
        expect(new Set(steps).size).toBeGreaterThan(10);
        expect(steps.at(-1)).toBe(1);
    });

    test("is one snapshot, and a save made meanwhile is kept", async () => {
        const phone = await phoneWith(manyCheckIns(600));
        const saves = [];
        const saveOne = step =>
            step > 0 &&
            saves.push(putCheckIn(phone.db, aCheckIn("2020-01-01")));
        const file = await phone[format]({}, progressTo(saveOne));
        await Promise.all(saves);

        expect(file.MoodEntry).toHaveLength(600);
        expect((await countExport(phone, null)).MoodEntry).toBe(
            600 + saves.length
        );
    });

    test.each([0.2, 0.7])(
        "stops when cancelled at %d, and the database stays usable",
        async when => {
            const phone = await phoneWith(manyCheckIns(2500));
            const controller = new AbortController();
            const steps = [];
            const progress = progressTo(step => {
                if (step > when) {
                    steps.push(step);
                    controller.abort();
                }
            }, controller.signal);

            await expect(phone[format]({}, progress)).rejects.toThrow(
                "Cancelled"
            );
            expect(steps).toHaveLength(1);
            expect((await countExport(phone, null)).MoodEntry).toBe(2500);
        }
    );
});

test("the manual describes every table and column", async () => {
    const sections = readFileSync("docs/data-formats.md", "utf8").split(
        "\n### "
    );
    const tables = await (await phoneWith()).tables();

    for (const [name, [row]] of Object.entries(tables)) {
        const section = sections.find(text => text.split(/\W/)[0] === name);
        // The later columns of the daily table are the user's tags.
        const columns = Object.keys(row).slice(
            0,
            name === "Daily" ? 5 : undefined
        );
        expect(
            columns.filter(column => !section?.includes(`\`${column}\``))
        ).toEqual([]);
    }
});
