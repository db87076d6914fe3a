import { findProgress } from "@/database/repositories/cbtProgress";
import { listNights } from "@/database/repositories/sleepNights";
import {
    countFinishes,
    listSessionTallies,
} from "@/database/repositories/sessionTallies";
import { programmeOf } from "@/domain/cbt/content/catalogue";
import { blankNight } from "@/domain/cbt/sleep/night";
import { progressOf } from "@/domain/cbt/progress";
import { cbtProgressSchema } from "@/domain/entities/cbtProgress";
import { aNight, workOn } from "@/test/builders/cbt";
import { testContext } from "@/test/builders/context";
import { openSession } from "./openSession";
import { readPastAttempt } from "./readPastAttempt";
import { saveAttempt } from "./saveAttempt";
import { saveNight } from "./saveNight";

const LOOP = { programId: "stress", sessionId: "stress-loop" };
const BODY = { programId: "stress", sessionId: "steady-the-body" };
const sleep = sessionId => ({ programId: "insomnia", sessionId });

let context;
beforeEach(async () => {
    context = await testContext("2027-01-21T21:04");
});

const work = (key, answers, more?) => workOn(context, key, answers, more);
const finish = (key, answers) => work(key, answers, { isFinished: true });
const progress = async (id, isPro = true) =>
    progressOf(programmeOf(id), await listSessionTallies(context.db), {
        can: () => isPro,
    });

it("stores nothing for a session that was only opened", async () => {
    await openSession(context, LOOP);
    expect(await listSessionTallies(context.db)).toEqual([]);
});

it("resumes at the same step with the same answers", async () => {
    const { id } = await work(
        LOOP,
        { situation: "Lost keys" },
        { stepIndex: 3 }
    );
    expect(await openSession(context, LOOP)).toMatchObject({
        id,
        stepIndex: 3,
        sheet: { answers: { situation: "Lost keys" } },
    });
});

it("dates an attempt by the day it began, and then by the day it was finished", async () => {
    const { id } = await work(LOOP, {});
    context.clock.set("2027-01-25T08:00");
    await work(LOOP, { goal: "Lunch" });
    expect((await findProgress(context.db, id)).localDate).toBe("2027-01-21");
    await finish(LOOP, {});
    expect(
        cbtProgressSchema.parse(await findProgress(context.db, id))
    ).toMatchObject({
        status: "completed",
        localDate: "2027-01-25",
    });
});

it("finishes once on a double tap, and a late save does not reopen it", async () => {
    const draft = await work(LOOP, { goal: "Lunch" });
    const done = { ...draft, isFinished: true };
    await Promise.all(
        [done, done, draft].map(each => saveAttempt(context, each))
    );
    expect((await progress("stress")).sessions[0]).toMatchObject({
        lastFinishedOn: "2027-01-21",
        isUnderWay: false,
    });
    expect(await countFinishes(context.db, "stress")).toEqual({
        [LOOP.sessionId]: 1,
    });
});

it("tallies a session that was finished twice and begun again", async () => {
    for (const goal of ["Lunch", "A walk"]) {
        const draft = await work(LOOP, { goal });
        await saveAttempt(context, { ...draft, isFinished: true });
        context.clock.advance(24 * 3_600_000);
    }
    await work(LOOP, { goal: "Tea" });

    expect(await listSessionTallies(context.db)).toEqual([
        { ...LOOP, lastFinishedOn: "2027-01-22", isUnderWay: true },
    ]);
    expect(await countFinishes(context.db, "stress")).toEqual({
        [LOOP.sessionId]: 2,
    });
});

it("starts a repeat blank and keeps the earlier answers", async () => {
    const first = await finish(LOOP, { goal: "Lunch" });
    const second = await work(LOOP, { situation: "A queue" });
    expect(await findProgress(context.db, first.id)).toMatchObject({
        attempt: 1,
        answers: { goal: "Lunch" },
    });
    expect((await findProgress(context.db, second.id)).answers).toEqual({
        situation: "A queue",
    });
    for (const [age, { id }] of [second, first].entries())
        expect(
            await readPastAttempt(context.db, { ...LOOP, age }, "2027-01-21")
        ).toMatchObject({
            attempt: { id },
            count: 2,
        });
    expect((await progress("stress")).finishedCount).toBe(1);
});

it("looks back at the finished attempt, not at a repeat under way", async () => {
    await finish(LOOP, { goal: "Lunch" });
    await work(LOOP, {});
    expect((await openSession(context, BODY)).sheet.earlier).toEqual({
        "stress-loop": { goal: "Lunch" },
    });
});

it("locks all but the first session without Pro", async () => {
    await finish(LOOP, {});
    const { sessions, upNext } = await progress("stress", false);
    expect(sessions.map(each => each.isLocked)).toEqual([
        false,
        true,
        true,
        true,
        true,
        true,
    ]);
    expect(upNext).toMatchObject({ number: 2, isLocked: true });
});

it("lets a warning sign in one session rule out the window in another", async () => {
    await work(sleep("sleep-window"), {
        sleepConditions: ["none"],
        sleepWarningSigns: ["none"],
    });
    const { id } = await work(sleep("wind-down"), {
        sleepWarningSigns: ["high-energy"],
    });
    const resumed = await openSession(context, sleep("sleep-window"));
    expect(resumed.sheet.sleep.areChangesSafe).toBe(false);
    expect((await findProgress(context.db, id)).answers).toEqual({
        sleepWarningSigns: ["high-energy"],
    });
});

it("keeps one night for each morning, and counts none as a session", async () => {
    const morning = "2027-01-21";
    await saveNight(context, aNight({ intoBed: "22:00" }));
    await saveNight(context, aNight());
    expect(
        await listNights(context.db, { from: morning, to: morning })
    ).toMatchObject([{ localDate: morning, intoBed: "23:00" }]);
    expect(await progress("insomnia")).toMatchObject({
        finishedCount: 0,
        upNext: { number: 1, isUnderWay: false },
    });
});

it("leaves no record of a night that was cleared", async () => {
    const morning = "2027-01-21";
    await saveNight(context, aNight());
    await saveNight(context, blankNight(morning));
    expect(
        await listNights(context.db, { from: morning, to: morning })
    ).toEqual([]);
});

it("does not bring back a ladder that turned out to be unsuitable", async () => {
    const anxiety = sessionId => ({ programId: "anxiety", sessionId });
    await finish(anxiety("one-rung"), {
        ladder: [{ text: "Go back there" }],
        ladderCheck: ["trauma"],
    });
    const { sheet } = await openSession(context, anxiety("room-for-maybe"));
    expect(sheet.earlier).toEqual({ "one-rung": { ladderCheck: ["trauma"] } });
});
