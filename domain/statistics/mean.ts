/** Null for an empty list. */
export function mean(values: readonly number[]): number | null {
    if (values.length === 0) return null;
    return values.reduce((total, value) => total + value) / values.length;
}
