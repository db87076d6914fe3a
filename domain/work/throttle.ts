/**
 * Passes a value on at once, and then at most one in each `milliseconds`: the
 * newest. `flush` passes on any value that is still waiting, and stops the timer.
 */
export function throttle<Value>(
    milliseconds: number,
    passOn: (value: Value) => void
) {
    let waiting: { value: Value } | null = null;
    let timer: ReturnType<typeof setTimeout> | null = null;

    function push(value: Value) {
        waiting = { value };
        if (timer !== null) return;
        flush();
        timer = setTimeout(() => {
            timer = null;
            if (waiting) push(waiting.value);
        }, milliseconds);
    }

    function flush() {
        const due = waiting;
        if (timer !== null) clearTimeout(timer);
        timer = waiting = null;
        if (due) passOn(due.value);
    }

    return { push, flush };
}
