import { QueryClient } from "@tanstack/react-query";
import { holdQuietJobs, whenQuiet } from "./whenQuiet";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a job waits for reads and for a hold, and then runs once", () => {
    let reads = 1;
    const job = jest.fn();
    whenQuiet({ isFetching: () => reads }, job, 200);
    jest.advanceTimersByTime(1000);

    const release = holdQuietJobs();
    reads = 0;
    jest.advanceTimersByTime(1000);
    release();
    jest.advanceTimersByTime(150);
    expect(job).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1000);
    expect(job).toHaveBeenCalledTimes(1);
});

test("a cancelled job never runs", () => {
    const job = jest.fn();
    whenQuiet({ isFetching: () => 0 }, job)();
    jest.advanceTimersByTime(1000);
    expect(job).not.toHaveBeenCalled();
});

test("a job waits for a read of records, but not for the network", () => {
    const job = jest.fn();
    const cache = new QueryClient();
    const queryFn = () => new Promise(() => {});
    cache.prefetchQuery({ queryKey: ["isOnline"], queryFn });
    cache.prefetchQuery({ queryKey: ["tags"], queryFn, meta: { from: [] } });
    whenQuiet(cache, job);
    jest.advanceTimersByTime(1000);
    expect(job).not.toHaveBeenCalled();

    cache.removeQueries({ queryKey: ["tags"] });
    jest.advanceTimersByTime(1000);
    expect(job).toHaveBeenCalledTimes(1);
});
