import { updateTag } from "@/database/repositories/activityTags";
import { mergeTagInto } from "@/database/repositories/mergeTags";
import { deleteCheckIn, putCheckIn } from "@/database/repositories/moodEntries";
import { listPastImports } from "@/database/repositories/pastImports";
import { appState } from "@/database/schema/internal";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import {
    exportJson,
    importInto,
    previewOf,
    recordsIn,
} from "@/test/builders/importing";
import { runImport } from "./runImport";
import { undoImport } from "./undoImport";

/** What release 1.0 took from `WHOLE`. */
const PART = `date,mood,tags,note
2024-03-14,4,Choir,Sang all evening
2024-03-15,2,,
2024-03-16,5,Kayak,`;
const WHOLE = `date,time,mood,tags,note,Thoughts,feelings,Yoga,Weight (kg)
2024-03-14,21:00,4,Choir,Sang all evening,I should go more often,Calm,1,71.5
2024-03-15,22:00,2,,,It was a very long day,Tired,0,71.2
2024-03-16,20:30,5,Kayak,,,,1,70.9`;
const OTHER = `date,mood,tags,note
2024-03-14,1,Chess,Another diary
2024-03-15,5,,
2024-03-17,3,Choir,`;

let context;
beforeEach(async () => (context = await testContext()));

async function checkIns() {
    const { MoodEntry, ActivityTag } = await recordsIn(context);
    return MoodEntry.map(each => ({
        ...each,
        tags: each.tagIds.map(
            id => ActivityTag.find(tag => tag.id === id).name
        ),
    }));
}
const moods = async () => (await checkIns()).map(each => each.mood);
const tagNamed = async name =>
    (await recordsIn(context)).ActivityTag.find(tag => tag.name === name);

async function edit(index, fields) {
    const edited = {
        ...(await recordsIn(context)).MoodEntry[index],
        ...fields,
        updatedAt: context.clock.now().toISOString(),
    };
    await putCheckIn(context.db, edited);
    return edited;
}

async function importReplacing(file) {
    const preview = await previewOf(context, file);
    const incoming = { ...preview.incoming, onClash: "replace" };
    return runImport(context, { ...preview, incoming });
}

const remove = async index =>
    undoImport(context, (await listPastImports(context.db))[index]);

describe("a second import", () => {
    it("fills in times, notes, tags, feelings and amounts, once", async () => {
        await importInto(context, PART);
        const { summary } = await importInto(context, WHOLE);
        expect(summary).toMatchObject({
            added: { MoodEntry: 0 },
            updated: 0,
            rows: { filledIn: 3, clashing: 0, overruled: 0 },
        });
        const [first, second] = await checkIns();
        expect(first).toMatchObject({
            localTime: "21:00",
            note: expect.stringMatching(/Sang all evening[^]*more often/),
            tags: ["Choir", "Yoga"],
            feelings: ["Calm"],
        });
        expect(Object.values(first.amounts)).toEqual([71.5]);
        expect(second.note).toContain("It was a very long day");
        for (const file of [WHOLE, PART])
            expect(
                (await previewOf(context, file)).summary.changesAnything
            ).toBe(false);
    });

    it.each([PART, WHOLE])(
        "neither doubles nor changes an edited check-in (%#)",
        async file => {
            await importInto(context, PART);
            const edited = await edit(0, {
                mood: "awful",
                moodScore: 1,
                note: "Mine",
                localDate: "2024-03-13",
            });
            await importReplacing(file);
            await importInto(context, file);
            const { MoodEntry } = await recordsIn(context);
            expect(MoodEntry).toHaveLength(3);
            expect(MoodEntry[0]).toEqual(edited);
        }
    );

    it("does not bring back the old name of a renamed tag", async () => {
        await importInto(context, PART);
        await updateTag(context.db, (await tagNamed("Kayak")).id, {
            name: "Boat",
        });
        await importInto(context, `${PART}\n2024-03-17,3,Kayak,`);
        expect((await checkIns()).map(each => each.tags)).toEqual([
            ["Choir"],
            [],
            ["Boat"],
            ["Boat"],
        ]);
    });

    it("adds rows without a time that meet different check-ins", async () => {
        await importInto(context, PART);
        const { summary } = await importInto(context, OTHER);
        expect(summary.rows).toMatchObject({ clashing: 2, replacing: 0 });
        expect(await moods()).toHaveLength(6);
        expect((await previewOf(context, OTHER)).summary).toMatchObject({
            changesAnything: false,
            rows: { clashing: 0 },
        });
    });

    it("replaces them if asked, and its removal gives them back", async () => {
        await importInto(context, PART);
        await putCheckIn(
            context.db,
            aCheckIn("2024-03-17", {
                mood: "low",
                moodScore: 2,
                note: "Made here",
            })
        );
        const before = await checkIns();
        await importReplacing(OTHER);
        expect(await moods()).toEqual(["awful", "great", "great", "okay"]);
        await remove(1);
        expect(await checkIns()).toEqual(before);
    });
});

describe("removing an import", () => {
    it("keeps what was edited since, with its tags", async () => {
        await importInto(context, PART);
        await edit(0, { note: "Mine" });
        expect(await remove(0)).toEqual({ edited: 1, inLaterImport: 0 });
        expect(await checkIns()).toMatchObject([
            { note: "Mine", tags: ["Choir"] },
        ]);
        expect(await tagNamed("Kayak")).toBeUndefined();
        expect(await listPastImports(context.db)).toEqual([]);
    });

    it("takes out what it filled in, and follows a tag that was merged since", async () => {
        await importInto(context, PART);
        await importInto(context, WHOLE);
        const tags = {
            merged: await tagNamed("Choir"),
            kept: await tagNamed("social"),
        };
        await mergeTagInto(context.db, tags, context.clock.now());
        await remove(1);
        expect((await checkIns())[0]).toMatchObject({
            localTime: null,
            note: "Sang all evening",
            tags: ["social"],
            feelings: [],
        });
        expect(await tagNamed("Yoga")).toBeUndefined();
    });

    it.each([
        [0, 0],
        [0, 1],
        [1, 0],
        [1, 1],
        [2, 0],
        [2, 1],
    ])(
        "leaves nothing of three imports, in any order (%i, %i)",
        async (first, second) => {
            const before = await recordsIn(context);
            await importInto(context, PART);
            await importInto(context, WHOLE);
            await importReplacing(OTHER);
            for (const index of [first, second, 0]) await remove(index);
            expect(await recordsIn(context)).toEqual(before);
        }
    );

    it("lets a tag count from its first use in a later import", async () => {
        await importInto(context, "date,mood,tags\n2020-03-14,4,work");
        await importInto(context, "date,mood,tags\n2022-03-14,4,work");
        await remove(0);
        expect((await tagNamed("work")).since).toBe("2022-03-14");
    });

    it("is not offered for Moonpond's own files", async () => {
        const other = await testContext();
        await importInto(other, PART);
        await importInto(context, await exportJson(other));
        expect(await listPastImports(context.db)).toEqual([]);
    });
});

test("a replaced note is not kept once its check-in is deleted", async () => {
    const kept = async () =>
        JSON.stringify(await context.db.select().from(appState));
    await importInto(context, PART);
    await importReplacing(OTHER);
    expect(await kept()).toContain("Sang all evening");

    await deleteCheckIn(context.db, (await checkIns())[0].id);
    expect(await kept()).not.toContain("Sang all evening");
});
