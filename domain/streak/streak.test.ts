import fc from "fast-check";
import { addDays, eachDay, lastDays } from "@/domain/dates/localDate";
import { celebrationDue } from "./milestones";
import { streakOn } from "./streak";

const may = (...days) => days.map(day => addDays("2026-04-30", day));

describe("the streak", () => {
    test("counts up to yesterday while today is empty, then ends", () => {
        expect(streakOn(may(1, 2, 3), "2026-05-04").length).toBe(3);
        expect(streakOn(may(1, 2, 3), "2026-05-05")).toEqual({
            length: 0,
            range: null,
            best: 3,
        });
    });

    test("follows a filled gap and a deleted day", () => {
        expect(streakOn(may(1, 2, 3, 4), "2026-05-06").length).toBe(0);
        expect(streakOn(may(1, 2, 3, 4, 5), "2026-05-06").length).toBe(5);
        expect(streakOn(may(1, 2, 4, 5), "2026-05-06").length).toBe(2);
    });

    test("leaves out a day that has not arrived here yet", () => {
        expect(streakOn(may(1, 2, 3), "2026-05-02")).toMatchObject({
            length: 2,
            best: 2,
        });
    });

    test("agrees with counting back one day at a time", () => {
        const countBack = (days, date) =>
            days.has(date) ? 1 + countBack(days, addDays(date, -1)) : 0;
        const dailyCounts = fc.array(fc.nat(4), { maxLength: 60, size: "max" });
        fc.assert(
            fc.property(dailyCounts, fc.nat(62), (checkIns, offset) => {
                const dates = checkIns.flatMap((count, day) =>
                    count > 0 ? [addDays("2024-02-10", day)] : []
                );
                const days = new Set(dates);
                const today = addDays("2024-02-10", offset);
                const runs = dates
                    .filter(date => date <= today)
                    .map(date => countBack(days, date));
                expect(streakOn(dates, today)).toMatchObject({
                    length:
                        countBack(days, today) ||
                        countBack(days, addDays(today, -1)),
                    best: Math.max(0, ...runs),
                });
            }),
            { seed: 7, numRuns: 400 }
        );
    });
});

describe("a milestone", () => {
    const today = "2026-05-20";
    const streakOf = length =>
        streakOn(eachDay(lastDays(length, today)), today);

    test("is due from the day it is reached, and only the highest", () => {
        expect(celebrationDue(streakOf(2), [])).toBeNull();
        expect(celebrationDue(streakOf(3), [])).toEqual({
            days: 3,
            localDate: today,
        });
        expect(celebrationDue(streakOf(15), []).days).toBe(14);
    });

    test("comes at 3, 7, 14, 30, 60 and 100 days", () => {
        const lengths = Array.from({ length: 120 }, (_, index) => index + 1);
        const due = lengths.filter(
            length => celebrationDue(streakOf(length), [])?.days === length
        );
        expect(due).toEqual([3, 7, 14, 30, 60, 100]);
    });

    test("is not repeated when the streak grows backwards", () => {
        expect(
            celebrationDue(streakOf(5), [{ days: 3, localDate: today }])
        ).toBeNull();
    });

    test("comes again in a new streak", () => {
        expect(
            celebrationDue(streakOf(3), [{ days: 7, localDate: "2026-05-10" }])
                .days
        ).toBe(3);
    });
});
