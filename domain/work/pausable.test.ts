import { finishAtOnce, finishWithPauses, mapPausably } from "./pausable";

function watchedJob(workEach) {
    const seen = [];
    const job = mapPausably([1, 2, 3, 4], workEach, number => {
        seen.push(number);
        setTimeout(() => seen.push("timer"));
        return 2 * number;
    });
    return { seen, job };
}

test("a long job lets timers run along the way, and gives the same result", async () => {
    const { seen, job } = watchedJob(5);
    expect(await finishWithPauses(job, 10)).toEqual([2, 4, 6, 8]);
    expect(seen.slice(0, 5)).toEqual([1, 2, "timer", "timer", 3]);
    expect(finishAtOnce(watchedJob(5).job)).toEqual([2, 4, 6, 8]);
});

test("a short job never waits", async () => {
    const { seen, job } = watchedJob(1);
    await finishWithPauses(job, 10);
    expect(seen).toEqual([1, 2, 3, 4]);
});
