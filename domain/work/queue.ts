type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in order. A job that fails does not stop the rest. */
export function createQueue(): Queue {
    let last: Promise<unknown> = Promise.resolve();
    return job => {
        const result = last.then(job);
        last = result.catch(() => {});
        return result;
    };
}
