import { insertMany } from "@/database/insertMany";
import { updateTag } from "@/database/repositories/activityTags";
import { putAmount } from "@/database/repositories/amounts";
import { putHealthDays } from "@/database/repositories/healthDaily";
import { shownHeadlines } from "@/database/repositories/insights";
import { moodEntries } from "@/database/schema/records";
import { READY_AMOUNTS } from "@/domain/amounts/amountForm";
import { addDays } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { moodNearest } from "@/domain/mood/moodScale";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import {
    FIRST_DAY,
    patternInputOf,
    liftedEveryThirdDay,
} from "@/test/builders/patternInput";
import { lookForPatterns } from "./lookForPatterns";
import { readPatternRecords } from "./readPatternRecords";

const EXERCISE = BUILT_IN_TAGS.exercise.id;

/** The app was installed on the day of the last check-in. */
async function installedAfter({ entries }, fields = {}) {
    const context = await testContext(`${entries.at(-1).localDate}T20:00`);
    const checkIns = entries.map(({ localDate, moodScore, tagIds }) =>
        aCheckIn(localDate, { mood: moodNearest(moodScore), tagIds, ...fields })
    );
    await insertMany(context.db, moodEntries, checkIns);
    return context;
}

async function pairedDays(context, id) {
    const { patterns } = await lookForPatterns(context);
    return patterns.find(({ subject }) => subject.id === id).sameDay.n;
}

const exerciseOnFifthDay = patternInputOf(14, index => ({
    mood: 2 + (index % 3),
    tags: { [EXERCISE]: index === 4 },
}));

test("days filled in after installing count for the tags that were on offer", async () => {
    const createdAt = `${addDays(FIRST_DAY, 13)}T23:00:00.000Z`;
    const context = await installedAfter(exerciseOnFifthDay, { createdAt });
    expect(await pairedDays(context, EXERCISE)).toBe(14);
    expect(await pairedDays(context, BUILT_IN_TAGS.work.id)).toBe(14);
});

test("imported days count for a tag only from its first use", async () => {
    const context = await installedAfter(exerciseOnFifthDay, {
        createdAt: `${FIRST_DAY}T12:00:00.000Z`,
    });
    expect(await pairedDays(context, EXERCISE)).toBe(10);
    expect(await pairedDays(context, BUILT_IN_TAGS.work.id)).toBe(1);
});

test("today's steps stay out, and last night's sleep counts", async () => {
    const context = await installedAfter(exerciseOnFifthDay);
    const readings = { steps: 4000, sleepMinutes: 420, restingHr: null };
    await putHealthDays(
        context.db,
        exerciseOnFifthDay.entries.map(({ localDate }) => ({
            localDate,
            ...readings,
        }))
    );
    expect(await pairedDays(context, "steps")).toBe(13);
    expect(await pairedDays(context, "sleepMinutes")).toBe(14);
    expect(await pairedDays(context, "restingHr")).toBe(0);
});

test("headlines are remembered, and written only when they change", async () => {
    const context = await installedAfter(liftedEveryThirdDay(60, EXERCISE));
    await lookForPatterns(context);
    expect(await shownHeadlines.read(context.db)).toEqual([
        { id: EXERCISE, lag: 0, r: 1 },
    ]);

    const onChange = jest.fn();
    context.db.onChange(onChange);
    await lookForPatterns(context);
    expect(onChange).not.toHaveBeenCalled();
});

test("headlines are shown even when they cannot be remembered", async () => {
    const context = await installedAfter(liftedEveryThirdDay(60, EXERCISE));
    await context.db.run("pragma query_only = on");
    expect((await lookForPatterns(context)).headlines).toHaveLength(1);
    expect(await shownHeadlines.read(context.db)).toBeNull();
});

test("an amount has one value a day, and none on a day left blank", async () => {
    const { db } = await testContext();
    await putAmount(db, {
        ...READY_AMOUNTS.coffee,
        id: "coffee",
        archived: false,
        position: null,
        updatedAt: `${FIRST_DAY}T12:00:00.000Z`,
    });
    await insertMany(db, moodEntries, [
        aCheckIn("2026-03-02", { amounts: { coffee: 2 } }),
        aCheckIn("2026-03-02", { amounts: { coffee: 1 } }),
        aCheckIn("2026-03-03"),
        aCheckIn("2026-03-04", { amounts: { coffee: 0 } }),
    ]);
    const { numbers } = await readPatternRecords(db, "2026-03-04");
    expect(numbers[0].values).toEqual([
        { localDate: "2026-03-02", value: 3 },
        { localDate: "2026-03-04", value: 0 },
    ]);
});

test("an archived tag's headline is hidden and still remembered", async () => {
    const context = await installedAfter(liftedEveryThirdDay(60, EXERCISE));
    await lookForPatterns(context);
    await updateTag(context.db, [EXERCISE], { archived: true });
    expect((await lookForPatterns(context)).toRemember).toEqual([]);
    expect(await shownHeadlines.read(context.db)).toEqual([
        { id: EXERCISE, lag: 0, r: 1 },
    ]);
});

test("a new note works nothing out again, and a new mood does", async () => {
    const context = await installedAfter(liftedEveryThirdDay(60, EXERCISE));
    const first = await lookForPatterns(context);
    await context.db.update(moodEntries).set({ note: "Rain all day" });
    expect(await lookForPatterns(context)).toBe(first);
    await context.db.update(moodEntries).set({ mood: "okay", moodScore: 3 });
    expect((await lookForPatterns(context)).toRemember).toEqual([]);
});

test("a write need not wait for the patterns, and nothing is stored about what it deleted", async () => {
    const context = await installedAfter(liftedEveryThirdDay(60, EXERCISE));
    const finished = [];
    const looking = lookForPatterns(context).finally(() =>
        finished.push("look")
    );
    await new Promise(resolve => process.nextTick(resolve));
    await context.db.delete(moodEntries);
    finished.push("delete");

    expect((await looking).toRemember).toHaveLength(1);
    expect(finished).toEqual(["delete", "look"]);
    expect(await shownHeadlines.read(context.db)).toBeNull();
});
