import type { QueryClient, QueryFilters } from "@tanstack/react-query";

const LOOK_MS = 50;
/** A single check could fall between a read and the drawing of its result. */
const LEAST_QUIET_MS = 2 * LOOK_MS;

/** A question to the network can take half a minute, and keeps nothing busy. */
const RECORD_READS: QueryFilters = { predicate: query => Boolean(query.meta) };

let holds = 0;

/** Keeps the jobs of `whenQuiet` waiting, as a read does. Returns a function that lets them go on. */
export function holdQuietJobs() {
    holds += 1;
    return () => void (holds -= 1);
}

/**
 * Runs a job that no screen is waiting for, once no read has been under way for
 * `quietMs`. Returns a function that cancels it.
 */
export function whenQuiet(
    cache: QueryClient,
    job: () => void,
    quietMs = LEAST_QUIET_MS
) {
    let quietLooks = 0;

    const timer = setInterval(() => {
        const isBusy = holds > 0 || cache.isFetching(RECORD_READS) > 0;
        quietLooks = isBusy ? 0 : quietLooks + 1;
        if (quietLooks * LOOK_MS < quietMs) return;
        clearInterval(timer);
        job();
    }, LOOK_MS);

    return () => clearInterval(timer);
}
