import {
    journalDraft,
    listJournalDrafts,
} from "@/database/repositories/journalDrafts";
import {
    deleteJournalEntry,
    listJournalEntries,
    putJournalEntry,
} from "@/database/repositories/journalEntries";
import { staleWeeks } from "@/database/schema/internal";
import { QuotaReached } from "@/domain/journal/journalQuota";
import { testContext } from "@/test/builders/context";
import { makePro } from "@/test/builders/pro";
import { saveJournalEntry } from "./saveJournalEntry";

const form = { type: "gratitude", title: "", body: "Frost on the bridge." };
let context;

const save = (id, changes = {}) =>
    saveJournalEntry(context, { id, form: { ...form, ...changes } });
const saveFive = () => Promise.all([..."abcde"].map(id => save(id)));
const list = (type = null) =>
    listJournalEntries(context.db, type, { limit: 50, offset: 0 });

beforeEach(async () => {
    context = await testContext("2027-01-24T23:58"); // a Sunday
});

it("stores a trimmed entry on its day and week, and clears the draft", async () => {
    await journalDraft("a").write(context.db, form);
    await save("a", { title: "  ", body: " Frost.\n" });
    expect(await list()).toMatchObject([
        {
            title: null,
            body: "Frost.",
            localDate: "2027-01-24",
            weekStart: "2027-01-18",
        },
    ]);
    expect(await journalDraft("a").read(context.db)).toBeNull();
});

it.each([
    [{ body: " \n" }, "Write a few words first."],
    [{ body: "x".repeat(10_001) }, "up to 10,000 characters"],
    [{ title: "x".repeat(81) }, "up to 80 characters"],
])("refuses what is out of bounds (%#)", async (changes, message) => {
    await expect(save("a", changes)).rejects.toThrow(message);
    expect(await list()).toEqual([]);
});

it("keeps an edited entry on its day, and leaves a new entry's draft alone", async () => {
    await save("a");
    await journalDraft("b").write(context.db, form);
    context.clock.set("2027-03-01T09:00");
    expect(await save("a", { body: "Thaw." })).toMatchObject({
        body: "Thaw.",
        localDate: "2027-01-24",
    });
    expect(await journalDraft("b").read(context.db)).toEqual(form);
});

it("does not date an entry as changed when nothing was", async () => {
    const first = await save("a");
    context.clock.advance(60_000);
    expect(await save("a")).toEqual(first);
});

it("tells a new draft from unsaved changes, which go when their entry does", async () => {
    await save("a");
    await journalDraft("a").write(context.db, form);
    await journalDraft("b").write(context.db, form);
    expect(await listJournalDrafts(context.db)).toEqual([
        { ...form, id: "b", isNew: true },
        { ...form, id: "a", isNew: false },
    ]);
    await deleteJournalEntry(context.db, "a");
    expect(await listJournalDrafts(context.db)).toMatchObject([{ id: "b" }]);
});

it("lists newest first, of every type or of one", async () => {
    await save("a", { title: "Heron" });
    await save("b", { type: "goal", body: "Walk to the bridge." });
    const ids = async type => (await list(type)).map(entry => entry.id);
    expect(await ids(null)).toEqual(["b", "a"]);
    expect(await ids("goal")).toEqual(["b"]);
});

describe("five a week", () => {
    it("refuses a sixth until Monday, and keeps its draft", async () => {
        await saveFive();
        await journalDraft("f").write(context.db, form);
        await expect(save("f")).rejects.toThrow(QuotaReached);
        expect(await journalDraft("f").read(context.db)).toEqual(form);

        context.clock.set("2027-01-25T00:01");
        await save("f");
        expect(await list()).toHaveLength(6);
    });

    it("holds when many are saved at once, and counts a double tap once", async () => {
        await Promise.allSettled([..."aabbcdefgh"].map(id => save(id)));
        expect((await list()).map(entry => entry.id)).toEqual([..."edcba"]);
    });

    it("allows editing, and gives nothing back for deleting", async () => {
        await saveFive();
        expect(await save("a", { body: "Edited" })).toMatchObject({
            body: "Edited",
        });
        await deleteJournalEntry(context.db, "b");
        await expect(save("f")).rejects.toThrow(QuotaReached);
    });

    it("does not count entries that were brought in", async () => {
        const first = await save("a");
        for (const id of "vwxyz")
            await putJournalEntry(context.db, { ...first, id });
        await saveFive();
        expect(await list()).toHaveLength(10);
    });

    it("does not apply to Pro", async () => {
        await makePro(context);
        await saveFive();
        await save("f");
        expect(await list()).toHaveLength(6);
    });
});

describe("an entry's day", () => {
    it("moves its place in the list and both weeks' reports, but not when it was written", async () => {
        await save("a");
        const { createdAt } = await save("b");
        await context.db.delete(staleWeeks);
        await save("b", { movedTo: "2027-01-06" });
        await save("b", { body: "Edited where it now is." });
        expect(await list()).toMatchObject([
            { id: "a" },
            {
                id: "b",
                localDate: "2027-01-06",
                weekStart: "2027-01-04",
                createdAt,
            },
        ]);
        expect(await context.db.select().from(staleWeeks)).toEqual([
            { weekStart: "2027-01-04" },
            { weekStart: "2027-01-18" },
        ]);
    });

    it("has no effect on the weekly limit", async () => {
        for (const id of "abcd") await save(id, { movedTo: "2026-12-01" });
        await save("e");
        await save("e", { movedTo: "2026-11-01" });
        await expect(save("f", { movedTo: "2026-10-01" })).rejects.toThrow(
            QuotaReached
        );
    });

    it("cannot be in the future", async () => {
        await expect(save("a", { movedTo: "2027-01-25" })).rejects.toThrow(
            "hasn't come yet"
        );
        expect(await list()).toEqual([]);
    });
});
