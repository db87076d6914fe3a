import { addDays, toInstant } from "@/domain/dates/localDate";
import { remarksOn } from "@/domain/import/remarks";
import { backupOf, jsonInBackup, restoreInto } from "@/test/builders/backup";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { aConversation } from "@/test/builders/conversation";
import { readJson } from "@/test/builders/exportFiles";
import { recordsIn } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { findLeftOut } from "./findLeftOut";

// Room for three of the conversations below, beside the small diary.
jest.mock("@/domain/backup/backupSize", () => ({
    ...jest.requireActual("@/domain/backup/backupSize"),
    MAX_BACKUP_BYTES: 400_000,
}));

let phone;
beforeEach(async () => {
    phone = await testContext();
    await storeRecords(phone.db, SMALL_DIARY);
});

/** Each is 100 kB, and they began in the reverse of this order. */
async function talkUntil(days, idPrefix = "talk") {
    const { conversations, messages } = aConversation(["静".repeat(33_333)]);
    for (const [index, day] of days.entries()) {
        const id = `${idPrefix} ${index}`;
        const lastMessageAt = toInstant(day, "23:30").toISOString();
        const localDate = addDays("2024-01-01", -index);
        await storeRecords(phone.db, {
            Conversation: [
                { ...conversations[0], id, localDate, lastMessageAt },
            ],
            Message: [{ ...messages[0], id, conversationId: id }],
        });
    }
}

test("nothing is left out while everything fits", async () => {
    await talkUntil(["2024-03-01", "2024-03-02", "2024-03-03"]);
    expect(await findLeftOut(phone)).toBeUndefined();
});

test("only the conversations that ended first are left out, and a restore says so", async () => {
    await talkUntil(["2024-03-01", "2024-03-02", "2024-03-03", "2024-03-04"]);
    const file = await backupOf(phone);
    const newPhone = await testContext();
    const { summary } = await restoreInto(newPhone, file);

    const all = await recordsIn(phone);
    const isKept = ({ id }) => id !== "talk 0";
    expect(await recordsIn(newPhone)).toEqual({
        ...all,
        Conversation: all.Conversation.filter(isKept),
        Message: all.Message.filter(isKept),
    });
    expect(readJson(await jsonInBackup(file)).scope.complete).toBe(false);
    expect(summary.skipped).toEqual([]);
    expect(remarksOn({}, summary, "2027-01-21")).toEqual([
        expect.stringMatching(
            /no room for 1 conversation from before 2\sMar\s2024/
        ),
    ]);
});

test("a day is left out whole, so that its date says exactly what is missing", async () => {
    await talkUntil(["2024-03-01", "2024-03-01", "2024-03-03", "2024-03-04"]);
    expect(await findLeftOut(phone)).toEqual({
        conversations: 2,
        before: "2024-03-02",
    });
});

test("an older backup brings what a newer one left out", async () => {
    await talkUntil(["2024-03-01", "2024-03-02", "2024-03-03"]);
    const older = await backupOf(phone);
    await talkUntil(["2025-03-01", "2025-03-02"], "later");
    const newPhone = await testContext();
    await restoreInto(newPhone, await backupOf(phone));
    await restoreInto(newPhone, older);

    expect(await recordsIn(newPhone)).toEqual(await recordsIn(phone));
});

test("long writing fits where the same bytes in short records do not", async () => {
    const other = await testContext();
    const short = Array.from({ length: 350 }, (_, index) =>
        aCheckIn("2020-01-01", { id: `check-in ${index}` })
    );
    const note = "a".repeat(JSON.stringify(short).length);
    await storeRecords(phone.db, {
        MoodEntry: [aCheckIn("2020-01-01", { note })],
    });
    await storeRecords(other.db, { MoodEntry: short });

    expect(await findLeftOut(phone)).toBeUndefined();
    await expect(findLeftOut(other)).rejects.toThrow("Even without");
});

test("records that no phone could restore are refused before anything is built", async () => {
    await storeRecords(phone.db, {
        MoodEntry: [aCheckIn("2020-01-01", { note: "a".repeat(140_000) })],
    });
    await expect(findLeftOut(phone)).rejects.toThrow(
        "Even without conversations"
    );
});
