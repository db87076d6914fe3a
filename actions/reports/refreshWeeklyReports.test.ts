import fc from "fast-check";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { deleteCheckIn, putCheckIn } from "@/database/repositories/moodEntries";
import {
    cbtProgress,
    journalEntries,
    toolSessions,
    weeklyReports,
} from "@/database/schema/records";
import { addDays, eachDay, weekOf } from "@/domain/dates/localDate";
import { MOODS } from "@/domain/entities/moodEntry";
import { weeklyReportSchema } from "@/domain/entities/weeklyReport";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { refreshWeeklyReports } from "./refreshWeeklyReports";

async function log({ db }, date, mood = "good", tagIds = []) {
    const checkIn = aCheckIn(date, { mood, tagIds });
    await putCheckIn(db, checkIn);
    return checkIn;
}

async function refreshed(context) {
    await refreshWeeklyReports(context);
    return context.db
        .select()
        .from(weeklyReports)
        .orderBy(weeklyReports.weekStart);
}

test("a week gets its report once Sunday has ended", async () => {
    const context = await testContext("2027-01-17T23:59");
    await log(context, "2027-01-17");
    expect(await refreshed(context)).toEqual([]);

    context.clock.set("2027-01-18T00:00");
    expect(await refreshed(context)).toEqual([
        {
            weekStart: "2027-01-11",
            avgMood: 4,
            deltaVsPrev: null,
            topTags: [],
            lowTags: [],
            streak: 1,
            journalCount: 0,
            toolCount: 0,
            cbtCompleted: 0,
            createdAt: context.clock.now().toISOString(),
        },
    ]);
});

test("three awful check-ins on Monday and a great Tuesday average 3", async () => {
    const context = await testContext();
    for (let time = 0; time < 3; time++)
        await log(context, "2027-01-11", "awful", ["work"]);
    await log(context, "2027-01-12", "great");
    expect(await refreshed(context)).toMatchObject([
        { avgMood: 3, lowTags: [], streak: 0 },
    ]);
});

test("after weeks away, each week with a check-in gets a report", async () => {
    const context = await testContext("2027-03-01T09:00");
    await log(context, "2026-12-31", "low");
    await log(context, "2027-01-04", "great");
    await log(context, "2027-01-24", "okay");
    expect(await refreshed(context)).toMatchObject([
        { weekStart: "2026-12-28", deltaVsPrev: null },
        { weekStart: "2027-01-04", deltaVsPrev: 3 },
        { weekStart: "2027-01-18", deltaVsPrev: null },
    ]);
});

test("counts the week's entries, tools and finished sessions, and follows deletes", async () => {
    const context = await testContext();
    const { db } = context;
    const at = context.clock.now().toISOString();
    await log(context, "2027-01-13");
    for (const id of ["2027-01-10", "2027-01-11", "2027-01-17", "2027-01-18"]) {
        const row = { id, localDate: id, createdAt: at, updatedAt: at };
        await db.insert(journalEntries).values({
            ...row,
            type: "goal",
            body: "Walk",
            weekStart: weekOf(id).from,
            insightOutdated: false,
        });
        await db
            .insert(toolSessions)
            .values({ ...row, kind: "box", durationSec: 64, completedAt: at });
        await db.insert(cbtProgress).values({
            ...row,
            programId: "stress",
            sessionId: id,
            attempt: 1,
            stepIndex: 0,
            answers: {},
            status: id === "2027-01-11" ? "in_progress" : "completed",
        });
    }
    expect(await refreshed(context)).toMatchObject([
        { journalCount: 2, toolCount: 2, cbtCompleted: 1 },
    ]);

    await db.update(cbtProgress).set({ status: "completed" });
    expect(await refreshed(context)).toMatchObject([{ cbtCompleted: 2 }]);
    await db.delete(journalEntries);
    expect(await refreshed(context)).toMatchObject([{ journalCount: 0 }]);
    await db.delete(toolSessions);
    expect(await refreshed(context)).toMatchObject([{ toolCount: 0 }]);
});

test("an edit made just before the app was killed is not forgotten", async () => {
    const folder = mkdtempSync(join(tmpdir(), "moonpond-"));
    const path = join(folder, "records.db");
    const before = await testContext("2027-01-18T09:00", path);
    const checkIn = await log(before, "2027-01-12", "low");
    const [{ createdAt }] = await refreshed(before);
    await putCheckIn(before.db, { ...checkIn, mood: "great", moodScore: 5 });
    await before.db.close();

    const after = await testContext("2027-01-19T09:00", path);
    expect(await refreshed(after)).toMatchObject([{ avgMood: 5, createdAt }]);
    await after.db.close();
    rmSync(folder, { recursive: true });
});

