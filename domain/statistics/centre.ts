import { isKnown, type Series, UNKNOWN } from "./series";

export type Centred = {
    values: Series;
    /** The degrees of freedom spent on the averages. */
    freedomUsed: number;
};

/** Each value minus the average of those within `reach` calendar days of it. */
export function centre(series: Series, days: Series, reach: number): Centred {
    let start = 0;
    let end = 0;
    let total = 0;
    let known = 0;
    let freedomUsed = 0;
    const values: number[] = [];

    for (let row = 0; row < series.length; row++) {
        const day = days[row]!;
        for (; end < series.length && days[end]! <= day + reach; end++) {
            if (!isKnown(series[end]!)) continue;
            total += series[end]!;
            known++;
        }
        for (; days[start]! < day - reach; start++) {
            if (!isKnown(series[start]!)) continue;
            total -= series[start]!;
            known--;
        }
        if (isKnown(series[row]!)) {
            values.push(series[row]! - total / known);
            freedomUsed += 1 / known;
        } else {
            values.push(UNKNOWN);
        }
    }
    return { values, freedomUsed };
}
