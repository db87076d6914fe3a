/**
 * Caches a function's result for each argument, since a diary repeats a few values
 * many times.
 */
export function memoize<Key, Result>(compute: (key: Key) => Result) {
    const results = new Map<Key, Result>();
    return (key: Key): Result => {
        if (!results.has(key)) results.set(key, compute(key));
        return results.get(key) as Result;
    };
}
