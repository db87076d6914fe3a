import { sumOf } from "@/domain/lists/sumOf";

/** Null for an empty list. */
export function mean(values: readonly number[]): number | null {
    if (values.length === 0) return null;
    return sumOf(values, value => value) / values.length;
}

/** The sum of the squared distances from the mean. */
export function squaresAboutMean(values: readonly number[]): number {
    const centre = mean(values) ?? 0;
    return sumOf(values, value => (value - centre) ** 2);
}
