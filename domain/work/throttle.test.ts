import { throttle } from "./throttle";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("passes the first value at once, then the newest of each interval", () => {
    const passed = [];
    const { push } = throttle(100, value => passed.push(value));
    for (let piece = 1; piece <= 25; piece++) {
        push(piece);
        jest.advanceTimersByTime(10);
    }
    expect(passed).toEqual([1, 10, 20]);

    jest.runAllTimers();
    push(26);
    expect(passed).toEqual([1, 10, 20, 25, 26]);
});

test("flushing passes what waits, once, and leaves no timer", () => {
    const passed = [];
    const { push, flush } = throttle(100, value => passed.push(value));
    push("a");
    push("b");
    flush();
    flush();
    expect(passed).toEqual(["a", "b"]);
    expect(jest.getTimerCount()).toBe(0);
});
