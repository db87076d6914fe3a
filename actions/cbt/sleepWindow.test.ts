import { listWindows } from "@/database/repositories/sleepWindows";
import { pagesOnPath, placeAt } from "@/domain/cbt/flow";
import { quotesFor } from "@/domain/cbt/worksheet";
import { MS_PER_DAY, toLocalDate } from "@/domain/dates/localDate";
import { aNight, aWindow, nightsUpTo, workOn } from "@/test/builders/cbt";
import { testContext } from "@/test/builders/context";
import { exportJson, importInto } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { deleteAttempt, deleteSafetyAnswers } from "./deleteAttempt";
import { openSession } from "./openSession";
import { readProgramme } from "./readProgramme";
import { clearWarningSigns, saveAttempt } from "./saveAttempt";
import { saveNight } from "./saveNight";
import {
    deleteSleepWindow,
    readWindowAdvice,
    stopSleepWindow,
    takeSleepWindow,
} from "./sleepWindow";

const HOURS = { bedtime: "23:30", risingTime: "07:00", since: "2027-01-21" };
const NO_SIGN = { sleepWarningSigns: ["none"] };
const HIGH_ENERGY = { sleepWarningSigns: ["high-energy"] };

let context;
const key = sessionId => ({ programId: "insomnia", sessionId });
const work = (sessionId, answers, more?) =>
    workOn(context, key(sessionId), answers, more);
const finish = (sessionId, answers = {}) =>
    work(sessionId, answers, { isFinished: true });
const open = async sessionId =>
    (await openSession(context, key(sessionId))).sheet;
const today = () => toLocalDate(context.clock.now());
const wait = days => context.clock.advance(days * MS_PER_DAY);
const page = () => readProgramme(context.db, "insomnia", today());
const standingWindow = async () => (await page()).sleep.window;
const rateSleepiness = sleepiness =>
    saveNight(context, aNight({ localDate: "2027-01-22", sleepiness }));

async function takeWindow() {
    for (const night of nightsUpTo(today(), 7, { minutesAwake: 120 }))
        await saveNight(context, night);
    await takeSleepWindow(context);
}

beforeEach(async () => {
    context = await testContext("2027-01-21T21:04");
    await work("sleep-window", {
        sleepConditions: ["none"],
        ...NO_SIGN,
        risingTime: "07:00",
    });
    await takeWindow();
    await finish("sleep-window", { practice: ["keep-window"] });
    wait(1);
});

it("stands once it is taken, and is the week's practice", async () => {
    expect(await page()).toMatchObject({
        sleep: { window: HOURS },
        practice: "Keep my window, and rate my sleepiness each day",
    });
});

it("stays ended when its warning sign is cleared without a session", async () => {
    await work("wind-down", HIGH_ENERGY);
    await clearWarningSigns(context);
    // The unfinished attempt still holds the tick.
    await work("wind-down", { firstChange: "Mint tea" });

    expect((await page()).sleep).toEqual({
        areChangesSafe: true,
        warning: null,
        window: null,
    });
});

/** Each has what ends a window, and what takes that cause away again. */
const TICKS = {
    "warning-sign": [
        () => work("wind-down", HIGH_ENERGY),
        () => work("wind-down", NO_SIGN),
    ],
    condition: [
        () => work("bed-means-sleep", { sleepConditions: ["pregnancy"] }),
        () => work("bed-means-sleep", { sleepConditions: ["none"] }),
    ],
    "dozed-off": [
        () => rateSleepiness("dozed-off"),
        () => rateSleepiness("alert"),
    ],
    "usual-hours": [
        () => work("sleep-window", { practice: ["ask-first"] }),
        () => work("sleep-window", { practice: ["keep-window"] }),
    ],
};
const ENDINGS = {
    ...TICKS,
    stopped: [() => stopSleepWindow(context), () => finish("wind-down")],
    "programme-finished": [
        () => finish("keep-the-gains"),
        attempt => deleteAttempt(context, attempt),
    ],
};

it.each(Object.entries(ENDINGS))(
    "ends for good as %s, even when an older export is imported",
    async (endReason, [end, removeCause]) => {
        const olderExport = await exportJson(context);
        const cause = await end();
        const ended = { sleep: { window: null }, practice: null };
        expect(await page()).toMatchObject(ended);

        wait(21);
        await removeCause(cause);
        await importInto(context, olderExport);
        expect(await page()).toMatchObject(ended);
        expect(await listWindows(context.db)).toMatchObject([{ endReason }]);
    }
);

