import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import path from "node:path";
import { undoImport } from "@/actions/import/undoImport";
import { openDatabase } from "@/database/openDatabase";
import { listTags, readTagUses } from "@/database/repositories/activityTags";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import { shownHeadlines } from "@/database/repositories/insights";
import { mergeNamesakeTags } from "@/database/repositories/mergeTags";
import { deleteCheckIn } from "@/database/repositories/moodEntries";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { exportJson, importInto, recordsIn } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { aTag } from "@/test/builders/tag";
import { addTag, mergeTags, renameTag } from "./tags";

const { work, social } = BUILT_IN_TAGS;
const JOG_INTO_RUN = { mergedId: "Jog", keptId: "Run" };

async function aPhone(jogName = "Jog", runName = "Run", file?: string) {
    const phone = await testContext(undefined, file);
    await storeRecords(phone.db, {
        ActivityTag: [
            aTag(runName, { id: "Run", since: "2027-01-05", archived: true }),
            aTag(jogName, {
                id: "Jog",
                since: "2026-03-01",
                pinned: true,
                icon: "🏃",
            }),
        ],
        MoodEntry: [
            aCheckIn("2027-01-04", {
                id: "first",
                mood: "great",
                tagIds: ["Jog"],
            }),
            aCheckIn("2027-01-05", {
                mood: "great",
                tagIds: ["Jog", work.id, "Run"],
            }),
            aCheckIn("2027-01-06", { mood: "great", tagIds: ["Run"] }),
            aCheckIn("2027-01-06", {
                mood: "great",
                localTime: "20:00",
                tagIds: ["Jog"],
            }),
            aCheckIn("2027-01-07", { mood: "low", tagIds: [work.id] }),
        ],
    });
    return phone;
}

const tagIdsIn = async phone =>
    (await recordsIn(phone)).MoodEntry.map(each => each.tagIds);
const ownTags = async phone => (await listTags(phone.db)).slice(7);
const MERGED_DAYS = [["Run"], ["Run", work.id], ["Run"], ["Run"], [work.id]];

test("a merge keeps every day, draft, report and shown pattern", async () => {
    const phone = await aPhone();
    const { db } = phone;
    const draft = checkInDraft("unsaved");
    await draft.write(
        db,
        aCheckIn("2027-01-21", { note: "Hi", tagIds: ["Jog"] })
    );
    await shownHeadlines.write(db, [{ id: "Jog", lag: 0, r: 0.4 }]);
    expect((await recordsIn(phone)).WeeklyReport[0].topTags).toContain("Jog");

    await mergeTags(phone, JOG_INTO_RUN);

    expect(await tagIdsIn(phone)).toEqual(MERGED_DAYS);
    expect(await ownTags(phone)).toMatchObject([
        {
            name: "Run",
            since: "2026-03-01",
            archived: false,
            pinned: true,
            icon: "🏃",
        },
    ]);
    expect((await readTagUses(db)).get("Run")).toEqual({
        days: 3,
        lastDay: "2027-01-06",
    });
    expect(await draft.read(db)).toMatchObject({ note: "Hi", tagIds: ["Run"] });
    expect(await shownHeadlines.read(db)).toEqual([
        { id: "Run", lag: 0, r: 0.4 },
    ]);
    expect((await recordsIn(phone)).WeeklyReport[0].topTags).toEqual(["Run"]);
});

test("a tag cannot be merged into itself", async () => {
    const phone = await aPhone();
    await expect(
        mergeTags(phone, { mergedId: "Jog", keptId: "Jog" })
    ).rejects.toThrow("two different");
    expect(await ownTags(phone)).toHaveLength(2);
});

test("an older export does not bring a merged tag back, even after a second merge", async () => {
    const phone = await aPhone();
    const older = await exportJson(phone);
    await mergeTags(phone, JOG_INTO_RUN);
    expect((await importInto(phone, older)).summary.changesAnything).toBe(
        false
    );

    await mergeTags(phone, { mergedId: "Run", keptId: social.id });
    await deleteCheckIn(phone.db, "first");
    await importInto(phone, older);
    expect(await ownTags(phone)).toEqual([]);
    expect((await tagIdsIn(phone))[0]).toEqual([social.id]);
});

