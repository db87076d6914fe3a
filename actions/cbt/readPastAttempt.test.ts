import { withSnapshot } from "@/domain/cbt/snapshot";
import { transcriptOf } from "@/domain/cbt/transcript";
import { recapOf } from "@/domain/cbt/worksheet";
import { toLocalDate } from "@/domain/dates/localDate";
import { nightsUpTo, workOn } from "@/test/builders/cbt";
import { testContext } from "@/test/builders/context";
import { deleteAttempt } from "./deleteAttempt";
import { readPastAttempt } from "./readPastAttempt";
import { saveAttempt } from "./saveAttempt";
import { saveNight } from "./saveNight";

const LOOP = { programId: "stress", sessionId: "stress-loop" };

let context;
beforeEach(async () => {
    context = await testContext("2027-02-18T21:04");
});

const finish = (programId, sessionId, answers = {}) =>
    workOn(context, { programId, sessionId }, answers, { isFinished: true });
const read = which =>
    readPastAttempt(context.db, which, toLocalDate(context.clock.now()));

async function reviewOf({ id }) {
    const { sheet, snapshot } = await read({ attemptId: id });
    const { passages } = transcriptOf(sheet, snapshot, false);
    return {
        shifts: recapOf(withSnapshot(sheet, snapshot)).shifts,
        steps: passages.map(({ step }) => step.id),
        weeks: snapshot?.sleepWeeks,
    };
}

describe("a finished review", () => {
    it("keeps its “Before” when the first session is redone or deleted", async () => {
        const first = await finish("burnout", "running-on-empty", {
            exhaustion: 85,
        });
        const last = await finish("burnout", "what-must-change", {
            exhaustion: 50,
            distance: 40,
        });
        context.clock.set("2027-06-10T20:00");
        await finish("burnout", "running-on-empty", {
            exhaustion: 20,
            distance: 10,
        });
        await deleteAttempt(context, first);

        expect((await reviewOf(last)).shifts).toEqual([
            { label: "Exhaustion", before: 85, after: 50 },
        ]);
    });

    it("keeps “Then and now” as the diary showed it", async () => {
        const fill = async (...nights) => {
            for (const night of nightsUpTo(...nights))
                await saveNight(context, night);
        };
        await fill("2027-01-21", 7, { minutesAwake: 120 });
        await fill("2027-02-18", 7, { minutesAwake: 30 });
        const last = await finish("insomnia", "keep-the-gains");
        context.clock.set("2027-09-01T20:00");
        await fill("2027-02-18", 7, { minutesAwake: 300 });

        expect(await reviewOf(last)).toMatchObject({
            steps: ["compare", "idea"],
            weeks: { first: { asleep: 360 }, latest: { asleep: 450 } },
        });
    });

    it("keeps its path when the safety answers change", async () => {
        const first = await finish("insomnia", "how-sleep-works", {
            sleepConditions: ["pregnancy"],
        });
        await finish("insomnia", "bed-means-sleep", {
            sleepConditions: ["none"],
        });
        expect((await reviewOf(first)).steps).toContain("gentler-route");
    });
});

it("finds each attempt by its id at the same place as by paging", async () => {
    for (const day of ["19", "20"]) {
        await finish("stress", "stress-loop");
        context.clock.set(`2027-02-${day}T20:00`);
    }
    // An import can bring a second attempt under way.
    for (const id of ["a", "b"])
        await saveAttempt(context, { ...LOOP, id, stepIndex: 1, answers: {} });

    const ids = new Set();
    for (const age of [0, 1, 2, 3]) {
        const page = await read({ ...LOOP, age });
        expect(await read({ attemptId: page.attempt.id })).toEqual(page);
        ids.add(page.attempt.id);
    }
    expect(ids.size).toBe(4);
    expect(await read({ attemptId: "deleted" })).toBeNull();
});
