import fc from "fast-check";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { buildExport } from "@/actions/export/buildExport";
import { claimCelebration } from "@/actions/streak/claimCelebration";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { EVERYTHING } from "@/domain/export/scope";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { importInto, previewOf, recordsIn } from "@/test/builders/importing";
import { anyRecords, storeRecords } from "@/test/builders/records";
import { openImport } from "./openImport";
import { runImport } from "./runImport";
import { undoImport } from "./undoImport";

const fixture = name =>
    readFileSync(join(__dirname, "../../test/fixtures/imports", name));

let context;
beforeEach(async () => (context = await testContext()));

test("a file over the limit is refused by its first bytes", async () => {
    const read = jest.fn(async length => new Uint8Array(length));
    await expect(
        openImport(context, { name: "a.csv", size: 100_000_001, read })
    ).rejects.toThrow("100 MB");
    expect(read.mock.calls).toEqual([[15]]);
});

test("a preview writes nothing", async () => {
    const before = await recordsIn(context);
    const { summary } = await previewOf(context, fixture("daylio-damaged.csv"));
    expect(summary.added.MoodEntry).toBe(3);
    expect(summary.skipped).toHaveLength(3);
    expect(await recordsIn(context)).toEqual(before);
});

test("no intensity is made up, and a tag counts from its first use", async () => {
    await importInto(context, fixture("daylio-7col-12h.csv"));
    const { MoodEntry, ActivityTag } = await recordsIn(context);
    expect(MoodEntry.map(each => each.intensity)).toEqual(Array(6).fill(null));
    expect(
        Object.fromEntries(ActivityTag.map(tag => [tag.name, tag.since]))
    ).toMatchObject({
        work: "2019-03-07",
        baking: "2019-03-09",
        sleep: "2027-01-21",
    });
});

test("a later export adds only its new rows, and no tag that only a matched row has", async () => {
    await importInto(context, fixture("daylio-narrow-space.csv"));
    const before = await recordsIn(context);
    const { summary } = await importInto(
        context,
        fixture("daylio-narrow-space-later.csv")
    );
    expect(summary).toMatchObject({
        added: { MoodEntry: 2, ActivityTag: 0 },
        alreadyPresent: 5,
    });
    const after = await recordsIn(context);
    expect(after.MoodEntry).toHaveLength(7);
    expect(after.MoodEntry).toEqual(expect.arrayContaining(before.MoodEntry));
});

test("another answer to a mood question makes no doubles", async () => {
    const file = fixture("daylio-columns-moved.csv");
    await importInto(context, file, { Superb: "great", Middling: "okay" });
    const { summary } = await importInto(context, file, {
        Superb: "good",
        Middling: "low",
    });
    expect(summary).toMatchObject({
        changesAnything: false,
        alreadyPresent: 5,
    });
});

test("of two rows in one minute, the one that is missing is added", async () => {
    await storeRecords(context.db, {
        MoodEntry: [aCheckIn("2024-03-14", { note: "Second" })],
    });
    await importInto(
        context,
        "date,time,mood,note\n2024-03-14,12:00,4,First\n2024-03-14,12:00,4,Second"
    );
    const { MoodEntry } = await recordsIn(context);
    expect(MoodEntry.map(each => each.note).sort()).toEqual([
        "First",
        "Second",
    ]);
});

test("a row that was moved to another day since is not added again", async () => {
    const file = "date,time,mood\n2024-03-14,00:30,4";
    const { plan } = await importInto(context, file);
    await putCheckIn(context.db, {
        ...plan.MoodEntry.added[0],
        localDate: "2024-03-13",
        updatedAt: context.clock.now().toISOString(),
    });
    expect((await importInto(context, file)).summary.changesAnything).toBe(
        false
    );
});

test("a double tap imports once", async () => {
    const preview = await previewOf(context, fixture("daylio-8col-24h.csv"));
    await Promise.all([
        runImport(context, preview),
        runImport(context, preview),
    ]);
    expect((await recordsIn(context)).MoodEntry).toHaveLength(6);
});

test("a failure at the very end leaves nothing behind", async () => {
    const before = await recordsIn(context);
    const preview = await previewOf(context, fixture("daylio-8col-24h.csv"));
    const failing = async done => {
        if (done === 1) throw new Error("Disk full");
    };
    await expect(runImport(context, preview, failing)).rejects.toThrow(
        "Disk full"
    );
    expect(await recordsIn(context)).toEqual(before);
});

test("undo puts back check-ins, tags and reports as they were", async () => {
    await storeRecords(context.db, { MoodEntry: [aCheckIn("2024-03-03")] });
    const before = await recordsIn(context);
    context.clock.advance(60_000);
    const receipt = await importInto(context, fixture("daylio-8col-24h.csv"));
    expect((await recordsIn(context)).WeeklyReport).toHaveLength(2);

    await undoImport(context, receipt);
    expect(await recordsIn(context)).toEqual(before);
});

test("undo keeps a tag that a check-in made since has taken", async () => {
    const receipt = await importInto(
        context,
        "date,mood,tags\n2027-01-18,4,Kayak | Choir"
    );
    const ownTags = async () =>
        (await recordsIn(context)).ActivityTag.filter(tag => !tag.builtIn);
    const [kayak, choir] = await ownTags();
    expect([kayak.name, choir.name]).toEqual(["Kayak", "Choir"]);
    await storeRecords(context.db, {
        MoodEntry: [aCheckIn("2027-01-21", { tagIds: [kayak.id] })],
    });

    await undoImport(context, receipt);
    expect(await ownTags()).toEqual([kayak]);
});

test("an imported streak is not celebrated, and undo leaves its milestone to be earned", async () => {
    const days = ["2027-01-18", "2027-01-19", "2027-01-20"];
    const receipt = await importInto(
        context,
        `date,mood\n${days.map(day => `${day},4`).join("\n")}`
    );
    expect(await claimCelebration(context.db, "2027-01-21")).toBeNull();

    await undoImport(context, receipt);
    await storeRecords(context.db, {
        MoodEntry: days.map(day => aCheckIn(day)),
    });
    expect(await claimCelebration(context.db, "2027-01-21")).toMatchObject({
        days: 3,
    });
});

test("our own table gives back its check-ins", () => {
    async function checkInsIn(phone) {
        const { MoodEntry, ActivityTag } = await recordsIn(phone);
        return MoodEntry.map(({ tagIds, ...fields }) => ({
            ...fields,
            tags: tagIds.map(id => ActivityTag.find(tag => tag.id === id).name),
        }));
    }
    return fc.assert(
        fc.asyncProperty(anyRecords, async records => {
            const [here, there] = [await testContext(), await testContext()];
            const asSaved = records.MoodEntry.map(each => ({
                ...each,
                note: each.note?.replaceAll("\r", "").trim() || null,
            }));
            await storeRecords(there.db, {
                ...records,
                MoodEntry: [...asSaved, aCheckIn("2027-01-04")],
            });
            const zip = await buildExport(there, {
                format: "csv",
                scope: EVERYTHING,
            });
            await importInto(here, zip.bytes);
            expect(await checkInsIn(here)).toEqual(await checkInsIn(there));
        }),
        { seed: 4, numRuns: 25 }
    );
});
