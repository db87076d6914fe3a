import { findProgress } from "@/database/repositories/cbtProgress";
import { readDay } from "@/database/repositories/dayRecords";
import {
    hasExerciseAttempts,
    listExerciseAttempts,
    listThoughtRecords,
} from "@/database/repositories/exercises";
import { readWeekRecords } from "@/database/repositories/weekRecords";
import { exerciseKey } from "@/domain/cbt/content/exercises";
import { wayOnFrom } from "@/domain/cbt/exerciseWording";
import { canOfferUntangle } from "@/domain/cbt/untangle";
import { describeAttempt } from "@/domain/history/dayWording";
import { anAttempt, workOn } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { exportJson, importInto } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { openExercise, openSession } from "./openSession";
import { findWeeksPractice } from "./readProgramme";
import { saveAttempt } from "./saveAttempt";

const UNTANGLE = exerciseKey("untangle");
const WEIGH = { programId: "stress", sessionId: "weigh-a-thought" };
const FINISHED = { isFinished: true };
const ALL = { limit: 100, offset: 0 };
const RECORD = {
    thought: "I'll freeze",
    emotion: "dread",
    emotionBefore: 80,
    balancedThought: "I may stumble",
    emotionAfter: 0,
};

describe("opening Untangle", () => {
    test("carries a check-in's note, hard feeling and strength, and stores nothing yet", async () => {
        const phone = await testContext();
        const checkIn = aCheckIn("2027-01-21", {
            note: "The presentation",
            feelings: ["Grateful", "Anxious", "Tired"],
            intensity: 4,
        });
        await storeRecords(phone.db, { MoodEntry: [checkIn] });
        const { sheet } = await openExercise(phone, "untangle", {
            checkInId: checkIn.id,
            thought: "I'll freeze",
        });
        expect(sheet.answers).toEqual({
            situation: "The presentation",
            thought: "I'll freeze",
            emotion: "Anxious",
            emotionBefore: 80,
        });
        expect(await hasExerciseAttempts(phone.db, "untangle")).toBe(false);
    });

    test("starts blank if the check-in has been deleted", async () => {
        const opened = await openExercise(await testContext(), "untangle", {
            checkInId: "gone",
        });
        expect(opened.sheet.answers).toEqual({});
    });

    test("never writes over an unfinished one, and offers it until the day after", async () => {
        const phone = await testContext("2027-01-21T21:00");
        const left = await workOn(phone, UNTANGLE, RECORD, { stepIndex: 3 });

        const other = await openExercise(phone, "untangle", { thought: "New" });
        expect(other.id).not.toBe(left.id);
        expect(other.sheet.answers).toEqual({ thought: "New" });
        expect(other.waiting.id).toBe(left.id);

        const same = await openExercise(phone, "untangle", {
            thought: RECORD.thought,
        });
        expect(same).toMatchObject({ id: left.id, stepIndex: 3 });

        phone.clock.set("2027-01-23T09:00");
        expect((await openExercise(phone, "untangle")).waiting).toBeUndefined();
        const named = { ...UNTANGLE, attemptId: left.id };
        expect((await openSession(phone, named)).sheet.answers).toEqual(RECORD);
    });

    test.each([
        ["The presentation is at ten", true],
        [null, true],
        ["I can't do this any more", false],
        ["I want to kill myself", false],
    ])("is offered for %j: %j", (words, isOffered) => {
        expect(canOfferUntangle(words)).toBe(isOffered);
    });
});

test("an exercise that is emptied or skipped through leaves no record", async () => {
    const phone = await testContext();
    await workOn(phone, UNTANGLE, { thought: "I" });
    await workOn(phone, UNTANGLE, { thought: " " });
    await workOn(phone, UNTANGLE, {}, FINISHED);
    expect(await hasExerciseAttempts(phone.db, "untangle")).toBe(false);
});

