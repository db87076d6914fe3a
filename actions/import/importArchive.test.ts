import fc from "fast-check";
import { openDatabase } from "@/database/openDatabase";
import { updateTag } from "@/database/repositories/activityTags";
import { recoveryCode } from "@/database/repositories/backupState";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { readSettings } from "@/database/repositories/settings";
import { appState } from "@/database/schema/internal";
import { WrongRecoveryCode } from "@/domain/backup/backupEnvelope";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { DEFAULT_SETTINGS } from "@/domain/entities/settings";
import { NO_ANSWERS } from "@/domain/import/diary";
import { sealBackup } from "@/test/builders/backup";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import {
    aPickedFile,
    exportJson,
    importInto,
    recordsIn,
} from "@/test/builders/importing";
import { anyRecords, anyText, storeRecords } from "@/test/builders/records";
import { aTag } from "@/test/builders/tag";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import { openImport, unlockImport } from "./openImport";
import { previewImport } from "./previewImport";
import { runImport } from "./runImport";
import { undoImport } from "./undoImport";

const LATER = "2027-01-20T08:00:00.000Z";

async function phoneWith(records = {}) {
    const context = await testContext();
    await storeRecords(context.db, records);
    return context;
}

test("export, delete, import, export gives the same records", () =>
    fc.assert(
        fc.asyncProperty(anyRecords, async records => {
            const phone = await phoneWith(records);
            const before = await recordsIn(phone);
            const file = await exportJson(phone);

            await phone.db.close();
            await phone.databaseFile.erase();
            phone.clock.set("2027-01-23T09:00");
            phone.db = await openDatabase(phone.databaseFile, phone.clock);

            expect((await importInto(phone, file)).summary.skipped).toEqual([]);
            expect(await recordsIn(phone)).toEqual(before);
            expect(
                (await importInto(phone, file)).summary.changesAnything
            ).toBe(false);
        }),
        { seed: 4, numRuns: 40 }
    ));

test("undo takes back exactly what an import did", () =>
    fc.assert(
        fc.asyncProperty(anyRecords, anyRecords, async (ours, theirs) => {
            const phone = await phoneWith(ours);
            const before = await recordsIn(phone);
            const receipt = await importInto(
                phone,
                await exportJson(await phoneWith(theirs))
            );
            await undoImport(phone, receipt);
            expect(await recordsIn(phone)).toEqual(before);
        }),
        { seed: 4, numRuns: 20 }
    ));

test("an import replaces each edited record whole, and undo puts it back", () =>
    fc.assert(
        fc.asyncProperty(anyRecords, anyText, async (ours, text) => {
            const edited = (records, values) =>
                records.map(record => ({
                    ...record,
                    ...values,
                    updatedAt: LATER,
                }));
            const there = await phoneWith({
                ...ours,
                ActivityTag: edited(ours.ActivityTag, { archived: true }),
                MoodEntry: edited(ours.MoodEntry, {
                    note: text,
                    intensity: null,
                }),
                JournalEntry: edited(ours.JournalEntry, { body: text }),
                Conversation: edited(ours.Conversation, { title: text }),
                CbtProgress: edited(ours.CbtProgress, { answers: { text } }),
            });
            const here = await phoneWith(ours);
            const before = await recordsIn(here);

            const receipt = await importInto(here, await exportJson(there));
            expect(await recordsIn(here)).toEqual(await recordsIn(there));
            await undoImport(here, receipt);
            expect(await recordsIn(here)).toEqual(before);
        }),
        { seed: 4, numRuns: 10 }
    ));

test("the newer edit wins, whichever side has it", async () => {
    const MoodEntry = [aCheckIn("2027-01-04"), aCheckIn("2027-01-05")];
    const [here, there] = [
        await phoneWith({ MoodEntry }),
        await phoneWith({ MoodEntry }),
    ];
    await putCheckIn(here.db, {
        ...MoodEntry[0],
        note: "Here",
        updatedAt: LATER,
    });
    await putCheckIn(there.db, {
        ...MoodEntry[1],
        note: "There",
        updatedAt: LATER,
    });

    const { summary } = await importInto(here, await exportJson(there));
    expect(summary).toMatchObject({ updated: 1, alreadyPresent: 1 });
    expect((await recordsIn(here)).MoodEntry.map(each => each.note)).toEqual([
        "Here",
        "There",
    ]);
});

