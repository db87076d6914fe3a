import { readHome } from "@/actions/home/readHome";
import { lookForPatterns } from "@/actions/patterns/lookForPatterns";
import { readWeek } from "@/actions/reports/readWeek";
import { addTag, changeTags, mergeTags, renameTag } from "@/actions/tags/tags";
import { listTags } from "@/database/repositories/activityTags";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { toLocalDate } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { stageOf } from "@/domain/experiments/plan";
import { resultOf } from "@/domain/experiments/verdict";
import { chooseSuggestion } from "@/domain/home/chooseSuggestion";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { anExperiment, checkInsDuring } from "@/test/builders/experiment";
import { exportJson, importInto } from "@/test/builders/importing";
import { makePro } from "@/test/builders/pro";
import { storeRecords } from "@/test/builders/records";
import { openResult, removeExperiment, stopExperiment } from "./endExperiment";
import { listExperiments, readExperiment } from "./readExperiments";
import { startExperiment } from "./startExperiment";

const WALK = {
    habit: { name: "Walk" },
    note: " After  lunch ",
    isEveryday: true,
};
/** Its last day is 23 February. */
const OUTDOORS = anExperiment("2027-01-13");
const { id, tagId } = OUTDOORS;
const RESULT_DAY = "2027-02-24T08:00";

async function phoneWith(records = {}, now = "2027-01-21T21:04") {
    const phone = {
        ...(await testContext(now)),
        chance: {
            tosses: count => Array.from({ length: count }, (_, at) => at === 1),
        },
    };
    await storeRecords(phone.db, records);
    return phone;
}

async function subscriberWith(records) {
    const phone = await phoneWith(records);
    await makePro(phone);
    return phone;
}

const todayOn = phone => toLocalDate(phone.clock.now());
const pageOn = phone => readExperiment(phone.db, id, todayOn(phone));

async function verdictOn(phone) {
    const { plan, moods } = (await pageOn(phone)).experiment;
    return resultOf(plan, moods);
}

async function stagesOn(phone) {
    const all = await listExperiments(phone.db);
    return all.map(({ experiment }) => stageOf(experiment, todayOn(phone)));
}

async function suggestionOn(phone) {
    const facts = await readHome(phone.db, todayOn(phone));
    return chooseSuggestion({
        ...facts,
        now: phone.clock.now(),
        needsBackup: false,
        needsRecoveryCode: false,
    });
}

describe("starting", () => {
    test("stores the tossed plan from tomorrow, and makes an idea's tag", async () => {
        const phone = await subscriberWith();
        await startExperiment(phone, WALK);

        const [{ experiment, tag }] = await listExperiments(phone.db);
        expect(tag).toMatchObject({ name: "Walk", icon: "walk" });
        expect(experiment).toMatchObject({
            since: "2027-01-22",
            note: "After lunch",
        });
        expect(experiment.plan).toHaveLength(42);
        expect(experiment.plan.slice(0, 6)).toEqual([
            false,
            true,
            true,
            false,
            false,
            true,
        ]);
    });

    test("brings back an archived tag of that name", async () => {
        const phone = await subscriberWith();
        const walkId = await addTag(phone, "walk");
        await changeTags(phone, { ids: [walkId], archived: true });
        await startExperiment(phone, WALK);

        const [{ tag }] = await listExperiments(phone.db);
        expect(tag).toMatchObject({ id: walkId, archived: false });
    });

    test.each([
        ["unconfirmed", {}, { isEveryday: false }, /confirm/],
        ["beside another", { Experiment: [OUTDOORS] }, {}, /Finish or stop/],
        [
            "after hard days",
            { MoodEntry: [aCheckIn("2027-01-20", { mood: "low" })] },
            {},
            /hard/,
        ],
        ["for medicine", {}, { habit: { name: "Sleeping pills" } }, /everyday/],
    ])("is refused %s, and makes no tag", async (_, records, input, words) => {
        const phone = await subscriberWith(records);
        await expect(
            startExperiment(phone, { ...WALK, ...input })
        ).rejects.toThrow(words);
        expect(await listTags(phone.db)).toHaveLength(7);
    });

    test("needs Pro", async () => {
        await expect(startExperiment(await phoneWith(), WALK)).rejects.toThrow(
            /Pro/
        );
    });
});

describe("the result", () => {
    const MoodEntry = checkInsDuring(OUTDOORS);

    test("stays shut through the last day", async () => {
        const phone = await phoneWith(
            { Experiment: [OUTDOORS], MoodEntry },
            "2027-02-23T23:59"
        );
        await expect(openResult(phone, id)).rejects.toThrow(/six weeks/);
    });

    test("counts a day filled in before it opens, and nothing after", async () => {
        const [first, ...rest] = MoodEntry;
        const phone = await phoneWith(
            { Experiment: [OUTDOORS], MoodEntry: rest },
            RESULT_DAY
        );
        await putCheckIn(phone.db, first);
        await openResult(phone, id);
        const result = await verdictOn(phone);
        expect(result).toMatchObject({ verdict: "brighter", gap: 1 });
        expect(result.pairs).toHaveLength(21);

        await putCheckIn(
            phone.db,
            aCheckIn(first.localDate, { mood: "awful" })
        );
        await openResult(phone, id);
        expect(await verdictOn(phone)).toEqual(result);
    });

    test("stays open after a flight back into the last day", async () => {
        const phone = await phoneWith(
            { Experiment: [OUTDOORS], MoodEntry },
            RESULT_DAY
        );
        await openResult(phone, id);
        phone.clock.set("2027-02-23T20:00");
        expect(await stagesOn(phone)).toEqual(["finished"]);
    });

    test("never comes for one that was stopped", async () => {
        const phone = await phoneWith({ Experiment: [OUTDOORS], MoodEntry });
        await stopExperiment(phone, id);
        phone.clock.set(RESULT_DAY);
        await openResult(phone, id);
        expect(await stagesOn(phone)).toEqual(["stopped"]);
    });
});

