import type { Clock } from "@/services/clock/clock";

type FakeClock = Clock & {
    set(time: string): void;
    advance(milliseconds: number): void;
};

/** Stands still. A time without a zone, like "2027-01-21T21:04", is local. */
export function fakeClock(start: string): FakeClock {
    let now = new Date(start).getTime();
    return {
        now: () => new Date(now),
        set: time => void (now = new Date(time).getTime()),
        advance: milliseconds => void (now += milliseconds),
    };
}