test("imported reports keep their date of making, but not wrong figures", async () => {
    const context = await testContext();
    await log(context, "2027-01-12", "low");
    const [right] = await refreshed(context);
    const createdAt = "2027-01-18T06:00:00.000Z";
    const imported = await context.db.transaction(async tx => {
        await tx.delete(weeklyReports);
        await tx.insert(weeklyReports).values([
            { ...right, avgMood: 5, streak: 40, createdAt },
            { ...right, weekStart: "2027-01-04" },
            { ...right, weekStart: "2027-01-13" },
            { ...right, weekStart: "2030-01-07" },
        ]);
        return refreshed({ ...context, db: tx });
    });
    expect(imported).toEqual([{ ...right, createdAt }]);
});

test("a week that reopens when the clock goes back is reported again later", async () => {
    const context = await testContext("2027-01-18T01:00");
    await log(context, "2027-01-16", "low");
    expect(await refreshed(context)).toHaveLength(1);
    context.clock.set("2027-01-17T20:00");
    expect(await refreshed(context)).toEqual([]);
    context.clock.set("2027-01-18T08:00");
    expect(await refreshed(context)).toMatchObject([{ avgMood: 2 }]);
});

test("today's check-in, or a reworded note, rewrites no report", async () => {
    const context = await testContext();
    const old = await log(context, "2027-01-05", "great", ["walk"]);
    await log(context, "2027-01-06", "good", ["walk"]);
    await log(context, "2027-01-07", "low");
    await log(context, "2027-01-12");
    await refreshed(context);
    const written = [];
    context.db.onChange(tables => written.push(...tables));

    await log(context, "2027-01-21");
    await putCheckIn(context.db, { ...old, note: "Reworded" });
    await refreshed(context);
    expect(written).not.toContain("weekly_reports");
});

test("after any edits, the reports match a count made from scratch", async () => {
    const dates = eachDay({ from: "2026-12-21", to: "2027-01-21" });
    const mean = values => values.reduce((a, b) => a + b) / values.length;
    const edit = fc.record({
        id: fc.constantFrom(...dates),
        movedTo: fc.option(fc.constantFrom(...dates), { freq: 2 }),
        mood: fc.option(fc.constantFrom(...MOODS), { freq: 3 }),
        thenRefresh: fc.boolean(),
    });
    const property = async (startsFull, edits) => {
        const context = await testContext();
        const kept = new Map();
        const put = async (id, date, mood) => {
            kept.set(id, aCheckIn(date, { id, mood }));
            await putCheckIn(context.db, kept.get(id));
        };
        if (startsFull) for (const date of dates) await put(date, date, "okay");
        await refreshed(context);
        for (const { id, movedTo, mood, thenRefresh } of edits) {
            if (mood) await put(id, movedTo ?? id, mood);
            else if (kept.delete(id)) await deleteCheckIn(context.db, id);
            if (thenRefresh) await refreshed(context);
        }

        const scoresOn = date =>
            [...kept.values()]
                .filter(checkIn => checkIn.localDate === date)
                .map(checkIn => checkIn.moodScore);
        const isLogged = date => scoresOn(date).length > 0;
        const averageOf = monday => {
            const logged = eachDay(weekOf(monday)).filter(isLogged);
            return logged.length ? mean(logged.map(scoresOn).map(mean)) : null;
        };
        const runTo = date =>
            isLogged(date) ? 1 + runTo(addDays(date, -1)) : 0;
        const reports = await refreshed(context);
        expect(weeklyReportSchema.array().parse(reports)).toMatchObject(
            ["2026-12-21", "2026-12-28", "2027-01-04", "2027-01-11"]
                .filter(averageOf)
                .map(monday => {
                    const before = averageOf(addDays(monday, -7));
                    return {
                        weekStart: monday,
                        avgMood: expect.closeTo(averageOf(monday), 3),
                        deltaVsPrev:
                            before &&
                            expect.closeTo(averageOf(monday) - before, 3),
                        streak: runTo(addDays(monday, 6)),
                    };
                })
        );
        await context.db.close();
    };
    await fc.assert(fc.asyncProperty(fc.boolean(), fc.array(edit), property), {
        seed: 7,
        numRuns: 60,
    });
});
