import { countEach } from "./countEach";

/** Each item once, the most frequent first. Ties keep their order. */
export function commonestFirst<Item>(items: readonly Item[]): Item[] {
    return [...countEach(items)]
        .sort(([, a], [, b]) => b - a)
        .map(([item]) => item);
}
