/** The list with one item taken from its place and put at another. */
export function withItemMoved<Item>(
    items: readonly Item[],
    from: number,
    to: number
): Item[] {
    const result = [...items];
    result.splice(to, 0, ...result.splice(from, 1));
    return result;
}

/** The list with `some` of its items in a new order, in the places that they held. */
export function withOrderOf<Item>(
    items: readonly Item[],
    some: readonly Item[]
): Item[] {
    const waiting = some.filter(item => items.includes(item));
    return items.flatMap(item =>
        some.includes(item) ? waiting.splice(0, 1) : [item]
    );
}