test("follows its tag through a rename, a merge and the archive", async () => {
    const phone = await phoneWith(
        {
            Experiment: [OUTDOORS],
            MoodEntry: checkInsDuring(OUTDOORS).slice(0, 8),
        },
        "2027-01-22T09:00"
    );
    await renameTag(phone, { id: tagId, typed: "Garden" });
    expect((await suggestionOn(phone)).title).toBe(
        "Today is a day for “Garden”"
    );

    const keptId = await addTag(phone, "Walk");
    await mergeTags(phone, { mergedId: tagId, keptId });
    await changeTags(phone, { ids: [keptId], archived: true });
    expect(await suggestionOn(phone)).toMatchObject({
        title: "Today is a walk day",
        didItTagId: keptId,
    });
    expect((await pageOn(phone)).doneDays).toHaveLength(4);
});

test("patterns leave its tag out until the result is opened", async () => {
    const phone = await phoneWith(
        { Experiment: [OUTDOORS], MoodEntry: checkInsDuring(OUTDOORS) },
        RESULT_DAY
    );
    const during = await lookForPatterns(phone);
    expect([...during.headlines, ...during.earlySigns]).toEqual([]);
    expect(during.patterns.map(each => each.subject.id)).not.toContain(tagId);

    await openResult(phone, id);
    const [first] = (await lookForPatterns(phone)).headlines;
    expect(first.pattern.subject.id).toBe(tagId);
});

describe("Home", () => {
    test.each([
        ["2027-01-12", "It begins tomorrow", undefined],
        ["2027-01-13", "Today is a day for “Outdoors”", tagId],
        ["2027-01-14", "As usual today", undefined],
        ["2027-06-01", "Your result is ready", undefined],
    ])("on %s says: %s", async (day, title, didItTagId) => {
        const phone = await phoneWith(
            { Experiment: [OUTDOORS] },
            `${day}T09:00`
        );
        expect(await suggestionOn(phone)).toMatchObject({ title, didItTagId });
    });

    test("lets other suggestions go first once the day is settled", async () => {
        const MoodEntry = [aCheckIn("2027-01-13", { tagIds: [tagId] })];
        const phone = await phoneWith(
            { Experiment: [OUTDOORS], MoodEntry },
            "2027-01-13T21:00"
        );
        expect((await suggestionOn(phone)).title).toBe("Done for today");

        await putCheckIn(phone.db, aCheckIn("2027-01-11"));
        expect((await suggestionOn(phone)).kind).toBe("yesterday");
    });
});

describe("an import", () => {
    const LATER = anExperiment("2027-01-20", {
        tagId: BUILT_IN_TAGS.social.id,
    });

    test.each([
        [stopExperiment, ["stopped", "stopped"]],
        [removeExperiment, ["stopped"]],
    ])(
        "of a second running one leaves the later running, and its end restarts nothing",
        async (end, stages) => {
            const phone = await phoneWith({ Experiment: [LATER] });
            await importInto(
                phone,
                await exportJson(await phoneWith({ Experiment: [OUTDOORS] }))
            );
            expect(await stagesOn(phone)).toEqual(["running", "stopped"]);

            await end(phone, LATER.id);
            expect(await stagesOn(phone)).toEqual(stages);
        }
    );

    test("carries on beside one that was tried and stopped here", async () => {
        const phone = await phoneWith({ Experiment: [LATER] });
        await stopExperiment(phone, LATER.id);
        await importInto(
            phone,
            await exportJson(await phoneWith({ Experiment: [OUTDOORS] }))
        );
        expect(await stagesOn(phone)).toEqual(["stopped", "running"]);
    });

    test("never restarts one, and both phones keep the verdict that was opened first", async () => {
        const first = await phoneWith(
            { Experiment: [OUTDOORS], MoodEntry: checkInsDuring(OUTDOORS) },
            RESULT_DAY
        );
        const second = await phoneWith(
            { Experiment: [OUTDOORS] },
            "2027-03-01T08:00"
        );
        const unopened = await exportJson(second);
        await openResult(first, id);
        await openResult(second, id);

        await importInto(first, unopened);
        await importInto(first, await exportJson(second));
        await importInto(second, await exportJson(first));
        expect((await verdictOn(first)).verdict).toBe("brighter");
        expect(await verdictOn(second)).toEqual(await verdictOn(first));
    });
});

test("a weekly report ranks its tag only once the result is open", async () => {
    const phone = await phoneWith(
        { Experiment: [OUTDOORS], MoodEntry: checkInsDuring(OUTDOORS) },
        RESULT_DAY
    );
    const bestTags = async () =>
        (await readWeek(phone, "2027-01-18")).bestTags.map(tag => tag.id);

    expect(await bestTags()).toEqual([]);
    await openResult(phone, id);
    expect(await bestTags()).toEqual([tagId]);
});

test("an export of some dates holds no mood from outside them", async () => {
    const phone = await phoneWith(
        { Experiment: [OUTDOORS], MoodEntry: checkInsDuring(OUTDOORS) },
        RESULT_DAY
    );
    await openResult(phone, id);
    const moodsUpTo = async to =>
        JSON.parse(
            await exportJson(phone, { range: { from: "2027-01-01", to } })
        ).Experiment[0].moods;

    expect(await moodsUpTo("2027-02-22")).toBeNull();
    expect(await moodsUpTo("2027-02-23")).toHaveLength(42);
});
