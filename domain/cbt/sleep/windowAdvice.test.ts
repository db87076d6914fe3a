import fc from "fast-check";
import { minutesBetween, timeBefore } from "@/domain/dates/minutes";
import { sleepWindowSchema } from "@/domain/entities/sleepWindow";
import { aWindow, nightsUpTo } from "@/test/builders/cbt";
import { NO_SLEEP_FACTS } from "./sleepPlan";
import { adviseWindow } from "./windowAdvice";

const today = "2027-01-21";
const standing = { sleepConditions: ["none"], risingTime: "07:00" };
const advise = (diary, facts = {}) =>
    adviseWindow({ ...NO_SLEEP_FACTS, standing, ...facts }, diary, today);
const week = fields => nightsUpTo(today, 7, fields);
const inBedFrom = time => ({ intoBed: time, lightsOut: time });
const setOn = since => ({ latestWindow: aWindow(since) });

it.each([
    [50, 240, "23:30", "shorter"],
    [84, 77, "23:15", "shorter"],
    [85, 72, "23:00", "same"],
    [90, 48, "23:00", "same"],
    [91, 43, "22:45", "longer"],
])(
    "at %i%% (%i minutes awake) bedtime goes from 23:00 to %s",
    (_, minutesAwake, bedtime, change) => {
        expect(advise(week({ minutesAwake }))).toMatchObject({
            kind: "offer",
            change,
            window: { bedtime, risingTime: "07:00", since: today },
        });
    }
);

it.each(["00:45", "02:00"])(
    "gives six hours to a poor sleeper in bed from %s",
    time => {
        expect(
            advise(week({ ...inBedFrom(time), minutesAwake: 150 }))
        ).toMatchObject({
            change: "atFloor",
            window: { bedtime: "01:00" },
        });
    }
);

it("never goes under six hours or the average sleep, or cuts over 30 minutes", () => {
    const night = fc.tuple(
        fc.integer({ min: 60, max: 900 }),
        fc.integer({ min: 0, max: 100 })
    );
    fc.assert(
        fc.property(fc.array(night, { minLength: 7, maxLength: 7 }), nights => {
            const diary = week().map((entry, at) => {
                const [inBed, percentAwake] = nights[at];
                const minutesAwake = Math.floor((inBed * percentAwake) / 100);
                return {
                    ...entry,
                    ...inBedFrom(timeBefore("07:00", inBed)),
                    minutesAwake,
                };
            });
            const { window, week: average } = advise(diary);
            expect(
                minutesBetween(window.bedtime, window.risingTime)
            ).toBeGreaterThanOrEqual(
                Math.max(360, average.asleep, average.inBed - 30)
            );
        }),
        { seed: 3, numRuns: 300 }
    );
});

it("waits for seven whole nights from the last two weeks", () => {
    expect(advise(nightsUpTo(today, 6))).toEqual({
        kind: "needsNights",
        missing: 1,
    });
    expect(advise(nightsUpTo("2027-01-09", 30))).toEqual({
        kind: "needsNights",
        missing: 5,
    });
    expect(advise(week({ outOfBed: null }))).toEqual({
        kind: "needsNights",
        missing: 7,
    });
});

it("needs a rising time", () => {
    expect(advise(week(), { standing: { sleepConditions: ["none"] } })).toEqual(
        {
            kind: "needsRisingTime",
        }
    );
});

it("changes once a week, and only on nights since the last change", () => {
    expect(advise(week(), setOn("2027-01-15"))).toMatchObject({
        kind: "tooSoon",
        reviewOn: "2027-01-22",
    });
    expect(advise(week(), setOn("2027-01-14")).kind).toBe("offer");
    expect(advise(nightsUpTo("2027-01-17", 10), setOn("2027-01-14"))).toEqual({
        kind: "needsNights",
        missing: 4,
    });
});

it("offers nothing after dozing off by day", () => {
    expect(advise(week(), { lastDozedOffOn: "2027-01-08" })).toEqual({
        kind: "unsafe",
    });
});

it("does not accept an imported window of under six hours", () => {
    const isAccepted = bedtime =>
        sleepWindowSchema.safeParse(aWindow(today, { bedtime })).success;
    expect(["01:00", "01:05"].map(isAccepted)).toEqual([true, false]);
});
