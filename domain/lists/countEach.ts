/** How often each item occurs, in the order in which they first appear. */
export function countEach<Item>(items: readonly Item[]): Map<Item, number> {
    const counts = new Map<Item, number>();
    for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
    return counts;
}

/** Each item once, the most frequent first. Ties keep their order. */
export function commonestFirst<Item>(items: readonly Item[]): Item[] {
    return [...countEach(items)]
        .sort(([, a], [, b]) => b - a)
        .map(([item]) => item);
}

/** The item that occurs most often, or the first of several that tie. */
export function commonest<Item>(items: readonly Item[]): Item | undefined {
    return commonestFirst(items)[0];
}
