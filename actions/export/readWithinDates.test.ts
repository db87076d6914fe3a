import { updateTag } from "@/database/repositories/activityTags";
import { isWithin, toLocalDate } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { EVERYTHING } from "@/domain/export/scope";
import { IMPORTED_NAMES } from "@/domain/import/importedEntities";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { readTables } from "@/test/builders/exportFiles";
import { exportJson, importInto, recordsIn } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { SMALL_DIARY } from "@/test/builders/smallDiary";
import { buildExport } from "./buildExport";

const FIRST_WEEK = { from: "2027-01-04", to: "2027-01-10" };
const SECOND_WEEK = { from: "2027-01-11", to: "2027-01-17" };
const LATER = "2027-01-20T17:00:00.000Z";

const withChanges = (name, changes) =>
    SMALL_DIARY[name].map(record => ({ ...record, ...changes }));

let phone;
beforeEach(async () => {
    phone = await testContext("2027-01-01T09:00");
    phone.clock.set("2027-01-21T21:04");
    await storeRecords(phone.db, {
        ...SMALL_DIARY,
        MoodEntry: [
            ...SMALL_DIARY.MoodEntry,
            ...[8, 9, 10, 11, 14, 15, 16, 17].map(day =>
                aCheckIn(`2027-01-${String(day).padStart(2, "0")}`, {
                    createdAt: LATER,
                    updatedAt: LATER,
                })
            ),
        ],
        JournalEntry: withChanges("JournalEntry", {
            insightAt: LATER,
            updatedAt: LATER,
        }),
        CbtProgress: withChanges("CbtProgress", {
            snapshot: { earlierRatings: { "stress-loop": { strength: 93 } } },
        }),
        SleepWindow: withChanges("SleepWindow", {
            endedAt: LATER,
            endReason: "warning-sign",
            updatedAt: LATER,
        }),
    });
});

const json = async range => JSON.parse(await exportJson(phone, { range }));

async function tables(range) {
    const scope = { ...EVERYTHING, range };
    return readTables(
        (await buildExport(phone, { format: "csv", scope })).bytes
    );
}

/** In any order, and without the time at which each phone made its reports. */
async function contentsOf(context) {
    const records = await recordsIn(context);
    records.WeeklyReport.forEach(report => delete report.createdAt);
    return IMPORTED_NAMES.map(name => new Set(records[name]));
}

describe.each([FIRST_WEEK, SECOND_WEEK])("an export of %j", range => {
    test("names no other day, and tells of nothing from one", async () => {
        const file = { ...(await json(range)), exportedAt: null };
        const text = JSON.stringify([file, await tables(range)]);
        const days = text
            .match(/20\d\d-\d\d-\d\d(T[\d:.]+Z)?/g)
            .map(found =>
                found.endsWith("Z") ? toLocalDate(new Date(found)) : found
            );

        expect(days.filter(day => !isWithin(day, range))).toEqual([]);
        expect(text).not.toMatch(/A private talk|earlierRatings|warning-sign/);
    });

    test("changes nothing on the phone that made it", async () => {
        const { summary } = await importInto(
            phone,
            await exportJson(phone, { range })
        );
        expect(summary.changesAnything).toBe(false);
    });

    test("is made whole by a complete export that is imported after it", async () => {
        const fresh = await testContext();
        const { summary } = await importInto(
            fresh,
            await exportJson(phone, { range })
        );
        await importInto(fresh, await exportJson(phone));

        expect(summary.skipped).toEqual([]);
        expect(await contentsOf(fresh)).toEqual(await contentsOf(phone));
    });
});

test("a part of a conversation is named, dated and counted by its own messages", async () => {
    const { Conversation, Message } = await json(SECOND_WEEK);

    expect(Conversation).toMatchObject([
        {
            title: "A private update",
            localDate: "2027-01-13",
            createdAt: Message[0].createdAt,
            messageCount: 2,
        },
    ]);
    expect((await tables(SECOND_WEEK)).Message[0].conversationTitle).toBe(
        "A private update"
    );
});

test("two parts of a conversation join up when both are imported", async () => {
    const fresh = await testContext();
    for (const range of [FIRST_WEEK, SECOND_WEEK])
        await importInto(fresh, await exportJson(phone, { range }));

    const { createdAt, lastMessageAt } = SMALL_DIARY.Conversation[0];
    expect((await recordsIn(fresh)).Conversation).toMatchObject([
        { createdAt, lastMessageAt, messageCount: 4 },
    ]);
});

test("a report counts and compares only within the dates", async () => {
    expect((await json(SECOND_WEEK)).WeeklyReport).toMatchObject([
        { deltaVsPrev: null, streak: 7 },
    ]);
});

test("what lies wholly within the dates is exported as it is", async () => {
    const both = await json({ from: FIRST_WEEK.from, to: SECOND_WEEK.to });

    expect(both.Conversation).toEqual(SMALL_DIARY.Conversation);
    expect(both.WeeklyReport[1]).toMatchObject({
        deltaVsPrev: (await json(null)).WeeklyReport[1].deltaVsPrev,
        streak: 14,
    });
});

test("a renamed built-in tag keeps its name on a new phone", async () => {
    const { id } = BUILT_IN_TAGS.work;
    await updateTag(phone.db, id, { name: "old job", updatedAt: LATER });
    const fresh = await testContext();
    await importInto(fresh, await exportJson(phone, { range: SECOND_WEEK }));

    expect((await recordsIn(fresh)).ActivityTag).toContainEqual(
        expect.objectContaining({ id, name: "old job" })
    );
});

test("days that were filled in before a tag existed keep their 0s and 1s", async () => {
    phone = await testContext();
    await storeRecords(phone.db, {
        MoodEntry: [[], [BUILT_IN_TAGS.work.id], []].map((tagIds, day) =>
            aCheckIn(`2027-01-0${day + 4}`, {
                tagIds,
                createdAt: phone.clock.now().toISOString(),
            })
        ),
    });

    expect((await tables(FIRST_WEEK)).Daily.map(day => day.work)).toEqual([
        "0",
        "1",
        "0",
    ]);
});