test("an export without notes erases none, and a full one brings them later", async () => {
    const checkIn = aCheckIn("2027-01-04", { note: "Private" });
    const edited = await phoneWith({
        MoodEntry: [{ ...checkIn, intensity: 5, updatedAt: LATER }],
    });
    const withoutNotes = await exportJson(edited, { notes: false });

    const older = await phoneWith({ MoodEntry: [checkIn] });
    await importInto(older, withoutNotes);
    expect((await recordsIn(older)).MoodEntry).toMatchObject([
        { intensity: 5, note: "Private" },
    ]);

    const fresh = await phoneWith();
    await importInto(fresh, withoutNotes);
    await importInto(fresh, await exportJson(edited));
    expect((await recordsIn(fresh)).MoodEntry).toMatchObject([
        { note: "Private" },
    ]);
});

test("a tag made on both phones becomes one", async () => {
    const here = await phoneWith({
        ActivityTag: [aTag("Yoga", { id: "ours" })],
    });
    const there = await phoneWith({
        ActivityTag: [aTag("yoga", { id: "theirs" })],
        MoodEntry: [aCheckIn("2027-01-04", { tagIds: ["theirs"] })],
    });
    await importInto(here, await exportJson(there));
    const { ActivityTag, MoodEntry } = await recordsIn(here);
    expect(ActivityTag.filter(tag => !tag.builtIn)).toEqual([
        aTag("Yoga", { id: "ours" }),
    ]);
    expect(MoodEntry[0].tagIds).toEqual(["ours"]);
});

test("a renamed built-in tag stays apart from a new tag with its old name", async () => {
    const { id, name } = BUILT_IN_TAGS.work;
    const there = await phoneWith({ ActivityTag: [aTag(name, { id: "new" })] });
    await updateTag(there.db, id, { name: "old job", updatedAt: LATER });
    const here = await phoneWith();
    await importInto(here, await exportJson(there));
    expect(await recordsIn(here)).toEqual(await recordsIn(there));
});

test("one diary imported on both phones is not doubled", async () => {
    const [here, there] = [await phoneWith(), await phoneWith()];
    const diary = "date,time,mood,tags\n2024-03-14,08:00,4,tea";
    await importInto(here, diary);
    await importInto(there, diary);
    await importInto(here, await exportJson(there));
    expect((await recordsIn(here)).MoodEntry).toHaveLength(1);
});

test("a file grants no Pro, lock, consent or user id", async () => {
    const phone = await phoneWith();
    const file = JSON.parse(
        await exportJson(
            await phoneWith({ MoodEntry: [aCheckIn("2027-01-04")] })
        )
    );
    Object.assign(file.Settings[0], {
        isPro: true,
        proExpiresAt: "2099-01-01T00:00:00.000Z",
        lockEnabled: true,
        disclaimerAccepted: true,
        userId: "someone",
    });
    await importInto(
        phone,
        JSON.stringify({ ...file, app_state: [{ key: "aiConsent", value: 1 }] })
    );
    expect(await readSettings(phone.db)).toEqual(DEFAULT_SETTINGS);
    expect(await phone.db.select().from(appState)).toEqual([]);
    expect(phone.secrets.values.size).toBe(0);
});

test("a bad record is skipped with its reason, and the rest arrive", async () => {
    const phone = await phoneWith();
    const good = aCheckIn("2027-01-04");
    const { summary } = await importInto(
        phone,
        JSON.stringify({
            ...JSON.parse(await exportJson(phone)),
            MoodEntry: [
                { ...good, moodScore: 1, tagIds: ["gone"] },
                good,
                aCheckIn("2027-02-30"),
                null,
            ],
            Message: [
                {
                    id: "m",
                    conversationId: "gone",
                    position: 0,
                    role: "user",
                    text: "Hi",
                    createdAt: LATER,
                    status: "sent",
                    localDate: null,
                    localTime: null,
                },
            ],
        })
    );
    expect(summary.skipped.map(each => each.reason)).toEqual([
        "repeated",
        "bad-date",
        "damaged",
        "no-conversation",
    ]);
    expect((await recordsIn(phone)).MoodEntry).toEqual([good]);
});

test("a backup opens only with its code, which later backups use unless it is undone", async () => {
    const CODE = "0123456789ABCDEFGHJKMNPQ";
    const old = await phoneWith({ MoodEntry: [aCheckIn("2027-01-04")] });
    const backup = await sealBackup(Buffer.from(await exportJson(old)), CODE);
    const phone = { ...(await phoneWith()), cipher: nodeCipher };

    const locked = await openImport(phone, aPickedFile(backup));
    await expect(unlockImport(phone, locked, "Z".repeat(24))).rejects.toThrow(
        WrongRecoveryCode
    );
    const source = await unlockImport(phone, locked, CODE);
    const receipt = await runImport(
        phone,
        await previewImport(phone, source, NO_ANSWERS)
    );

    expect(await recordsIn(phone)).toEqual(await recordsIn(old));
    expect(await recoveryCode.read(phone.db)).toMatchObject({ code: CODE });

    await undoImport(phone, receipt);
    expect(await recoveryCode.read(phone.db)).toBeNull();
});
