/** How often each item occurs, in the order in which they first appear. */
export function countEach<Item>(items: readonly Item[]): Map<Item, number> {
    const counts = new Map<Item, number>();
    for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
    return counts;
}