it.each(Object.entries(TICKS))(
    "outlasts a tick for %s that is corrected at once",
    async (_, [tick, correct]) => {
        await tick();
        context.clock.advance(5000);
        await correct();
        expect(await standingWindow()).toEqual(HOURS);
    }
);

it("is not brought back at once by an answer in another session", async () => {
    await finish("wind-down", HIGH_ENERGY);
    await work("night-thoughts", NO_SIGN);
    expect(await standingWindow()).toBeNull();
});

it("ends for good after dozing off that came in an import", async () => {
    await storeRecords(context.db, {
        SleepNight: [aNight({ localDate: today(), sleepiness: "dozed-off" })],
    });
    expect(await standingWindow()).toBeNull();
    wait(21);
    expect(await standingWindow()).toBeNull();
});

it("ends when the safety answers are deleted", async () => {
    await deleteSafetyAnswers(context);
    await work("bed-means-sleep", { sleepConditions: ["none"] });
    expect(await standingWindow()).toBeNull();
});

it("follows the rising time, and keeps its length", async () => {
    await work("how-sleep-works", { risingTime: "05:00" });
    const moved = { ...HOURS, bedtime: "21:30", risingTime: "05:00" };
    expect(await standingWindow()).toEqual(moved);
    expect(await listWindows(context.db)).toMatchObject([moved]);
});

it("is replaced once a week at most, also after it was stopped", async () => {
    await stopSleepWindow(context);
    await takeWindow();
    expect(await readWindowAdvice(context.db, today())).toEqual({
        kind: "tooSoon",
        window: null,
        reviewOn: "2027-01-28",
    });
    for (const days of [6, 7]) {
        wait(days);
        await takeWindow();
    }
    expect(await listWindows(context.db)).toMatchObject([
        { since: "2027-02-04", endReason: null },
        { since: "2027-01-28", endReason: "replaced" },
        { since: "2027-01-21", endReason: "stopped" },
    ]);
});

it("does not return when a later one from another phone is deleted", async () => {
    const later = aWindow(today());
    await storeRecords(context.db, { SleepWindow: [later] });
    await deleteSleepWindow(context, later.id);
    expect(await standingWindow()).toBeNull();
});

it("is neither quoted nor offered as a practice once it has ended", async () => {
    const mentions = async () => {
        const [third, fourth] = [
            await open("sleep-window"),
            await open("wind-down"),
        ];
        const at = third.session.steps.findIndex(({ id }) => id === "practice");
        const [{ options }] = placeAt(third, at).step.questions;
        return [
            options.some(({ id }) => id === "keep-window"),
            quotesFor(fourth.session.steps[0], fourth).length > 0,
        ];
    };
    expect(await mentions()).toEqual([true, true]);
    await stopSleepWindow(context);
    expect(await mentions()).toEqual([false, false]);
});

test("session 2 teaches no getting up at night for two weeks after dozing off", async () => {
    const plans = async () =>
        pagesOnPath(await open("bed-means-sleep"))
            .map(({ step }) => step.id)
            .filter(id => id.endsWith("-plan"));
    await rateSleepiness("dozed-off");
    wait(13);
    expect(await plans()).toEqual(["rest-plan"]);
    wait(1);
    expect(await plans()).toEqual(["night-plan"]);
});

describe("the question on warning signs", () => {
    it("starts blank in a new session and in one that is resumed", async () => {
        await work("wind-down", NO_SIGN);
        for (const sessionId of ["sleep-window", "wind-down", "night-thoughts"])
            expect((await open(sessionId)).answers).not.toHaveProperty(
                "sleepWarningSigns"
            );
    });

    it("keeps its last answer while it is left blank", async () => {
        await finish("wind-down", HIGH_ENERGY);
        await work("night-thoughts", { situation: "Skipped the question" });
        expect((await page()).sleep.warning).toBe("warning-sign");

        const draft = await work("night-thoughts", NO_SIGN);
        expect((await page()).sleep.warning).toBeNull();
        const unticked = { ...draft, answers: { sleepWarningSigns: [] } };
        await saveAttempt(context, unticked);
        expect((await page()).sleep.warning).toBe("warning-sign");
    });
});
