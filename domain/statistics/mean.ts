import { sumOf } from "@/domain/lists/sumOf";

/** Null for an empty list. */
export function mean(values: readonly number[]): number | null {
    if (values.length === 0) return null;
    return sumOf(values, value => value) / values.length;
}
