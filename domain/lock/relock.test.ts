import { mustRelock } from "./relock";

test.each([
    [0, false],
    [59_999, false],
    [60_000, true],
    [-1, true],
])("after %i ms away, locking is %s", (away, isLocked) => {
    const leftAt = new Date("2027-01-21T21:00Z");
    const now = new Date(leftAt.getTime() + away);

    expect(mustRelock(leftAt, now)).toBe(isLocked);
});
