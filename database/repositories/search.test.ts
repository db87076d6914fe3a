import { eq, sql } from "drizzle-orm";
import fc from "fast-check";
import { undoImport } from "@/actions/import/undoImport";
import { foldedMoodEntries, staleWeeks } from "@/database/schema/internal";
import { moodEntries } from "@/database/schema/records";
import { storeFoldedCopies } from "@/database/textSearch";
import { eachDay, lastDays, monthOf } from "@/domain/dates/localDate";
import { NO_FILTER } from "@/domain/search/searchFilter";
import { matchesSearch } from "@/domain/text/search";
import { backupOf, restoreInto } from "@/test/builders/backup";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { aConversation } from "@/test/builders/conversation";
import { fillDisk } from "@/test/builders/fullDisk";
import { exportJson, importInto } from "@/test/builders/importing";
import { anEntry } from "@/test/builders/journalEntry";
import { storeRecords } from "@/test/builders/records";
import { SEARCH_CASES } from "@/test/builders/searchCases";
import { listConversations, updateConversation } from "./conversations";
import { putJournalEntry } from "./journalEntries";
import { deleteCheckIn, putCheckIn } from "./moodEntries";
import { searchDays } from "./search";

const DAY = "2027-01-13";
const PAGE = { limit: 15, offset: 0 };
let context, db;

beforeEach(async () => {
    context = await testContext();
    db = context.db;
});

const search = filter => searchDays(db, { ...NO_FILTER, ...filter }, PAGE);
const countFound = async filter => (await search(filter))[0]?.found;

async function textsFound(filter) {
    const days = await search(filter);
    return days.flatMap(day =>
        day.rows.map(({ record }) => record.body ?? record.note)
    );
}

/** A search must give the same answer before and after the folded copies are stored. */
async function expectFound(filter, texts) {
    expect(await textsFound(filter)).toEqual(texts);
    await storeFoldedCopies(db);
    expect(await textsFound(filter)).toEqual(texts);
}

it.each([
    ...SEARCH_CASES,
    ["100% [sic]", "[sic]", true],
    ["abc", "_", false],
    ["abc", "' or 1=1 --", false],
])("%s, searched for %s: %s", async (text, words, isFound) => {
    await putCheckIn(db, aCheckIn(DAY, { note: text }));
    await putJournalEntry(db, anEntry(DAY, { body: text }));
    await expectFound({ words }, isFound ? [text, text] : []);
});

it("takes a pasted page as its search", async () => {
    const body = Array.from({ length: 1500 }, (_, index) => `w${index}`).join(
        " "
    );
    await putJournalEntry(db, anEntry(DAY, { body }));
    await expectFound({ words: body }, [body]);
});

describe("filters", () => {
    beforeEach(() =>
        storeRecords(db, {
            MoodEntry: [
                aCheckIn("2026-03-02", {
                    note: "a café",
                    mood: "low",
                    feelings: ["Anxious", "Tired"],
                    tagIds: ["work"],
                }),
                aCheckIn("2026-03-09", {
                    note: "b",
                    mood: "awful",
                    feelings: ["ANXIOUS"],
                    tagIds: ["work", "walk"],
                }),
                aCheckIn("2026-04-01", {
                    note: "c, not anxious",
                    tagIds: ["homework"],
                }),
            ],
            JournalEntry: [
                anEntry("2026-03-02", {
                    type: "goal",
                    title: "Café",
                    body: "d",
                }),
            ],
        })
    );

    it.each([
        [{}, "cbda"],
        [{ words: "cafe" }, "da"],
        [{ words: "cafe tired" }, "a"],
        [{ words: "anxious" }, "cba"],
        [{ moods: ["low", "awful"] }, "ba"],
        [{ feelings: ["Anxious"] }, "ba"],
        [{ feelings: ["Anxious", "Tired"] }, "a"],
        [{ feelings: ["Calm"] }, ""],
        [{ tagIds: ["work"] }, "ba"],
        [{ tagIds: ["work", "walk"] }, "b"],
        [{ dates: { from: "2026-03-02", to: "2026-03-09" } }, "bda"],
        [{ scope: "checkIns", words: "cafe" }, "a"],
        [{ scope: "entries", moods: ["low"] }, "d"],
        [{ scope: "goal" }, "d"],
        [{ scope: "gratitude" }, ""],
    ])("%j finds %j, newest first", async (filter, initials) => {
        expect((await textsFound(filter)).map(text => text[0]).join("")).toBe(
            initials
        );
    });

    it("counts a day once, whatever it holds", async () => {
        expect(await countFound({ dates: monthOf("2026-03-01") })).toEqual({
            days: 2,
            from: "2026-03-02",
            to: "2026-03-09",
            checkIns: 2,
            entries: 1,
        });
        expect(await countFound({ words: "otter" })).toBeUndefined();
    });
});

