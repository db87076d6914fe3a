import { isKnown, type Series } from "./series";

/**
 * Pulls the highest and the lowest `share` of the values in to the next one, so
 * that one typo or binge cannot decide a slope. None is pulled as far as the
 * median, or a number that is mostly 0 would vanish.
 */
export function pullInExtremes(
    series: Series,
    share: number
): { values: Series; median: number } {
    const sorted = new Float64Array(series.filter(isKnown)).sort();
    const last = sorted.length - 1;
    const median = sorted[Math.floor(last / 2)]!;
    let lowest = Math.ceil(share * last);
    let highest = last - lowest;
    while (lowest > 0 && sorted[lowest] === median) lowest--;
    while (highest < last && sorted[highest] === median) highest++;

    const least = sorted[lowest]!;
    const most = sorted[highest]!;
    return {
        values: series.map(value =>
            value < least ? least : value > most ? most : value
        ),
        median,
    };
}
