import { clamp } from "./clamp";
import type { Series } from "./series";

/** Totals over the days on which both x and y are known. */
export type PairSums = {
    n: number;
    x: number;
    y: number;
    xx: number;
    yy: number;
    xy: number;
};

/** A spread below this share of the sum of squares is rounding error. */
const ROUNDING = 1e-10;

/** Over the rows from `start` up to `end`. */
export function sumPairs(
    xs: Series,
    ys: Series,
    start = 0,
    end = xs.length
): PairSums {
    let n = 0;
    let x = 0;
    let y = 0;
    let xx = 0;
    let yy = 0;
    let xy = 0;
    for (let row = end - 1; row >= start; row--) {
        const a = xs[row]!;
        const b = ys[row]!;
        if (a !== a || b !== b) continue;
        n++;
        x += a;
        y += b;
        xx += a * a;
        yy += b * b;
        xy += a * b;
    }
    return { n, x, y, xx, yy, xy };
}

/** Pearson's r, or null when either side never varies. */
export function pearson({ n, x, y, xx, yy, xy }: PairSums): number | null {
    const spreadX = xx - (x * x) / n;
    const spreadY = yy - (y * y) / n;
    const bothVary = spreadX > ROUNDING * xx && spreadY > ROUNDING * yy;
    if (!bothVary) return null;
    const r = (xy - (x * y) / n) / Math.sqrt(spreadX * spreadY);
    return clamp(r, -1, 1);
}

/** Pearson's r of two series, with 0 where it is undefined. */
export function correlation(xs: Series, ys: Series): number {
    return pearson(sumPairs(xs, ys)) ?? 0;
}

/** The least-squares slope of y on x. */
export function slopeOf({ n, x, y, xx, xy }: PairSums): number {
    return (xy - (x * y) / n) / (xx - (x * x) / n);
}

export function deviationOfX({ n, x, xx }: PairSums): number {
    return Math.sqrt(xx / n - (x / n) ** 2);
}
