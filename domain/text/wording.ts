/** 1700 becomes "1,700". */
export function formatCount(count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 day", "1,700 days", or with its own plural "3 entries". */
export function countOf(count: number, one: string, many = `${one}s`): string {
    return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "a", "a and b", "a, b and c". */
export function listOf(items: readonly string[]): string {
    if (items.length < 2) return items.join("");
    return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

export function capitalise(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Up to three names, or two and a count of the rest. */
export function shortList(names: readonly string[]): string {
    return names.length <= 3
        ? listOf(names)
        : listOf([...names.slice(0, 2), countOf(names.length - 2, "other")]);
}
