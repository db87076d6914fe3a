import { tagToday, undoTagToday } from "@/actions/checkIn/tagToday";
import { readHome } from "@/actions/home/readHome";
import { undoImport } from "@/actions/import/undoImport";
import { readWeek } from "@/actions/reports/readWeek";
import { changeTags, mergeTags, renameTag } from "@/actions/tags/tags";
import { listTags } from "@/database/repositories/activityTags";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import { listGoals, putGoal } from "@/database/repositories/goals";
import { findCheckIn, putCheckIn } from "@/database/repositories/moodEntries";
import { blankCheckIn } from "@/domain/checkIn/checkInForm";
import { toLocalDate } from "@/domain/dates/localDate";
import { statusOf } from "@/domain/goals/goalTargets";
import { goalRule } from "@/domain/home/goalRule";
import { formSections } from "@/domain/tags/tagSections";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { anExperiment } from "@/test/builders/experiment";
import { aGoal } from "@/test/builders/goal";
import { exportJson, importInto } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { aTag } from "@/test/builders/tag";
import { saveGoal, stepGoal } from "./changeGoal";
import { readGoal, readGoalList } from "./readGoals";

const WALK = aGoal("walk", "2027-01-04", { targets: { "2027-01-04": 2 } });
const { id } = WALK;

let phone, db;
beforeEach(async () => {
    phone = await testContext("2027-01-21T21:04");
    db = phone.db;
    await storeRecords(db, {
        ActivityTag: [aTag("walk"), aTag("jog")],
        Goal: [WALK],
        MoodEntry: ["04", "06", "12", "18"].map(day =>
            aCheckIn(`2027-01-${day}`, { tagIds: ["walk"] })
        ),
    });
});

const today = () => toLocalDate(phone.clock.now());

async function weeks(goalId = id, from = db) {
    const progress = await readGoal(
        from,
        { id: goalId, weekCount: 9 },
        today()
    );
    return progress.weeks.map(
        week => `${week.daysWith}/${week.target} ${week.outcome}`
    );
}

const AS_STORED = ["2/2 kept", "1/2 unknown", "1/2 open"];
const onHome = async () => goalRule.offers(await readHome(db, today()));
const save = fields =>
    saveGoal(phone, {
        name: "Walk",
        direction: "at-least",
        days: 4,
        ...fields,
    });

test("a change holds from this week, and past weeks keep their target", async () => {
    expect(await save()).toBe(id);
    expect(await weeks()).toEqual(["2/2 kept", "1/2 unknown", "1/4 open"]);
});

test("turning a goal round ends it and begins another", async () => {
    const next = await save({ direction: "at-most" });
    expect(await weeks()).toEqual(["2/2 kept", "1/2 unknown", "1/2 partial"]);
    expect(await weeks(next)).toEqual(["1/4 open"]);
    expect(await save()).toBe(next);
});

test("a goal that is refused makes no tag", async () => {
    const before = await listTags(db);
    await expect(save({ name: "Swim", direction: undefined })).rejects.toThrow(
        "At least"
    );
    await expect(save({ name: "Swim", days: 0 })).rejects.toThrow(
        "from 1 to 7"
    );
    await expect(save({ name: " " })).rejects.toThrow("pick a tag");
    expect(await listTags(db)).toEqual(before);
});

test("a pause leaves Home, and its weeks are not missed", async () => {
    await stepGoal(phone, { id, step: "pause" });
    expect(await onHome()).toEqual([]);
    phone.clock.set("2027-02-01T09:00");
    await stepGoal(phone, { id, step: "resume" });
    expect((await weeks()).slice(2)).toEqual([
        "1/2 paused",
        "0/2 paused",
        "0/2 open",
    ]);
});

test("a filled-in day changes its week and that week's report", async () => {
    await putCheckIn(db, aCheckIn("2027-01-17", { tagIds: ["walk"] }));
    const { goals } = await readWeek(phone, "2027-01-11");
    expect(goals[0].weeks).toMatchObject([{ daysWith: 2, outcome: "kept" }]);
});

test("a goal made on a Monday is still there after a flight back into Sunday", async () => {
    phone.clock.set("2027-01-25T00:30");
    const made = await save({ name: "jog" });
    phone.clock.set("2027-01-24T19:00");
    expect((await readGoalList(db, 4, today())).current).toHaveLength(2);
    await stepGoal(phone, { id: made, step: "end" });
    expect(await weeks(made)).toEqual(["0/4 partial"]);
});

test("it outlives a renamed and archived tag, which stays first on the form", async () => {
    await renameTag(phone, { id: "walk", typed: "Stroll" });
    await changeTags(phone, { ids: ["walk"], archived: true });
    expect(await weeks()).toEqual(AS_STORED);
    expect(await onHome()).toMatchObject([{ title: "Stroll" }]);

    const tags = await listTags(db);
    const choices = { tags, groups: [], recentUses: [], goalTagIds: ["walk"] };
    const [only, ...others] = formSections(choices, []);
    expect([only.kind, only.tags[0].id, others]).toEqual(["other", "walk", []]);
    const pinned = tags.map(tag => ({ ...tag, pinned: true }));
    expect(
        formSections({ ...choices, tags: pinned }, []).map(each => each.title)
    ).toEqual(["Goals", "Pinned"]);
});

