import { pagesOf } from "./pages";
import type { Progress } from "./progress";

/** Does the steps in order, and reports progress after each. */
export async function stepThrough<Step>(
    steps: readonly Step[],
    progress: Progress,
    work: (step: Step) => unknown
): Promise<void> {
    for (const [index, step] of steps.entries()) {
        await work(step);
        await progress((index + 1) / steps.length);
    }
}

/** Works through a long list a page at a time, so the screen keeps drawing. */
export async function inSteps<Item>(
    items: readonly Item[],
    progress: Progress,
    work: (page: Item[]) => unknown
): Promise<void> {
    if (items.length > 0) await stepThrough(pagesOf(items), progress, work);
}

export async function mapInSteps<Item, Result>(
    items: readonly Item[],
    progress: Progress,
    convert: (item: Item, index: number) => Result
): Promise<Result[]> {
    const results: Result[] = [];
    await inSteps(items, progress, page => {
        for (const item of page) results.push(convert(item, results.length));
    });
    return results;
}
