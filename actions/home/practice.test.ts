import { readHome } from "@/actions/home/readHome";
import { finishTool } from "@/actions/tools/finishTool";
import { putProgress } from "@/database/repositories/cbtProgress";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { markSuggestionAnswered } from "@/database/repositories/pastSuggestions";
import { sleepNights } from "@/database/schema/records";
import {
    answeredByOpening,
    chooseSuggestion,
} from "@/domain/home/chooseSuggestion";
import { anAttempt, aNight } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";

let context, db;
beforeEach(async () => {
    context = await testContext();
    db = context.db;
});

/** A moment is a day of January and a time, such as "21T09:00". */
const at = moment => new Date(`2027-01-${moment}`);
const dayOf = moment => `2027-01-${moment.slice(0, 2)}`;

const finish = (moment, programId, sessionId, answers) =>
    putProgress(
        db,
        anAttempt(programId, sessionId, answers, {
            id: moment,
            status: "completed",
            localDate: dayOf(moment),
            completedAt: at(moment).toISOString(),
        })
    );
const choose = (programId, sessionId, option, answers = {}) =>
    finish("18T20:00", programId, sessionId, {
        ...answers,
        practice: [option],
    });
const calm = (moment, kind) =>
    finishTool(
        { ...context, clock: { now: () => at(moment) } },
        { kind, durationSec: 60, note: null }
    );
const untangle = moment =>
    finish(moment, "tools", "untangle", { thought: "I'll fail" });

const suggestedAt = async moment =>
    chooseSuggestion({
        ...(await readHome(db, dayOf(moment))),
        now: at(moment),
        canOpenReports: false,
        isHardMoment: false,
    });

test("a daily practice is ticked by doing it, makes way, and is back the next day", async () => {
    await choose("stress", "steady-the-body", "breathing");
    await calm("19T08:00", "grounding");
    const toDo = await suggestedAt("19T09:00");
    expect(toDo.opens).toEqual(["Breathing", { kind: "coherent", minutes: 3 }]);
    expect(answeredByOpening(toDo, "2027-01-19")).toBeNull();

    await calm("19T09:05", "box");
    await calm("19T09:10", "box");
    const tick = await suggestedAt("19T09:11");
    expect(tick).toMatchObject({
        title: "Today's practice is done",
        detail: "1 day so far this week",
    });
    expect(await suggestedAt("19T12:00")).toBeNull();
    await markSuggestionAnswered(db, tick.kind, tick.occasion);
    expect(await suggestedAt("20T09:00")).toEqual(toDo);

    await markSuggestionAnswered(db, toDo.kind, toDo.occasion);
    await calm("20T09:05", "box");
    expect(await suggestedAt("20T09:06")).toBeNull();
});

test("breathing one day and grounding the next takes turns", async () => {
    await choose("stress", "steady-the-body", "both");
    await calm("19T09:00", "coherent");
    expect((await suggestedAt("20T08:00")).opens[0]).toBe("Grounding");
    await calm("20T09:00", "grounding");
    expect((await suggestedAt("21T08:00")).opens[0]).toBe("Breathing");
});

test("two thought records are two after the session's own", async () => {
    await untangle("18T08:00");
    await choose("stress", "weigh-a-thought", "repeat-session", {
        thought: "I'll freeze",
    });
    expect((await suggestedAt("18T20:01")).opens).toEqual(["Untangle"]);
    await untangle("19T09:00");
    expect((await suggestedAt("20T09:00")).detail).toMatch(/1 of 2 done$/);
    await untangle("20T09:05");
    expect((await suggestedAt("20T09:06")).title).toBe(
        "This week's practice is done"
    );
    expect(await suggestedAt("21T09:00")).toBeNull();
});

const SAVED = { updatedAt: at("19T09:05").toISOString() };

test.each([
    [
        "WorryLog",
        ["anxiety", "price-of-relief", "evening"],
        () => finish("19T09:05", "tools", "worry-log", { worry: "Rent" }),
    ],
    [
        "SleepDiary",
        ["insomnia", "how-sleep-works", "with-breakfast"],
        () =>
            db
                .insert(sleepNights)
                .values(aNight({ localDate: "2027-01-19", ...SAVED })),
    ],
    [
        "CheckIn",
        ["stress", "stress-loop", "note-in-check-in"],
        () =>
            putCheckIn(
                db,
                aCheckIn("2027-01-19", { note: "A queue", ...SAVED })
            ),
    ],
])("a practice opens %s and is ticked there", async (route, choice, doIt) => {
    await choose(...choice);
    await putCheckIn(db, aCheckIn("2027-01-19", { id: "bare", note: null }));
    expect((await suggestedAt("19T09:00")).opens).toEqual([route]);
    await doIt();
    expect((await suggestedAt("19T09:06")).icon).toBe("check-bold");
});
