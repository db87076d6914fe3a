import { letScreenDraw } from "./letScreenDraw";

/** A long calculation. Wherever it may be paused, it yields how much work it has just done. */
export type Pausable<Result> = Generator<number, Result, void>;

export function finishAtOnce<Result>(job: Pausable<Result>): Result {
    for (;;) {
        const step = job.next();
        if (step.done) return step.value;
    }
}

/** Lets the screen draw and answer taps each time that the job has done this much work. */
export async function finishWithPauses<Result>(
    job: Pausable<Result>,
    workBetweenPauses: number
): Promise<Result> {
    let work = 0;
    for (;;) {
        const step = job.next();
        if (step.done) return step.value;
        work += step.value;
        if (work < workBetweenPauses) continue;
        work = 0;
        await letScreenDraw();
    }
}

/** Like `map`, where each item takes this much work. */
export function* mapPausably<Item, Result>(
    items: readonly Item[],
    workEach: number,
    convert: (item: Item, index: number) => Result
): Pausable<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
        results.push(convert(item, results.length));
        yield workEach;
    }
    return results;
}
