import { pearson, sumPairs } from "./correlation";
import { type Series, UNKNOWN } from "./series";

export type Centred = {
    values: Series;
    /** The rows in which it is known. */
    rows: readonly number[];
    /** The sum of its squares. */
    variation: number;
    /** The degrees of freedom spent on the averages. */
    freedomUsed: number;
};

/** Each value minus the average of those within `reach` calendar days of it. */
export function centre(series: Series, days: Series, reach: number): Centred {
    const rows: number[] = [];
    for (let row = 0; row < series.length; row++)
        if (series[row] === series[row]) rows.push(row);

    const values = new Array<number>(series.length).fill(UNKNOWN);
    let start = 0;
    let end = 0;
    let total = 0;
    let variation = 0;
    let freedomUsed = 0;
    for (let index = 0; index < rows.length; index++) {
        const row = rows[index]!;
        const day = days[row]!;
        for (; end < rows.length && days[rows[end]!]! <= day + reach; end++)
            total += series[rows[end]!]!;
        for (; days[rows[start]!]! < day - reach; start++)
            total -= series[rows[start]!]!;
        const value = series[row]! - total / (end - start);
        values[row] = value;
        variation += value * value;
        freedomUsed += 1 / (end - start);
    }
    return { values, rows, variation, freedomUsed };
}

/** Pearson's r of two centred series, with 0 where it is undefined. */
export function overlapOf(a: Centred, b: Centred): number {
    const rows = a.rows.length < b.rows.length ? a.rows : b.rows;
    const [from = 0, to = 0] = [rows[0], rows.at(-1)];
    return pearson(sumPairs(a.values, b.values, from, to + 1)) ?? 0;
}