describe("a merge", () => {
    const merge = () => mergeTags(phone, { mergedId: "walk", keptId: "jog" });
    const standing = async () =>
        (await listGoals(db)).map(goal => `${goal.tagId} ${statusOf(goal)}`);

    test("takes the goal along", async () => {
        await merge();
        expect(await standing()).toEqual(["jog running"]);
        expect(await weeks()).toEqual(AS_STORED);
    });

    test("of two tags with goals ends the merged tag's, which keeps its weeks", async () => {
        await save({ name: "jog" });
        await merge();
        expect(await standing()).toEqual(["jog ended", "jog running"]);
        expect((await weeks())[0]).toBe("2/2 kept");
    });

    test("ends a paused goal rather than a running one", async () => {
        await stepGoal(phone, {
            id: await save({ name: "jog" }),
            step: "pause",
        });
        await merge();
        expect(await standing()).toEqual(["jog running", "jog ended"]);
    });
});

describe("an import", () => {
    test("gives the goal to the phone's own tag of that name", async () => {
        const other = await testContext("2027-01-21T21:04");
        await storeRecords(other.db, { ActivityTag: [aTag("WALK")] });
        await importInto(other, await exportJson(phone));
        expect(await listGoals(other.db)).toEqual([{ ...WALK, tagId: "WALK" }]);
        expect(await weeks(id, other.db)).toEqual(AS_STORED);
    });

    test("of a second goal for the tag ends the earlier, on both phones, and can be undone", async () => {
        const other = await testContext("2027-01-21T21:04");
        const later = aGoal("WALK", "2027-01-18");
        await storeRecords(other.db, {
            ActivityTag: [aTag("WALK")],
            Goal: [later],
        });
        const [ours, theirs] = [
            await exportJson(phone),
            await exportJson(other),
        ];
        const endsOn = async from =>
            (await listGoals(from.db)).map(goal => goal.endedOn);

        const receipt = await importInto(phone, theirs);
        await importInto(other, ours);
        expect(await endsOn(phone)).toEqual(["2027-01-17", null]);
        expect(await endsOn(other)).toEqual(["2027-01-17", null]);
        const again = await importInto(other, ours);
        expect(again.summary.changesAnything).toBe(false);

        await undoImport(phone, receipt);
        expect(await listGoals(db)).toEqual([WALK]);
    });

    test("skips a goal whose tag is not in the file", async () => {
        const other = await testContext();
        const file = JSON.parse(await exportJson(phone));
        file.Goal[0].tagId = "gone";
        const { summary } = await importInto(other, JSON.stringify(file));
        expect(summary.skipped).toMatchObject([{ reason: "no-tag" }]);
    });
});

// prettier-ignore
test.each([
    ["01", "03", undefined],
    ["05", "07", { since: "2027-01-05", targets: { "2027-01-05": 2 }, endedOn: null }],
    ["09", "11", { since: "2027-01-09", targets: { "2027-01-09": 4, "2027-01-11": null }, endedOn: null }],
    ["11", "14", undefined],
    ["12", "20", { since: "2027-01-15", targets: { "2027-01-15": 4 }, endedOn: "2027-01-18" }],
    ["19", "21", undefined],
])("an export of January %s to %s holds a goal as it ran then", async (from, to, expected) => {
    const targets = { "2027-01-04": 2, "2027-01-08": 4, "2027-01-11": null, "2027-01-15": 4 };
    await putGoal(db, { ...WALK, targets, endedOn: "2027-01-18" });
    const range = { from: `2027-01-${from}`, to: `2027-01-${to}` };
    const { Goal } = JSON.parse(await exportJson(phone, { range }));
    expect(Goal).toEqual(expected ? [expect.objectContaining(expected)] : []);
});

describe("Home", () => {
    test("offers a goal until today has its tag", async () => {
        await save();
        expect(await onHome()).toMatchObject([
            { detail: "Goal · 1 of 4 this week", didItTagId: "walk" },
        ]);
        await putCheckIn(db, aCheckIn(today(), { tagIds: ["walk"] }));
        expect(await onHome()).toEqual([]);
    });

    test("gives no count for a week that is out of reach", async () => {
        await save({ days: 7 });
        expect(await onHome()).toMatchObject([{ detail: "Your weekly goal" }]);
    });

    test("leaves a tag's days to its running experiment", async () => {
        await storeRecords(db, {
            Experiment: [anExperiment("2027-01-18", { tagId: "walk" })],
        });
        expect(await onHome()).toEqual([]);
    });

    test("never prompts a limit, or going without", async () => {
        await save({ direction: "at-most" });
        await save({ name: "Fasting" });
        expect(await onHome()).toEqual([]);
    });
});

describe("Did it", () => {
    test("asks for a check-in, and finds only today's draft", async () => {
        const blank = date => blankCheckIn(phone.clock.now(), date);
        await checkInDraft("today").write(db, blank());
        await checkInDraft("old").write(db, blank("2027-01-20"));
        expect(await tagToday(phone, "walk")).toEqual({
            outcome: "needsCheckIn",
            draftId: "today",
        });
    });

    test("tags the latest check-in and its unsaved changes, once, and can be undone", async () => {
        await putCheckIn(db, aCheckIn(today(), { localTime: "08:00" }));
        const latest = aCheckIn(today(), { tagIds: ["jog"] });
        await putCheckIn(db, latest);
        const draft = checkInDraft(latest.id);
        await draft.write(db, { ...latest, tagIds: [], note: "Half a" });
        const tagsNow = async () => [
            (await findCheckIn(db, latest.id)).tagIds,
            (await draft.read(db)).tagIds,
        ];

        await tagToday(phone, "walk");
        expect(await tagToday(phone, "walk")).toEqual({
            outcome: "alreadyThere",
        });
        expect(await tagsNow()).toEqual([["jog", "walk"], ["walk"]]);
        await undoTagToday(phone, { checkInId: latest.id, tagId: "walk" });
        expect(await tagsNow()).toEqual([["jog"], []]);
        expect((await draft.read(db)).note).toBe("Half a");
    });
});
