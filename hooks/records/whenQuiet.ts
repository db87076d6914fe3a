import type { QueryClient } from "@tanstack/react-query";

const LOOK_MS = 50;
/** A single check could fall between a read and the drawing of its result. */
const LEAST_QUIET_MS = 2 * LOOK_MS;

/**
 * Runs jobs that no screen is waiting for, one at a time, each once no read has
 * been under way for `quietMs`. Returns a function that cancels those that are left.
 */
export function whenQuiet(
    cache: QueryClient,
    jobs: (() => void)[],
    quietMs = LEAST_QUIET_MS
) {
    const left = [...jobs];
    let quietLooks = 0;

    const timer = setInterval(() => {
        quietLooks = cache.isFetching() > 0 ? 0 : quietLooks + 1;
        if (quietLooks * LOOK_MS < quietMs) return;
        quietLooks = 0;
        const job = left.shift();
        if (left.length === 0) clearInterval(timer);
        job?.();
    }, LOOK_MS);

    return () => clearInterval(timer);
}