test("a diary's rows take the kept tag, and match on a phone that has not merged", async () => {
    const diary = "date,mood,tags\n2027-01-04,good,Jog|Run\n";
    const [phone, other] = [await testContext(), await testContext()];
    for (const each of [phone, other]) await importInto(each, diary);
    const keptId = await addTag(phone, "Run");
    await mergeTags(phone, { mergedId: await addTag(phone, "Jog"), keptId });

    await importInto(phone, `${diary}2027-01-05,low,JOG\n`);
    await importInto(phone, await exportJson(other));
    expect(await ownTags(phone)).toMatchObject([{ name: "Run" }]);
    expect(await tagIdsIn(phone)).toEqual([[keptId], [keptId]]);
});

describe("a built-in tag that was merged away", () => {
    const stateOfWork = async phone =>
        (await listTags(phone.db)).find(tag => tag.id === work.id);

    async function exportWithoutWork() {
        const phone = await aPhone();
        await mergeTags(phone, { mergedId: work.id, keptId: "Jog" });
        return exportJson(phone);
    }

    test("does not come back on a new phone, unless the restore is undone", async () => {
        const newPhone = await testContext();
        const before = await stateOfWork(newPhone);
        const receipt = await importInto(newPhone, await exportWithoutWork());
        expect(await stateOfWork(newPhone)).toBeUndefined();
        await undoImport(newPhone, receipt);
        expect(await stateOfWork(newPhone)).toEqual(before);
    });

    test("is archived with its days on a phone that has used it", async () => {
        const newPhone = await testContext();
        await storeRecords(newPhone.db, {
            MoodEntry: [aCheckIn("2027-01-20", { tagIds: [work.id] })],
        });
        const receipt = await importInto(newPhone, await exportWithoutWork());
        expect(await stateOfWork(newPhone)).toMatchObject({ archived: true });
        expect(await tagIdsIn(newPhone)).toContainEqual([work.id]);
        await undoImport(newPhone, receipt);
        expect(await stateOfWork(newPhone)).toMatchObject({ archived: false });
    });
});

test("only a complete export names the tags that were merged away", async () => {
    const phone = await aPhone();
    await mergeTags(phone, JOG_INTO_RUN);
    expect(await exportJson(phone)).toContain("Jog");
    expect(await exportJson(phone, { notes: false })).not.toContain("Jog");
});

test("two spellings that were stored apart become one tag, from a file and on opening", async () => {
    const file = path.join(tmpdir(), `moonpond-${randomUUID()}.db`);
    const phone = await aPhone("FUSSBALL", "Fußball", file);
    const newPhone = await testContext();
    await importInto(newPhone, await exportJson(phone));
    await phone.db.close();
    phone.db = await openDatabase(phone.databaseFile, phone.clock);

    for (const each of [newPhone, phone]) {
        expect(await ownTags(each)).toMatchObject([
            { name: "Fußball", archived: false },
        ]);
        expect(await tagIdsIn(each)).toEqual(MERGED_DAYS);
    }
    await phone.db.close();
    await phone.databaseFile.erase();
});

test.each([
    ["kır", "kir"],
    ["KIR", "KİR"],
])("%s and %s stay two tags, from a file and on opening", async (jog, run) => {
    const phone = await aPhone(jog, run);
    const newPhone = await testContext();
    await importInto(newPhone, await exportJson(phone));
    await mergeNamesakeTags(newPhone.db, newPhone.clock.now());
    expect(await ownTags(newPhone)).toMatchObject([
        { name: run },
        { name: jog },
    ]);
    expect(await tagIdsIn(newPhone)).toEqual(await tagIdsIn(phone));
});

test("a diary's spellings of one word become one tag, and its different words never do", async () => {
    const written = ["KIR", "kır", "kir", "IŞIK", "ışık", "İş", "iş"];
    const rows = written.map((tag, day) => `2027-01-0${day + 1},good,${tag}`);
    const diary = ["date,mood,tags", ...rows].join("\n");
    const phone = await testContext();
    await importInto(phone, diary);
    await mergeNamesakeTags(phone.db, phone.clock.now());

    const names = new Map(
        (await ownTags(phone)).map(tag => [tag.id, tag.name])
    );
    expect((await tagIdsIn(phone)).map(([id]) => names.get(id))).toEqual([
        "KIR",
        "kır",
        "kir",
        "IŞIK",
        "IŞIK",
        "İş",
        "İş",
    ]);
    expect((await importInto(phone, diary)).summary.changesAnything).toBe(
        false
    );
});

test("a rename cannot make a tag match a different word", async () => {
    const phone = await aPhone("kir", "kır");
    await expect(renameTag(phone, { id: "Run", typed: "KIR" })).rejects.toThrow(
        "already have"
    );
});
