import { studentt } from "jstat";
import type { Centred } from "./centre";
import { dot, followsOn, isKnown, type Series } from "./series";

/** Every series but `days` is already centred, so there is no intercept. */
export type Model = {
    days: Series;
    outcome: Series;
    predictor: Centred;
    controls: readonly Series[];
};

export type Fit = { slope: number; standardError: number; freedom: number };

const NEARLY_ZERO = 1e-9;
const MIN_FREEDOM = 5;
/** The share of the predictor's variation that the controls must leave. */
const MIN_SHARE_LEFT = 0.05;
/** The variance of rounding to a whole number: no mood is known better. */
const ROUNDING_NOISE = 1 / 12;
/** A few weeks of check-ins understate how much of a mood carries into the next day. */
const MIN_CARRY_OVER = 0.2;

/**
 * The least-squares slope with the controls held fixed. Null when there are
 * too few days, or the predictor is nearly the same thing as its controls.
 */
export function fitSlope(model: Model): Fit | null {
    const { values, freedomUsed } = model.predictor;
    const n = values.reduce((count, value) => count + +isKnown(value), 0);
    const freedom = n - freedomUsed - model.controls.length - 1;
    if (freedom < MIN_FREEDOM) return null;

    const x = whereKnown(values, values);
    const y = whereKnown(model.outcome, values);
    const controls = model.controls.map(series => whereKnown(series, values));
    const variationBefore = dot(x, x);
    controls.forEach((control, index) => {
        for (const series of [...controls.slice(index + 1), x, y])
            takeOut(control, series);
    });
    const variation = dot(x, x);
    if (variation <= MIN_SHARE_LEFT * variationBefore + NEARLY_ZERO)
        return null;

    const slope = takeOut(x, y);
    const noise = Math.max(
        dot(y, y) / freedom,
        (n * weightedSquares(y, x)) / variation / freedom,
        ROUNDING_NOISE
    );
    // Neighbouring days tend to be alike, so each adds less evidence than an
    // independent day would.
    const streakiness =
        Math.max(0, carryOver(x, model.days)) *
        Math.max(MIN_CARRY_OVER, carryOver(y, model.days));
    const inflation = (1 + streakiness) / (1 - streakiness);
    return {
        slope,
        standardError: Math.sqrt((noise / variation) * inflation),
        freedom,
    };
}

/** How many standard errors the slope is from zero. */
export function tScore({ slope, standardError }: Fit): number {
    return Math.abs(slope / standardError);
}

/** Two-sided, from Student's t. */
export function pValue(fit: Fit): number {
    return 2 * studentt.cdf(-tScore(fit), fit.freedom);
}

/** The t score at which the two-sided p-value is `p`. */
export function criticalT(p: number, freedom: number): number {
    return studentt.inv(1 - p / 2, freedom);
}

/** A copy with 0, the local average, wherever either series is unknown. */
function whereKnown(series: Series, predictor: Series): number[] {
    const copy = series.slice();
    for (let row = 0; row < copy.length; row++)
        if (!isKnown(copy[row]! + predictor[row]!)) copy[row] = 0;
    return copy;
}

/** Removes from `series`, in place, what `part` explains. Returns the slope. */
function takeOut(part: Series, series: number[]): number {
    const variation = dot(part, part);
    if (variation <= NEARLY_ZERO) return 0;
    const slope = dot(part, series) / variation;
    for (let row = 0; row < series.length; row++)
        series[row]! -= slope * part[row]!;
    return slope;
}

/** Squared residuals, weighted towards the days that decide the slope. */
function weightedSquares(residuals: Series, x: Series): number {
    let total = 0;
    for (let row = 0; row < x.length; row++) {
        const weighted = residuals[row]! * x[row]!;
        total += weighted * weighted;
    }
    return total;
}

/** The autocorrelation between neighbouring calendar days. */
function carryOver(series: Series, days: Series): number {
    let total = 0;
    for (let row = 1; row < series.length; row++)
        if (followsOn(days, row)) total += series[row]! * series[row - 1]!;
    return total / (dot(series, series) + NEARLY_ZERO);
}
