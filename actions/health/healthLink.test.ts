import {
    listHealthDays,
    putHealthDays,
} from "@/database/repositories/healthDaily";
import { putCheckIn } from "@/database/repositories/moodEntries";
import { readSettings } from "@/database/repositories/settings";
import { eachDay } from "@/domain/dates/localDate";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { makeLapsed, makePro } from "@/test/builders/pro";
import { linkHealth, syncHealth, unlinkHealth } from "./healthLink";

const VALUES = { steps: 8000, sleepMinutes: 420, restingHr: 60 };
const everyDay = values => async range =>
    eachDay(range).map(localDate => ({ localDate, ...VALUES, ...values }));

async function setUp(source = {}) {
    const context = await testContext("2027-01-21T14:00");
    await makePro(context);
    const health = {
        historyDays: 730,
        requestAccess: jest.fn(async () => "granted"),
        isAccessWithdrawn: async () => false,
        read: jest.fn(everyDay()),
        ...source,
    };
    return { ...context, health };
}

async function linked(source) {
    const context = await setUp(source);
    expect(await linkHealth(context)).toBe("linked");
    return context;
}

const isLinked = async ({ db }) => (await readSettings(db)).healthLinked;
const storedDates = async ({ db }) =>
    (await listHealthDays(db)).map(day => day.localDate);

test("linking stores a month, and today's steps only once the day is over", async () => {
    const context = await linked();
    const days = await listHealthDays(context.db);
    expect(await isLinked(context)).toBe(true);
    expect(days).toHaveLength(30);
    expect(days[29]).toEqual({
        ...VALUES,
        localDate: "2027-01-21",
        steps: null,
    });

    context.clock.set("2027-01-22T08:00");
    await syncHealth(context);
    expect((await listHealthDays(context.db))[29].steps).toBe(8000);
});

test.each(["denied", "unavailable", "needsInstall"])(
    "the answer %s leaves the link off and reads nothing",
    async answer => {
        const context = await setUp({ requestAccess: async () => answer });
        expect(await linkHealth(context)).toBe(answer);
        await syncHealth(context);
        expect(await isLinked(context)).toBe(false);
        expect(context.health.read).not.toHaveBeenCalled();
    }
);

test.each([
    ["undisclosed", "denied"],
    ["granted", "linked"],
])("an empty month after the answer %s means %s", async (answer, outcome) => {
    const context = await setUp({
        requestAccess: async () => answer,
        read: async () => [],
    });
    expect(await linkHealth(context)).toBe(outcome);
    expect(await isLinked(context)).toBe(outcome === "linked");
});

test("a later empty or failed read keeps the link and the values", async () => {
    const context = await linked();
    const before = await listHealthDays(context.db);
    context.health.read = everyDay({ sleepMinutes: null });
    await syncHealth(context);
    context.health.read = async () => [];
    await syncHealth(context);
    context.health.read = () => Promise.reject(new Error("Locked"));
    await expect(syncHealth(context)).rejects.toThrow("Locked");
    expect(await isLinked(context)).toBe(true);
    expect(await listHealthDays(context.db)).toEqual(before);
});

test.each([
    ["withdrawn", true],
    ["silent", false],
])(
    "lost access shows at once as %s, and its gap is filled when it returns",
    async (state, isTold) => {
        const context = await linked();
        const { health, clock } = context;
        Object.assign(health, {
            read: async () => [],
            isAccessWithdrawn: async () => isTold,
        });
        expect(await syncHealth(context)).toEqual({ state });
        clock.set("2027-02-15T09:00");
        expect(await syncHealth(context)).toEqual({ state });

        Object.assign(health, {
            read: everyDay({ restingHr: null }),
            isAccessWithdrawn: async () => false,
        });
        expect(await syncHealth(context)).toEqual({
            state: "reading",
            values: ["steps", "sleepMinutes"],
        });
        expect(await storedDates(context)).toEqual(
            eachDay({ from: "2026-12-23", to: "2027-02-15" })
        );
    }
);

