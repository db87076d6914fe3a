/** How many items at the front of a sorted list pass, by binary search. */
export function countLeading<Item>(
    sorted: readonly Item[],
    passes: (item: Item) => boolean
): number {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (passes(sorted[middle]!)) low = middle + 1;
        else high = middle;
    }
    return low;
}
