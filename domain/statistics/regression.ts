import { studentt } from "jstat";
import type { Centred } from "./centre";
import { sumPairs } from "./correlation";
import { dot, followsOn, isKnown, type Series } from "./series";

/** Each row's day number, and its kind of day, from 0 up to `kindCount`. */
export type Calendar = { days: Series; kinds: Series; kindCount: number };

/** Every series is already centred. The kind of day is always held fixed. */
export type Model = {
    calendar: Calendar;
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
    const { calendar } = model;
    const { values, freedomUsed } = model.predictor;
    const { n, xx: variationBefore } = sumPairs(values, values);
    const freedom =
        n - freedomUsed - model.controls.length - calendar.kindCount;
    if (freedom < MIN_FREEDOM) return null;

    const adjust = (series: Series) => lessKindOfDay(series, values, calendar);
    const x = adjust(values);
    const y = adjust(model.outcome);
    const controls = model.controls.map(adjust);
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
        Math.max(0, carryOver(x, calendar.days)) *
        Math.max(MIN_CARRY_OVER, carryOver(y, calendar.days));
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

/**
 * Each value minus the average for its kind of day. Wherever `series` or
 * `predictor` is unknown it gives 0, the local average.
 */
export function lessKindOfDay(
    series: Series,
    predictor: Series,
    { kinds, kindCount }: Calendar
): number[] {
    const totals = new Float64Array(kindCount);
    const counts = new Float64Array(kindCount);
    for (let row = 0; row < series.length; row++) {
        if (!isKnown(series[row]! + predictor[row]!)) continue;
        totals[kinds[row]!]! += series[row]!;
        counts[kinds[row]!]!++;
    }
    const averages = totals.map((total, kind) => total / counts[kind]!);
    const copy = series.slice();
    for (let row = 0; row < copy.length; row++)
        copy[row] = isKnown(copy[row]! + predictor[row]!)
            ? copy[row]! - averages[kinds[row]!]!
            : 0;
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
