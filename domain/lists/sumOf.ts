export function sumOf<Item>(
    items: readonly Item[],
    valueOf: (item: Item, index: number) => number
): number {
    return items.reduce((sum, item, index) => sum + valueOf(item, index), 0);
}