it("searches conversations by title or by one message", async () => {
    const talk = aConversation(["Met Zoë", "At the café?"]);
    await storeRecords(db, {
        Conversation: talk.conversations,
        Message: talk.messages,
    });
    await storeFoldedCopies(db);
    await updateConversation(db, "earlier", { title: "Señora" });
    const counts = ["zoe met", "senora", "earlier", "zoe cafe"].map(
        async words => (await listConversations(db, PAGE, words)).length
    );
    expect(await Promise.all(counts)).toEqual([1, 1, 0, 0]);
});

describe("folded copies", () => {
    const longDiary = () =>
        storeRecords(db, {
            MoodEntry: eachDay(lastDays(450, DAY)).map(date =>
                aCheckIn(date, { note: `Café ${date}` })
            ),
        });

    it("stay right through any order of saving, deleting and storing", async () => {
        const step = fc.record({
            id: fc.constantFrom(..."abcd"),
            note: fc.constantFrom(
                "Café",
                "CAFE au lait",
                "Tea",
                null,
                undefined
            ),
            isStored: fc.boolean(),
        });
        await fc.assert(
            fc.asyncProperty(step, async ({ id, note, isStored }) => {
                if (note === undefined) await deleteCheckIn(db, id);
                else await putCheckIn(db, aCheckIn(DAY, { id, note }));
                if (isStored) await storeFoldedCopies(db);
                const notes = (await db.select().from(moodEntries)).map(
                    row => row.note ?? ""
                );
                expect((await textsFound({ words: "cafe" })).sort()).toEqual(
                    notes.filter(text => matchesSearch(text, "cafe")).sort()
                );
            }),
            { seed: 15, numRuns: 200, endOnFailure: true }
        );
    });

    it("follow an import, its undoing and a restore", async () => {
        const other = await testContext();
        await putCheckIn(db, aCheckIn(DAY, { id: "a", note: "Crème" }));
        await storeFoldedCopies(db);
        await putCheckIn(
            other.db,
            aCheckIn(DAY, {
                id: "a",
                note: "Café",
                updatedAt: "2027-01-20T00:00:00.000Z",
            })
        );
        await putJournalEntry(other.db, anEntry(DAY, { body: "CAFÉ" }));

        const receipt = await importInto(context, await exportJson(other));
        await expectFound({ words: "cafe" }, ["CAFÉ", "Café"]);
        await undoImport(context, receipt);
        await expectFound({ words: "cafe" }, []);
        await expectFound({ words: "creme" }, ["Crème"]);
        await restoreInto(context, await backupOf(other));
        await expectFound({ words: "cafe" }, ["CAFÉ", "Café"]);
    });

    it("lose erased words in the write that erases them", async () => {
        for (const id of "ab")
            await putCheckIn(db, aCheckIn(DAY, { id, note: "Secret" }));
        await storeFoldedCopies(db);
        await deleteCheckIn(db, "a");
        await db
            .update(moodEntries)
            .set({ note: null })
            .where(eq(moodEntries.id, "b"));
        expect(
            await db.$count(foldedMoodEntries, sql`folded is not null`)
        ).toBe(0);
    });

    it("make no weekly report stale, and are not exported", async () => {
        await longDiary();
        await db.delete(staleWeeks);
        await storeFoldedCopies(db);
        expect(await db.$count(foldedMoodEntries)).toBe(450);
        expect(await db.$count(staleWeeks)).toBe(0);
        expect(await exportJson(context)).not.toContain("cafe 20");
    });

    it("are not needed on a full disk", async () => {
        await longDiary();
        await fillDisk(db);
        await expect(storeFoldedCopies(db)).rejects.toThrow();
        expect(await countFound({ words: "cafe" })).toMatchObject({
            days: 450,
        });
    });
});