test("the last week is read again, and written only if it changed", async () => {
    const context = await linked();
    const written = [];
    context.db.onChange(tables => written.push(...tables));
    await syncHealth(context);
    expect(written).not.toContain("health_daily");

    context.health.read = everyDay({ sleepMinutes: 500 });
    await syncHealth(context);
    const days = await listHealthDays(context.db);
    expect(days.filter(day => day.sleepMinutes === 500)).toHaveLength(7);
});

describe("a blank where the database has a value", () => {
    const localDate = "2027-01-18";
    const storedDay = ({ db }) =>
        listHealthDays(db, { from: localDate, to: localDate });
    const only = isShared => async range =>
        (await everyDay()(range)).filter(day => isShared(day.localDate));
    const allButThatDay = only(date => date !== localDate);

    it("erases a value that was deleted in the health store, also weeks later", async () => {
        const context = await linked();
        await putCheckIn(context.db, aCheckIn("2026-10-01"));
        await syncHealth(context);
        context.clock.set("2027-03-10T09:00");
        context.health.read = async range =>
            (await everyDay()(range)).map(day =>
                day.localDate === localDate
                    ? { ...day, sleepMinutes: null }
                    : day
            );
        await syncHealth(context);
        expect(await storedDay(context)).toEqual([
            { ...VALUES, localDate, sleepMinutes: null },
        ]);
    });

    it("leaves no row for a day that was deleted whole, until a backup brings it back", async () => {
        const context = await linked();
        const backup = await storedDay(context);
        context.health.read = allButThatDay;
        await syncHealth(context);
        expect(await storedDay(context)).toEqual([]);
        expect(await storedDates(context)).toHaveLength(29);

        await putHealthDays(context.db, backup);
        await syncHealth(context);
        expect(await storedDay(context)).toEqual([{ ...VALUES, localDate }]);
    });

    it("keeps what was restored before the link was made", async () => {
        const context = await setUp({ read: allButThatDay });
        await putHealthDays(context.db, [{ ...VALUES, localDate }]);
        await linkHealth(context);
        await syncHealth(context);
        expect(await storedDay(context)).toEqual([{ ...VALUES, localDate }]);
    });

    it("keeps older days when only recent ones are still shared", async () => {
        const context = await linked();
        context.health.read = only(date => date > localDate);
        await syncHealth(context);
        expect(await storedDates(context)).toHaveLength(30);
    });
});

test("a lapse stops reading, and renewing fills the gap", async () => {
    const context = await linked();
    context.clock.set("2027-05-01T09:00");
    await makeLapsed(context, 40);
    await syncHealth(context);
    expect(await linkHealth(context)).toBe("needsPro");
    expect(await storedDates(context)).toHaveLength(30);

    await makePro(context);
    await syncHealth(context);
    expect(await storedDates(context)).toEqual(
        eachDay({ from: "2026-12-23", to: "2027-05-01" })
    );
});

test.each([
    [730, "2026-06-01", "2026-06-01"],
    [730, "2019-01-01", "2025-01-22"],
    [29, "2026-06-01", "2026-12-24"],
])(
    "with %i days shared and check-ins since %s, it reads back to %s",
    async (historyDays, firstCheckIn, from) => {
        const context = await linked({ historyDays });
        await putCheckIn(context.db, aCheckIn(firstCheckIn));
        await syncHealth(context);
        expect(await storedDates(context)).toEqual(
            eachDay({ from, to: "2027-01-21" })
        );

        context.health.read.mockClear();
        await syncHealth(context);
        expect(context.health.read.mock.calls).toEqual([
            [{ from: "2027-01-15", to: "2027-01-21" }],
        ]);
    }
);

test.each([
    ["keep", 30],
    ["remove", 0],
])(
    "unlinking with %s, even during a read, leaves %i days",
    async (choice, left) => {
        const context = await linked();
        context.clock.set("2027-01-23T09:00");
        context.health.read = async range => {
            await unlinkHealth(context, choice);
            return everyDay()(range);
        };
        await syncHealth(context);
        expect(await isLinked(context)).toBe(false);
        expect(await storedDates(context)).toHaveLength(left);
    }
);
