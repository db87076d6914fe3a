import type { QueryClient } from "@tanstack/react-query";

const LOOK_MS = 50;
/**
 * How many checks in a row must find no read under way. A single one could fall
 * between a read and the drawing of its result.
 */
const QUIET_LOOKS = 2;

/**
 * Runs jobs that no screen is waiting for, one at a time, each once no read is
 * under way. Returns a function that cancels those that are left.
 */
export function whenQuiet(cache: QueryClient, jobs: (() => void)[]) {
    const left = [...jobs];
    let quietLooks = 0;

    const timer = setInterval(() => {
        quietLooks = cache.isFetching() > 0 ? 0 : quietLooks + 1;
        if (quietLooks < QUIET_LOOKS) return;
        quietLooks = 0;
        const job = left.shift();
        if (left.length === 0) clearInterval(timer);
        job?.();
    }, LOOK_MS);

    return () => clearInterval(timer);
}
