import fc from "fast-check";
import { sleepMinutesByDay } from "./sleep";

const asleep = (start, end) => ({
    start: new Date(`2027-01-${start}`),
    end: new Date(`2027-01-${end}`),
});
const byDay = (...pieces) => Object.fromEntries(sleepMinutesByDay(pieces));

test("a night that two devices recorded counts once, on the day it ends", () => {
    expect(
        byDay(asleep("11T23:30", "12T07:30"), asleep("11T23:00", "12T07:00"))
    ).toEqual({ "2027-01-12": 510 });
});

test("sleep before a waking at midnight stays with its night", () => {
    expect(
        byDay(asleep("11T22:00", "11T23:45"), asleep("12T00:30", "12T06:30"))
    ).toEqual({ "2027-01-12": 465 });
});

test("a nap counts for its own day", () => {
    expect(
        byDay(
            asleep("11T01:00", "11T06:00"),
            asleep("11T18:00", "11T18:40"),
            asleep("11T23:00", "12T07:00")
        )
    ).toEqual({ "2027-01-11": 340, "2027-01-12": 480 });
});

test("a piece with no length leaves the day blank", () => {
    expect(byDay(asleep("11T03:00", "11T03:00"))).toEqual({});
});

test("the days add up to the minutes that any piece covers", () => {
    const at = minute => new Date(Date.UTC(2027, 0, 11, 0, minute));
    const piece = fc.tuple(fc.nat(4000), fc.nat(600));
    fc.assert(
        fc.property(fc.array(piece), pieces => {
            const covered = new Set(
                pieces.flatMap(([from, length]) =>
                    Array.from({ length }, (_, minute) => from + minute)
                )
            );
            const days = sleepMinutesByDay(
                pieces.map(([from, length]) => ({
                    start: at(from),
                    end: at(from + length),
                }))
            );
            expect([...days.values()].reduce((a, b) => a + b, 0)).toBe(
                covered.size
            );
        }),
        { seed: 3 }
    );
});
