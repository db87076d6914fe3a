type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

const ignore = () => {};

/** Runs jobs one at a time, in order. A job that fails does not stop the rest. */
export function createQueue(): Queue {
    return createSharedQueue().alone;
}

/**
 * A queue in which neighbouring jobs may share a turn. A job added with `together`
 * waits only for the last one added with `alone`, which waits for all before it.
 */
export function createSharedQueue(): Record<"alone" | "together", Queue> {
    let last: Promise<unknown> = Promise.resolve();
    let lastAlone = last;
    return {
        alone(job) {
            const result = last.then(job);
            last = lastAlone = result.then(ignore, ignore);
            return result;
        },
        together(job) {
            const result = lastAlone.then(job);
            last = Promise.allSettled([last, result]).then(ignore);
            return result;
        },
    };
}