test("thought records come from Untangle and the programmes, newest first", async () => {
    const phone = await testContext("2027-01-19T10:00");
    const inLesson = await workOn(
        phone,
        WEIGH,
        { thought: "I'm behind" },
        FINISHED
    );
    await workOn(phone, WEIGH, { practice: ["on-paper"] }, FINISHED);
    phone.clock.set("2027-01-21T10:00");
    const inTools = await workOn(phone, UNTANGLE, RECORD, FINISHED);
    await workOn(phone, exerciseKey("worry-log"), { worry: "Rent" }, FINISHED);
    phone.clock.set("2027-01-21T11:00");
    const left = await workOn(phone, UNTANGLE, { situation: "Lunch" });

    const listed = await listExerciseAttempts(phone.db, "untangle", ALL);
    expect(listed.map(({ id }) => id)).toEqual([
        left.id,
        inTools.id,
        inLesson.id,
    ]);
    expect(await listThoughtRecords(phone.db)).toEqual([
        {
            id: inTools.id,
            date: "2027-01-21",
            thought: "I'll freeze",
            feeling: "dread",
            before: 80,
            after: 0,
            balancedThought: "I may stumble",
        },
        {
            id: inLesson.id,
            date: "2027-01-19",
            thought: "I'm behind",
            feeling: null,
            before: null,
            after: null,
            balancedThought: null,
        },
    ]);
    const days = { from: "2027-01-01", to: "2027-01-20" };
    expect(await listThoughtRecords(phone.db, days)).toMatchObject([
        { id: inLesson.id },
    ]);
});

test("an imported thought of the wrong shape is no thought record", async () => {
    const { db } = await testContext();
    const odd = anAttempt(
        "tools",
        "untangle",
        { thought: [7] },
        { status: "completed" }
    );
    await storeRecords(db, { CbtProgress: [odd] });
    expect(await listThoughtRecords(db)).toEqual([]);
});

test("a worry that was just logged is sorted later, and stays on its day", async () => {
    const phone = await testContext("2027-01-19T10:00");
    const key = exerciseKey("worry-log");
    const logged = await workOn(phone, key, { worry: "Rent" }, FINISHED);
    const stored = () => findProgress(phone.db, logged.id);
    const reopen = () => openSession(phone, { ...key, attemptId: logged.id });
    const sort = (stepIndex, answers, { isFinished = false } = {}) =>
        saveAttempt(phone, { ...logged, stepIndex, answers, isFinished });
    expect(wayOnFrom(await stored())).toBe("Sort it now");

    phone.clock.set("2027-01-21T18:00");
    expect(await reopen()).toMatchObject({ id: logged.id, stepIndex: 1 });
    await sort(6, { canAct: ["no"] });
    expect(await reopen()).toMatchObject({ id: logged.id, stepIndex: 5 });
    await sort(6, { pullAfter: 20 }, FINISHED);
    await sort(5, { pullAfter: 90 });

    expect(await stored()).toMatchObject({
        status: "completed",
        localDate: "2027-01-19",
        answers: { worry: "Rent", canAct: ["no"], pullAfter: 20 },
    });
    expect(wayOnFrom(await stored())).toBeNull();
});

test("a worry that suggests a crisis is not offered for sorting", () => {
    const answers = { worry: "I want to kill myself" };
    const logged = anAttempt("tools", "worry-log", answers, {
        status: "completed",
    });
    expect(wayOnFrom(logged)).toBeNull();
});

test("an exercise counts as a tool and no session, and leaves the week's practice alone", async () => {
    const phone = await testContext("2027-01-19T10:00");
    const { id } = await workOn(
        phone,
        WEIGH,
        { practice: ["on-paper"] },
        FINISHED
    );
    phone.clock.set("2027-01-21T10:00");
    await workOn(phone, UNTANGLE, RECORD, FINISHED);

    expect(await findWeeksPractice(phone.db, "2027-01-21")).toMatchObject({
        attemptId: id,
    });
    expect(await readWeekRecords(phone.db, ["2027-01-18"])).toMatchObject([
        { cbtCompleted: 1, toolCount: 1 },
    ]);
});

test("exercises move to another phone, and are in History's day", async () => {
    const [oldPhone, newPhone] = [
        await testContext("2027-01-21T10:00"),
        await testContext(),
    ];
    await workOn(oldPhone, UNTANGLE, RECORD, FINISHED);
    oldPhone.clock.set("2027-01-21T11:00");
    await workOn(
        oldPhone,
        exerciseKey("worry-log"),
        { worry: "Rent" },
        FINISHED
    );
    await importInto(newPhone, await exportJson(oldPhone));

    const { rows } = await readDay(newPhone.db, "2027-01-21");
    expect(rows.map(({ record }) => describeAttempt(record))).toEqual([
        { title: "“I'll freeze”", detail: "Dread went from 80 to 0" },
        { title: "“Rent”", detail: "Worry log" },
    ]);
});
