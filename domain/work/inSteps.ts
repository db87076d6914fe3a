import { pagesOf } from "./pages";
import type { Progress } from "./progress";

/** Works through a long list a page at a time, so the screen keeps drawing. */
export async function inSteps<Item>(
    items: readonly Item[],
    progress: Progress,
    work: (page: Item[]) => unknown
): Promise<void> {
    if (items.length === 0) return;
    const pages = pagesOf(items);
    for (const [index, page] of pages.entries()) {
        await work(page);
        await progress((index + 1) / pages.length);
    }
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
