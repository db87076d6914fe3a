export type Random = ReturnType<typeof createRandom>;

/** Repeatable randomness (the mulberry32 generator). */
export function createRandom(seed: number) {
    let state = seed;

    /** From 0 up to 1. */
    function next(): number {
        state = (state + 0x6d2b79f5) | 0;
        let bits = Math.imul(state ^ (state >>> 15), state | 1);
        bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
        return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
    }

    /** A whole number, both ends included. */
    const between = (low: number, high: number) =>
        low + Math.floor(next() * (high - low + 1));

    return {
        next,
        between,
        chance: (probability: number) => next() < probability,
        pick: <Item>(items: readonly Item[]) =>
            items[between(0, items.length - 1)] as Item,
        normal: (mean: number, deviation: number) =>
            mean +
            deviation *
                Math.sqrt(-2 * Math.log(1 - next())) *
                Math.cos(2 * Math.PI * next()),
        id: () =>
            "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
                between(0, 15).toString(16)
            ),
    };
}
