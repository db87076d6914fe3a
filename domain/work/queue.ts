type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

const ignore = () => {};

/** Runs jobs one at a time, in order. A job that fails does not stop the rest. */
export function createQueue(): Queue {
    let last: Promise<unknown> = Promise.resolve();
    return job => {
        const result = last.then(job);
        // The result is dropped, or a large one would stay in memory until the next job.
        last = result.then(ignore, ignore);
        return result;
    };
}
