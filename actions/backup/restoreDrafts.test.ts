import { supportDraft } from "@/actions/pro/writeToSupport";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import { messageDraftOf } from "@/database/repositories/conversations";
import { journalDraft } from "@/database/repositories/journalDrafts";
import { blankCheckIn } from "@/domain/checkIn/checkInForm";
import { BACKUP } from "@/domain/export/scope";
import { anAmount } from "@/test/builders/amount";
import { testContext } from "@/test/builders/context";
import { exportJson, importInto } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { aTag } from "@/test/builders/tag";

const HALF = { type: "goal", title: "", body: "Half a thought" };
const [ENTRY] = SMALL_DIARY.JournalEntry;

let old, phone;
beforeEach(async () => {
    old = await testContext();
    phone = await testContext();
});
const restore = async () => importInto(phone, await exportJson(old, BACKUP));

test("drafts come back from a backup, and are in no export", async () => {
    await journalDraft("new").write(old.db, HALF);
    await messageDraftOf("talk").write(old.db, 'I said "no"');
    await restore();

    expect(await journalDraft("new").read(phone.db)).toEqual(HALF);
    expect(await messageDraftOf("talk").read(phone.db)).toBe('I said "no"');
    expect(await exportJson(old)).not.toContain(HALF.body);
});

test("a draft on this phone is not replaced", async () => {
    await journalDraft("new").write(old.db, HALF);
    await journalDraft("new").write(phone.db, { ...HALF, body: "More" });
    await restore();

    expect((await journalDraft("new").read(phone.db)).body).toBe("More");
});

test.each([
    ["is unchanged", [ENTRY], ENTRY, HALF],
    ["was first saved later", [], ENTRY, null],
    [
        "was edited later",
        [ENTRY],
        { ...ENTRY, updatedAt: "2027-01-21T12:00:00.000Z" },
        null,
    ],
])(
    "a draft comes back only if it is still unsaved: its entry %s",
    async (_, theirs, ours, draft) => {
        await storeRecords(old.db, { JournalEntry: theirs });
        await journalDraft(ENTRY.id).write(old.db, HALF);
        await storeRecords(phone.db, { JournalEntry: [ours] });
        await restore();

        expect(await journalDraft(ENTRY.id).read(phone.db)).toEqual(draft);
    }
);

test("a check-in's draft takes this phone's tag and amount of the same name", async () => {
    await storeRecords(old.db, {
        ActivityTag: [aTag("Kayak", { id: "theirs" })],
        Amount: [anAmount("Coffee", { id: "theirCups" })],
    });
    await storeRecords(phone.db, {
        ActivityTag: [aTag("kayak", { id: "ours" })],
        Amount: [anAmount("coffee", { id: "ourCups" })],
    });
    await checkInDraft("new").write(old.db, {
        ...blankCheckIn(old.clock.now()),
        tagIds: ["theirs"],
        amounts: { theirCups: 2 },
    });
    await restore();

    expect(await checkInDraft("new").read(phone.db)).toMatchObject({
        tagIds: ["ours"],
        amounts: { ourCups: 2 },
    });
});

test("a damaged draft is skipped, so that its editor still opens", async () => {
    await supportDraft.write(old.db, { topic: 7 });
    await journalDraft("new").write(old.db, HALF);
    await restore();

    expect(await supportDraft.read(phone.db)).toBeNull();
    expect(await journalDraft("new").read(phone.db)).toEqual(HALF);
});
