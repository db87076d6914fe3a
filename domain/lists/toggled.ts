/** The list without the item if it was there, and with it if it was not. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item)
        ? items.filter(other => other !== item)
        : [...items, item];
}
