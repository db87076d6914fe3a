/**
 * A reference field's value with each id replaced, whether it holds one id, a
 * list of them, or values by id. An id that `idFor` does not know is dropped.
 */
export function replaceIds(
    value: unknown,
    idFor: (id: string) => string | undefined
): unknown {
    if (Array.isArray(value))
        return [...new Set(value.flatMap(id => idFor(id) ?? []))];
    if (typeof value === "string") return idFor(value) ?? null;
    if (!value) return null;
    return Object.fromEntries(
        Object.entries(value)
            .map(([id, each]) => [idFor(id), each])
            .filter(([id]) => id !== undefined)
    );
}
